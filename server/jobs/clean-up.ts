import { DAY, HOUR, LIMITS, toIso } from '@barbershop/core';
import { and, eq, inArray, lt, lte, ne } from 'drizzle-orm';
import type { Context } from '../context';
import { flagChecks, memberships, notifications, salons } from '../models';
import { discardUnpaid } from '../services/memberships/unpaid';
import { deleteNotifications } from '../services/notifications/forget';
import { changeSalon } from '../services/salon-change';

export const NOTIFICATIONS_KEPT_DAYS = 180;
/** Each run takes one bite, so that a backlog never holds the database for long. */
const PRUNED_PER_RUN = 2000;

export async function expireMemberships(context: Context) {
  const hasLapsed = and(
    eq(memberships.status, 'active'),
    lte(memberships.expiresAt, toIso(context.clock.now())),
  );
  const salons = await context.db
    .selectDistinct({ id: memberships.salonId })
    .from(memberships)
    .where(hasLapsed);
  for (const { id } of salons) {
    await changeSalon(context, id, ({ tx }) =>
      tx
        .update(memberships)
        .set({ status: 'expired' })
        .where(and(eq(memberships.salonId, id), hasLapsed)),
    );
  }
}

/** Any change to a salon finishes the flagging and the conversions that a crash cut short. */
export async function resumeSteps(context: Context) {
  const { db } = context;
  const unfinished = await db
    .select({ id: flagChecks.salonId })
    .from(flagChecks)
    .union(
      db
        .select({ id: salons.id })
        .from(salons)
        .where(ne(salons.conversions, [])),
    );
  for (const { id } of unfinished)
    await changeSalon(context, id, async () => {});
}

export function removeUnpaidMemberships(context: Context) {
  const limit = context.clock.now() - LIMITS.unpaidMembershipHours * HOUR;
  return discardUnpaid(context, lte(memberships.createdAt, toIso(limit)));
}

export async function pruneNotifications({ db, clock }: Context) {
  const limit = clock.now() - NOTIFICATIONS_KEPT_DAYS * DAY;
  const old = db
    .select({ id: notifications.id })
    .from(notifications)
    .where(lt(notifications.sendAt, toIso(limit)))
    .orderBy(notifications.sendAt)
    .limit(PRUNED_PER_RUN)
    .for('update', { skipLocked: true });
  await db.transaction((tx) =>
    deleteNotifications(tx, inArray(notifications.id, old)),
  );
}
