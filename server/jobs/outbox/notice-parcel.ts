import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '../../context';
import { notifications, type NotificationRow } from '../../models';
import { addToCall } from '../../services/appointments/to-call';
import { deleteNotifications } from '../../services/notifications/forget';
import { pushTopic } from '../../services/notifications/inbox';
import { isForStaff } from '../../services/notifications/topics';
import { toNotification } from '../../services/notifications/wording';
import {
  digestMail,
  noticeMail,
  type Reader,
} from '../../services/notifications/wording/mail';
import { changeSalon } from '../../services/salon-change';
import { bindAsDigest, settle } from './deliveries';
import { isStale, loadLetters, readerOf, type Letter } from './letters';
import type { Parcel } from './parcel';

type DueLetter = Letter & { reader: Reader };

/** A reminder that is no longer true leaves the in-app list too, unless a channel has sent it. */
const withdraw = ({ db }: Context, { id }: NotificationRow) =>
  db.transaction((tx) =>
    deleteNotifications(
      tx,
      and(eq(notifications.id, id), isNull(notifications.sentAt)),
    ),
  );

/** Settles those that are stale or unwanted, and gives the rest. */
async function dueLetters(context: Context, ids: string[]) {
  const due: DueLetter[] = [];
  for (const letter of await loadLetters(context.db, ids)) {
    const reader = readerOf(letter);
    const stale = isStale(letter, context.clock.now());
    if (stale && letter.notification.kind !== 'booking_update')
      await withdraw(context, letter.notification);
    if (reader && !stale) due.push({ ...letter, reader });
    else await settle(context, [letter.id], { wasSent: false });
  }
  return due;
}

function pushParcel(context: Context, letter: DueLetter): Parcel | undefined {
  const { id, account, notification } = letter;
  if (!account) return undefined;
  const { id: userId, pushTokens: tokens, locale } = account;
  const { sendAt, sentAt, ...message } = toNotification(notification, locale);
  return {
    ids: [id],
    send: () => context.push.send({ ...message, userId, tokens }),
    async finish(outcome) {
      await settle(context, [id], outcome);
      context.signals.publish(pushTopic(userId));
    },
  };
}

async function callInstead(
  context: Context,
  { notification, booking }: Letter,
) {
  const { salonId, refId, facts } = notification;
  if (!booking || 'plan' in facts || booking.cancelledBy === 'client') return;
  await changeSalon(context, salonId, (change) =>
    addToCall(change, refId, facts.previousStartAt),
  );
}

function clientMailParcel(context: Context, letter: DueLetter): Parcel {
  const { id, reader, salon, notification } = letter;
  return {
    ids: [id],
    send: (signal) =>
      context.mail.send(
        { ...noticeMail(context, reader, salon, notification), id },
        signal,
      ),
    async finish(outcome) {
      if (!outcome.wasSent) await callInstead(context, letter);
      await settle(context, [id], outcome);
    },
  };
}

async function staffMailParcel(
  context: Context,
  first: DueLetter,
  laterIds: string[],
): Promise<Parcel> {
  const { reader, salon, notification, digestId } = first;
  const later = laterIds.length > 0 ? await dueLetters(context, laterIds) : [];
  const letters = [first, ...later.filter((one) => one.digestId === digestId)];
  const ids = letters.map(({ id }) => id);
  if (!digestId) await bindAsDigest(context, ids);
  const rows = letters.map((letter) => letter.notification);
  const compose = () =>
    rows.length > 1
      ? digestMail(context, reader, rows)
      : noticeMail(context, reader, salon, notification);
  return {
    ids,
    startsBurst: true,
    send: (signal) =>
      context.mail.send({ ...compose(), id: digestId ?? first.id }, signal),
    finish: (outcome) => settle(context, ids, outcome),
  };
}

/** The message for the first of a recipient's deliveries; undefined if it needs none. */
export async function noticeParcel(context: Context, ids: string[]) {
  const [letter] = await dueLetters(context, ids.slice(0, 1));
  if (!letter) return undefined;
  if (letter.channel === 'push') return pushParcel(context, letter);
  return isForStaff(letter.notification.topic)
    ? staffMailParcel(context, letter, ids.slice(1))
    : clientMailParcel(context, letter);
}
