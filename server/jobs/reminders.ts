import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { DAY, LIMITS, toIso } from '@barbershop/core';
import { and, eq, gt, lte, sql, type Column } from 'drizzle-orm';
import type { Context } from '../context';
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
import { insertNotices } from '../services/notifications/queue';

interface Due {
  salonId: string;
  userId: string | null;
  refId: string;
  startAt: string | null;
}

/** Only saves work: a unique index is what stops two processes queueing one twice. */
const notQueuedYet = (topic: NotificationTopic, id: Column, at: Column) =>
  sql`not exists (select from ${notifications} where ${notifications.refId} = ${id}
    and ${notifications.startAt} = ${at} and ${notifications.topic} = ${topic} offset 0)`;

/** A look-up for each row, so that the planner never reads every client instead. */
const accountOf = (clientProfileId: Column) =>
  sql<
    string | null
  >`(select client.user_id from ${clientProfiles} client where client.id = ${clientProfileId})`;

async function queue(
  { db, clock }: Context,
  topic: NotificationTopic,
  due: Due[],
) {
  const notices = due.flatMap(({ userId, startAt, ...rest }) =>
    userId && startAt ? [{ ...rest, userId, startAt, topic }] : [],
  );
  // In one order, so that two processes wait for each other and do not deadlock.
  notices.sort((a, b) => (a.startAt + a.refId < b.startAt + b.refId ? -1 : 1));
  while (notices.length > 0) {
    await insertNotices(db, notices.splice(0, LIMITS.batch), clock.now());
    await yieldToRequests();
  }
}

export async function queueAppointmentReminders(context: Context) {
  const { id, salonId, startAt, announcedAt, clientProfileId } = appointments;
  const now = toIso(context.clock.now());
  const notice = sql`${salons.reminderHoursBefore} * interval '1 hour'`;
  const upcoming = context.db
    .select({
      salonId,
      refId: id,
      startAt,
      userId: accountOf(clientProfileId).as('user_id'),
    })
    .from(appointments)
    .where(
      and(
        eq(salonId, salons.id),
        hasStatus('confirmed'),
        gt(startAt, now),
        sql`${startAt} <= ${now}::timestamptz + ${notice}`,
        sql`${announcedAt} < ${startAt} - ${notice}`,
        notQueuedYet('reminder', id, startAt),
      ),
    )
    // Ordering keeps this a subquery, and so one short index range for each salon.
    .orderBy(startAt)
    .as('upcoming');
  const due = await context.db
    .select({
      salonId: upcoming.salonId,
      refId: upcoming.refId,
      startAt: upcoming.startAt,
      userId: upcoming.userId,
    })
    .from(salons)
    .crossJoinLateral(upcoming);
  await queue(context, 'reminder', due);
}

export async function queueExpiryReminders(context: Context) {
  const { id, salonId, expiresAt, clientProfileId } = memberships;
  const { visitsTotal, visitsUsed, visitsReserved } = memberships;
  const now = context.clock.now();
  const due = await context.db
    .select({
      salonId,
      refId: id,
      startAt: expiresAt,
      userId: accountOf(clientProfileId),
    })
    .from(memberships)
    .where(
      and(
        isRunning(now),
        lte(expiresAt, toIso(now + LIMITS.expiryReminderDays * DAY)),
        sql`${visitsUsed} + ${visitsReserved} < ${visitsTotal}`,
        notQueuedYet('membership_expiring', id, expiresAt),
      ),
    );
  await queue(context, 'membership_expiring', due);
}
