/** What an erasure does to messages, which hold copies of names and reasons. */
import {
  and,
  eq,
  inArray,
  isNull,
  notInArray,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import type { Db } from '../../context';
import {
  STAFF_TOPICS,
  clientProfiles,
  deliveries,
  notifications,
} from '../../models';
import { ownerLocale } from '../../models/queries/owner-locale';
import { TAKES_MAIL } from '../../models/client-reach';
import { ITS_SUBJECT, isAbout } from './subjects';

/**
 * Settling and deleting take many notifications in different orders, and would
 * deadlock. So settling holds this lock alone, and deletions share it.
 */
export const OUTBOX_LOCK = sql`hashtext('outbox')`;

const shareOutbox = (tx: Db) =>
  tx.execute(sql`select pg_advisory_xact_lock_shared(${OUTBOX_LOCK})`);

/** `tx` must be a transaction. */
export async function deleteNotifications(tx: Db, where: SQL | undefined) {
  await shareOutbox(tx);
  await tx.delete(notifications).where(where);
}

async function removeFacts(
  tx: Db,
  names: ('barber' | 'client' | 'reason')[],
  where: SQL | undefined,
) {
  const keys = sql`${sql.param(names)}::text[]`;
  await shareOutbox(tx);
  await tx
    .update(notifications)
    .set({ facts: sql`${notifications.facts} - ${keys}` })
    .where(and(where, sql`${notifications.facts} ?| ${keys}`));
}

/** `clientIds` is a subquery. */
export const forgetClientsInMessages = (tx: Db, clientIds: SQLWrapper) =>
  removeFacts(tx, ['client', 'reason'], isAbout(clientIds));

/** One staff member, or the whole team. */
export const forgetStaffInMessages = (
  tx: Db,
  salonId: string,
  staffId?: string,
) =>
  removeFacts(
    tx,
    ['barber', 'reason'],
    and(
      eq(notifications.salonId, salonId),
      staffId
        ? sql`${notifications.facts}->>'staffId' = ${staffId}`
        : undefined,
    ),
  );

export const forgetReasonInMessages = (tx: Db, appointmentId: string) =>
  removeFacts(tx, ['reason'], eq(notifications.refId, appointmentId));

export const deleteMessagesTo = (tx: Db, clientId: string) =>
  deleteNotifications(
    tx,
    and(
      isAbout([clientId]),
      notInArray(notifications.topic, [...STAFF_TOPICS]),
    ),
  );

export const forgetEveryoneIn = (tx: Db, where: SQL) =>
  removeFacts(tx, ['barber', 'client', 'reason'], where);

/** All that a salon being wound up has sent or queued, but the cancellations and refunds still to go. */
export const IS_PAST_USE = sql`not (${inArray(notifications.topic, ['cancelled', 'membership_refunded'])}
  and exists (select from ${deliveries} where ${eq(deliveries.notificationId, notifications.id)}))`;

/** Call it before a salon's clients are erased, so that their queued mail still finds them. */
export async function addressFarewells(tx: Db, where: SQL) {
  await shareOutbox(tx);
  await tx
    .update(deliveries)
    .set({
      farewell: sql`jsonb_build_object('email', ${clientProfiles.email}, 'locale', ${ownerLocale(notifications.salonId)})`,
    })
    .from(notifications)
    .innerJoin(clientProfiles, ITS_SUBJECT)
    .where(
      and(
        eq(notifications.id, deliveries.notificationId),
        where,
        isNull(notifications.userId),
        isNull(deliveries.farewell),
        TAKES_MAIL,
      ),
    );
}
