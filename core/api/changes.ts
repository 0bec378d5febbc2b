/** What a device is told, so that it can follow a salon without reading it again. */
import { z } from 'zod';
import { datesBetween, shiftDate } from '../time/dates';
import { block } from './records';
import {
  calendarAppointment,
  listedAppointment,
  workload,
  type Workload,
} from './views';

/** The staff's lists of bookings that wait for them. */
export const QUEUES = ['requests', 'unsettled', 'stranded', 'toCall'] as const;

/** `calendar` stands for the calendar, the queues and all that is worked out from bookings. */
export const REFETCHED = [
  'calendar',
  'salon',
  'clients',
  'memberships',
  'plans',
  'notifications',
] as const;

/** On a write, `<salon id>:<revision>:<mark>` asks for `salonChanges` in its answer. */
export const CHANGES_HEADER = 'Changes-Since';

export const changesQuery = z.object({
  since: z.coerce.number<number>().int().min(-1).optional(),
  /** From the last answer. With it, a restored database and visits that have ended are noticed too. */
  mark: z
    .string()
    .regex(/^\w{8}-\d{1,13}$/)
    .optional(),
});

/** What all the queued bookings of one client share. */
const OF_THE_CLIENT = {
  clientPhone: true,
  clientHasAccount: true,
  clientVisits: true,
  clientNoShows: true,
} as const;

const { id, ...onTheCalendar } = calendarAppointment.shape;
const ON_THE_CALENDAR = Object.fromEntries(
  Object.keys(onTheCalendar).map((name) => [name, true]),
) as Record<keyof typeof onTheCalendar, true>;

export const salonChanges = z.object({
  revision: z.int(),
  mark: z.string(),
  appointments: z.array(calendarAppointment),
  blocks: z.array(block),
  /** The ids of bookings and blocks that have left the caller's view. */
  removed: z.array(z.string()),
  /** Those of `appointments` that are in a queue, with the rest of their rows. */
  queued: z.array(
    listedAppointment
      .omit({ ...ON_THE_CALENDAR, ...OF_THE_CLIENT })
      .extend({ queues: z.array(z.enum(QUEUES)) }),
  ),
  queuedClients: z.array(
    listedAppointment.pick({ clientProfileId: true, ...OF_THE_CLIENT }),
  ),
  /** Clients whose card has changed, beyond what `appointments` tells. */
  clientIds: z.array(z.string()),
  /** `requestsByDate` is a count for each day from its `first`, which is a fifth of the size. */
  workload: workload.extend({
    requestsByDate: z.object({
      first: z.string().optional(),
      counts: z.array(z.int()),
    }),
  }),
  refetch: z.array(z.enum(REFETCHED)),
});

export type Queue = (typeof QUEUES)[number];
export type Refetched = (typeof REFETCHED)[number];
export type ChangesQuery = z.output<typeof changesQuery>;
export type SalonChanges = z.infer<typeof salonChanges>;

export function packWorkload(counted: Workload): SalonChanges['workload'] {
  const dates = Object.keys(counted.requestsByDate).sort();
  const [first, last] = [dates[0], dates.at(-1)];
  const counts = (first && last ? datesBetween(first, last) : []).map(
    (date) => counted.requestsByDate[date] ?? 0,
  );
  return { ...counted, requestsByDate: { first, counts } };
}

export function unpackWorkload(packed: SalonChanges['workload']): Workload {
  const { first, counts } = packed.requestsByDate;
  const entries = counts.flatMap((count, days) =>
    first && count > 0 ? [[shiftDate(first, days), count]] : [],
  );
  return { ...packed, requestsByDate: Object.fromEntries(entries) };
}
