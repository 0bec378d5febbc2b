/** The state of deliveries. It is all in the database, so a restart loses none. */
import { MINUTE, toIso } from '@barbershop/core';
import {
  and,
  eq,
  gt,
  gte,
  isNull,
  lte,
  max,
  notInArray,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { Context, Db } from '../../context';
import {
  deliveries,
  notifications,
  pushPositions,
  type Channel,
} from '../../models';
import { anyOf } from '../../models/queries/appointments';

/** How long a process that has died while sending keeps others from its claim. */
export const LEASE = 5 * MINUTE;
export const FIRST_RETRY = 5000;
const LONGEST_RETRY = 10 * MINUTE;
/** About two days. */
export const MOST_ATTEMPTS = 300;

const among = (channel: Channel, ids: readonly string[]) =>
  and(eq(deliveries.channel, channel), anyOf(deliveries.notificationId, ids));

/** The position of the newest delivery, or null when there is none. */
export async function endOfQueue({ db }: Context, channel: Channel) {
  const [end] = await db
    .select({ position: max(deliveries.position) })
    .from(deliveries)
    .where(eq(deliveries.channel, channel));
  return end?.position ?? null;
}

/**
 * Leases the oldest deliveries that are due. One that is leased or awaits a
 * retry holds back its user's others, or "confirmed" could follow "cancelled".
 */
export async function claim(
  { db, clock }: Context,
  channel: Channel,
  { size, upTo }: { size: number; upTo: number },
): Promise<string[]> {
  const now = clock.now();
  const isOfChannel = eq(deliveries.channel, channel);
  const heldBack = db
    .select({ userId: deliveries.userId })
    .from(deliveries)
    .where(and(isOfChannel, gt(deliveries.retryAt, toIso(now))));
  const due = db
    .select({ id: deliveries.notificationId })
    .from(deliveries)
    .where(
      and(
        isOfChannel,
        lte(deliveries.position, upTo),
        // Unlike the subquery, this is checked again on a row just leased elsewhere.
        or(isNull(deliveries.retryAt), lte(deliveries.retryAt, toIso(now))),
        notInArray(deliveries.userId, heldBack),
      ),
    )
    .orderBy(deliveries.position)
    .limit(size)
    .for('update', { skipLocked: true });
  const claimed = await db
    .update(deliveries)
    .set({
      retryAt: toIso(now + LEASE),
      attempts: sql`${deliveries.attempts} + 1`,
    })
    .where(
      and(isOfChannel, sql`${deliveries.notificationId} = any(array${due})`),
    )
    .returning({ id: deliveries.notificationId });
  return claimed.map(({ id }) => id);
}

export interface Outcome {
  claimed: string[];
  sent: string[];
  failed: string[];
  /** No longer true. They leave the in-app list too, unless a channel has sent them. */
  stale: string[];
}

/**
 * Settling and deleting take many notifications in different orders, and would
 * deadlock. So settling holds this lock alone, and deletions share it.
 */
const OUTBOX_LOCK = sql`hashtext('outbox')`;

/** `tx` must be a transaction. */
export async function deleteNotifications(tx: Db, where: SQL | undefined) {
  await tx.execute(sql`select pg_advisory_xact_lock_shared(${OUTBOX_LOCK})`);
  await tx.delete(notifications).where(where);
}

/** A crash between the send and this costs a repeat of the batch, never its loss. */
export function settle(
  context: Context,
  channel: Channel,
  { claimed, sent, failed, stale }: Outcome,
) {
  const finished = claimed.filter((id) => !failed.includes(id));
  const pushPosition = sql`nextval(${pushPositions.seqName})`;
  const now = toIso(context.clock.now());
  return context.db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(${OUTBOX_LOCK})`);
    await tx
      .update(notifications)
      .set({
        sentAt: sql`coalesce(${notifications.sentAt}, ${now})`,
        pushPosition: channel === 'push' ? pushPosition : undefined,
      })
      .where(anyOf(notifications.id, sent));
    await tx.delete(deliveries).where(among(channel, finished));
    if (stale.length > 0) {
      await tx
        .delete(notifications)
        .where(
          and(anyOf(notifications.id, stale), isNull(notifications.sentAt)),
        );
    }
    if (failed.length > 0)
      await backOff({ ...context, db: tx }, channel, failed);
  });
}

async function backOff(
  { db, clock, log }: Context,
  channel: Channel,
  ids: string[],
) {
  const delay = sql`least(${FIRST_RETRY} * power(2, ${deliveries.attempts} - 1), ${LONGEST_RETRY})`;
  await db
    .update(deliveries)
    .set({
      retryAt: sql`${toIso(clock.now())}::timestamptz + ${delay} * interval '1 millisecond'`,
    })
    .where(among(channel, ids));
  const abandoned = await db
    .delete(deliveries)
    .where(and(among(channel, ids), gte(deliveries.attempts, MOST_ATTEMPTS)))
    .returning({ id: deliveries.notificationId });
  for (const { id } of abandoned)
    log.error({ channel, notificationId: id }, 'Gave up on a notification');
}
