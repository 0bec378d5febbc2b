import { DAY, LIMITS, toIso } from '@barbershop/core';
import {
  and,
  eq,
  gt,
  isNotNull,
  lte,
  not,
  or,
  sql,
  type Column,
  type SQL,
} from 'drizzle-orm';
import { chunk } from 'es-toolkit/array';
import type { Context, Db } from '../context';
import {
  appointments,
  clientProfiles,
  memberships,
  notifications,
  salons,
  type NotificationTopic,
} from '../models';
import { hasStatus } from '../models/queries/appointments';
import { isRunning } from '../models/queries/memberships';
import { CAN_BE_REACHED } from '../models/client-reach';
import { queueBookingNotices } from '../services/notifications/booking-notices';
import { OUTBOX_LOCK } from '../services/notifications/forget';
import { queueMembershipNotices } from '../services/notifications/membership-notices';
import { CLIENT_AS_RECIPIENT } from '../services/notifications/queue';

/** For a membership so short that the usual notice would come as it is bought. */
const SHORT_NOTICE_DAYS = 2;

const HAS_RECIPIENT = isNotNull(CLIENT_AS_RECIPIENT.recipientId);

/** Only saves work: a unique index is what stops two processes queueing one twice. */
const notQueuedYet = (topic: NotificationTopic, id: Column, at: Column) =>
  sql`not exists (select from ${notifications} where ${notifications.refId} = ${id}
    and ${notifications.startAt} = ${at} and ${notifications.topic} = ${topic} offset 0)`;

/** A look-up for each row, so that the planner never reads every client instead. */
const ofClient = (clientProfileId: Column, condition: SQL) =>
  sql`(select ${condition} from ${clientProfiles} where ${clientProfiles.id} = ${clientProfileId})`;

async function queueInBatches(
  { db }: Context,
  due: { id: string }[],
  queue: (tx: Db, ids: string[]) => Promise<void>,
) {
  const ids = due.map(({ id }) => id);
  for (const batch of chunk(ids, LIMITS.pageSize)) {
    await db.transaction(async (tx) => {
      // Or an erasure under way would miss the names that are copied here.
      await tx.execute(sql`select pg_advisory_xact_lock(${OUTBOX_LOCK})`);
      await queue(tx, batch);
    });
  }
}

export async function queueAppointmentReminders(context: Context) {
  const { id, salonId, startAt, announcedAt, clientProfileId } = appointments;
  const now = context.clock.now();
  const notice = sql`${salons.reminderHoursBefore} * interval '1 hour'`;
  const upcoming = context.db
    .select({ id })
    .from(appointments)
    .where(
      and(
        eq(salonId, salons.id),
        hasStatus('confirmed'),
        gt(startAt, toIso(now)),
        sql`${startAt} <= ${toIso(now)}::timestamptz + ${notice}`,
        notQueuedYet('reminder', id, startAt),
        ofClient(clientProfileId, HAS_RECIPIENT),
        // An update inside the window stands for the reminder, for those who take updates.
        or(
          sql`${announcedAt} < ${startAt} - ${notice}`,
          not(ofClient(clientProfileId, CAN_BE_REACHED)),
        ),
      ),
    )
    // Ordering keeps this a subquery, and so one short index range for each salon.
    .orderBy(startAt)
    .as('upcoming');
  const due = await context.db
    .select({ id: upcoming.id })
    .from(salons)
    .crossJoinLateral(upcoming);
  await queueInBatches(context, due, (tx, ids) => {
    const news = ids.map((id) => ({ id, topic: 'reminder' as const }));
    return queueBookingNotices(tx, news, now);
  });
}

export async function queueExpiryReminders(context: Context) {
  const { id, expiresAt, clientProfileId, planSnapshot } = memberships;
  const { visitsTotal, visitsUsed, visitsReserved } = memberships;
  const now = context.clock.now();
  const endsWithin = (days: number) => lte(expiresAt, toIso(now + days * DAY));
  const due = await context.db
    .select({ id })
    .from(memberships)
    .where(
      and(
        isRunning(now),
        endsWithin(LIMITS.expiryReminderDays),
        or(
          sql`(${planSnapshot}->>'validityDays')::int > ${LIMITS.expiryReminderDays}`,
          endsWithin(SHORT_NOTICE_DAYS),
        ),
        sql`${visitsUsed} + ${visitsReserved} < ${visitsTotal}`,
        notQueuedYet('membership_expiring', id, expiresAt),
        ofClient(clientProfileId, HAS_RECIPIENT),
      ),
    );
  await queueInBatches(context, due, (tx, ids) =>
    queueMembershipNotices(tx, 'membership_expiring', ids, now),
  );
}
