/** A claimed delivery, with all that it takes to judge and address it. */
import {
  membershipStatusAt,
  visitsLeft,
  type Notification,
  type NotificationSettings,
} from '@barbershop/core';
import { eq, sql } from 'drizzle-orm';
import type { Db } from '../../context';
import {
  appointments,
  clientProfiles,
  deliveries,
  memberships,
  notifications,
  salons,
  users,
  type NotificationRow,
  type NotificationTopic,
} from '../../models';
import { anyOf } from '../../models/queries/appointments';
import { ownerLocale } from '../../models/queries/owner-locale';
import { prepared } from '../../models/queries/prepared';
import { TAKES_MAIL } from '../../models/client-reach';
import { MAY_BE_READ } from '../../services/notifications/inbox';
import { ITS_SUBJECT } from '../../services/notifications/subjects';
import type { Reader } from '../../services/notifications/wording/mail';

type Guest = Omit<Reader, 'hasAccount'>;

/** Read when the mail goes, so that a corrected address or a stop counts at once. */
const GUEST = sql<Guest | null>`case when ${notifications.userId} is null then coalesce(
  ${deliveries.farewell},
  (select jsonb_build_object('email', ${clientProfiles.email}, 'locale', ${ownerLocale(notifications.salonId)})
    from ${clientProfiles} where ${ITS_SUBJECT} and ${TAKES_MAIL})) end`;

const lettersQuery = prepared((db) => {
  const { id, name, city, address, phone, inviteCode, closedAt } = salons;
  const { email, locale, pushTokens, notifications: settings } = users;
  const { status, expiresAt, visitsTotal, visitsUsed, visitsReserved } =
    memberships;
  const counts = { visitsTotal, visitsUsed, visitsReserved };
  return db
    .select({
      id: deliveries.id,
      channel: deliveries.channel,
      digestId: deliveries.digestId,
      notification: notifications,
      mayBeRead: sql<boolean | null>`${MAY_BE_READ}`,
      account: { id: users.id, email, locale, pushTokens, settings },
      guest: GUEST,
      salon: { id, name, city, address, phone, inviteCode, closedAt },
      booking: {
        status: appointments.status,
        startAt: appointments.startAt,
        cancelledBy: appointments.cancelledBy,
      },
      membership: { status, expiresAt, ...counts },
    })
    .from(deliveries)
    .innerJoin(notifications, eq(notifications.id, deliveries.notificationId))
    .innerJoin(salons, eq(salons.id, notifications.salonId))
    .leftJoin(users, eq(users.id, notifications.userId))
    .leftJoin(appointments, eq(appointments.id, notifications.refId))
    .leftJoin(memberships, eq(memberships.id, notifications.refId))
    .where(anyOf(deliveries.id, sql.placeholder('ids')))
    .orderBy(deliveries.position)
    .prepare('letters');
});

export const loadLetters = (db: Db, ids: string[]) =>
  lettersQuery(db).execute({ ids });

export type Letter = Awaited<ReturnType<typeof loadLetters>>[number];

/** A refund has no switch: it is about the client's money. */
const SWITCHES: Partial<
  Record<Notification['kind'], keyof NotificationSettings>
> = {
  booking_update: 'bookingUpdates',
  reminder: 'reminders',
  membership_expiring: 'memberships',
  membership_exhausted: 'memberships',
};

/** Null when the recipient does not want it on this channel, or may no longer have it. */
export function readerOf(letter: Letter): Reader | null {
  const { account, guest, channel, notification } = letter;
  if (!account) return guest && { ...guest, hasAccount: false };
  const name = SWITCHES[notification.kind];
  const isWanted =
    (!name || account.settings[name]) &&
    (channel === 'push' || account.settings.email);
  return isWanted && letter.mayBeRead ? { ...account, hasAccount: true } : null;
}

/** These are not sent for a booking that was entered after the fact. */
const INVITING: NotificationTopic[] = ['booked', 'confirmed', 'moved'];
const AFTERWARDS: NotificationTopic[] = [
  'completed',
  'no_show',
  'visit_returned',
];

function isBookingOver({ topic, facts, sendAt }: NotificationRow, now: number) {
  if ('plan' in facts || AFTERWARDS.includes(topic)) return false;
  const wasAhead = sendAt < facts.endAt;
  return (
    Date.parse(facts.endAt) <= now && (wasAhead || INVITING.includes(topic))
  );
}

/** Time passes between queueing and sending, most of all in an outage. */
export function isStale(letter: Letter, now: number): boolean {
  const { notification, booking, membership } = letter;
  const status = membership && membershipStatusAt(membership, now);
  switch (notification.topic) {
    case 'reminder':
      return (
        booking?.status !== 'confirmed' ||
        booking.startAt !== notification.startAt ||
        Date.parse(booking.startAt) <= now
      );
    case 'membership_expiring':
      return (
        membership?.expiresAt !== notification.startAt ||
        status !== 'active' ||
        visitsLeft(membership) === 0
      );
    case 'membership_exhausted':
      return status !== 'exhausted';
    default:
      return isBookingOver(notification, now);
  }
}
