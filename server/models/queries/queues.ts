/** Which bookings wait for staff. The lists, the counts and live changes all ask here. */
import { ownColumn, type Queue } from '@barbershop/core';
import { sql, type SQL } from 'drizzle-orm';
import { appointments } from '..';
import {
  NEEDS_ATTENTION,
  endsAfter,
  endsBy,
  hasStatus,
  type Instant,
} from './appointments';
import { inColumn } from './json-rows';

const { salonId, staffId, startAt, previousStartAt } = appointments;

export const IN_QUEUE: Record<Queue, (now: Instant) => SQL> = {
  requests: () => hasStatus('pending'),
  stranded: () => NEEDS_ATTENTION,
  unsettled: (now) => sql`${hasStatus('confirmed')} and ${endsBy(now)}`,
  toCall: (now) =>
    sql`${previousStartAt} is not null and greatest(${previousStartAt}, ${startAt}) > ${now}`,
};

/** The bookings that time alone has put into a queue, and those that it has taken out. */
export const changesQueueBetween = (from: Instant, until: Instant) => [
  sql`${IN_QUEUE.unsettled(until)} and ${endsAfter(from)}`,
  sql`${IN_QUEUE.toCall(from)} and not (${IN_QUEUE.toCall(until)})`,
];

/** For a prepared query: the bookings that a member of staff may see. */
export const IN_VIEW = sql`${salonId} = ${sql.placeholder('salonId')} and ${inColumn(staffId)}`;

/** The values for `IN_VIEW`. */
export const viewOf = (
  member: Parameters<typeof ownColumn>[0] & { salonId: string },
) => ({ salonId: member.salonId, staffId: ownColumn(member) ?? null });
