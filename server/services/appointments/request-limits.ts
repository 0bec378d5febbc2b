/** What keeps one person from filling a calendar. Both limits count the mailbox, since accounts are free. */
import { LIMITS, toIso } from '@barbershop/core';
import { and, count, gt, isNull, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { Refusal, found } from '../../errors';
import { appointments, clientProfiles } from '../../models';
import { mailboxOf } from '../../models/mailbox';
import {
  ITS_CLIENT,
  hasStatus,
  type AppointmentRow,
} from '../../models/queries/appointments';
import { prepared } from '../../models/queries/prepared';
import { countAttempt } from '../auth/rate-limits';
import { hasAccountAt } from '../clients/blocked-mailboxes';
import type { SalonChange } from '../salon-change';

const waitingQuery = prepared((db) =>
  db
    .select({ waiting: count() })
    .from(appointments)
    .innerJoin(clientProfiles, ITS_CLIENT)
    .where(
      and(
        hasAccountAt(sql.placeholder('salonId'), sql.placeholder('email')),
        hasStatus('pending'),
        gt(appointments.startAt, sql.placeholder('now')),
        isNull(appointments.membershipId),
      ),
    )
    .prepare('waiting_requests'),
);

/** Call it once the request is written: a refusal rolls it back. */
export async function limitRequests(
  context: Context,
  { tx, now }: SalonChange,
  email: string,
  { salonId, membershipId }: AppointmentRow,
): Promise<void> {
  await countAttempt(
    { ...context, db: tx },
    { dailyRequestsByMailbox: salonId + mailboxOf(email) },
  );
  if (membershipId) return;
  const { waiting } = found(
    await waitingQuery(tx).execute({ salonId, email, now: toIso(now) }),
  );
  if (waiting > LIMITS.uncoveredPendingPerClient)
    throw new Refusal('too_many_pending');
}
