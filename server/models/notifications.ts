import {
  NOTIFICATION_KINDS,
  type AppointmentStatus,
  type Locale,
} from '@barbershop/core';
import { sql } from 'drizzle-orm';
import {
  bigint,
  index,
  integer,
  jsonb,
  pgSequence,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { insertionOrder, instant, primaryId } from './columns';
import { salonId } from './salons';

/** These go to the barber and the owner, and all others to the client. */
export const STAFF_TOPICS = ['requested', 'client_cancelled'] as const;

export const BOOKING_TOPICS = [
  'booked',
  'confirmed',
  'moved',
  'cancelled',
  // The client's own cancellation. It is only mailed, to clear their calendar.
  'withdrawn',
  'completed',
  'no_show',
  'edited',
  'restored',
  'visit_returned',
  'reminder',
  ...STAFF_TOPICS,
] as const;

export const MEMBERSHIP_TOPICS = [
  'membership_expiring',
  'membership_exhausted',
  'membership_refunded',
] as const;

export type BookingTopic = (typeof BOOKING_TOPICS)[number];
export type MembershipTopic = (typeof MEMBERSHIP_TOPICS)[number];
export type NotificationTopic = BookingTopic | MembershipTopic;

interface SalonFacts {
  salon: string;
  timeZone: string;
  currency: string;
}

export interface BookingFacts extends SalonFacts {
  services: string[];
  staffId: string;
  endAt: string;
  previousStartAt?: string;
  status: AppointmentStatus;
  version: number;
  /** An erasure removes these three. Only staff's notices have the client. */
  barber?: string;
  client?: string;
  reason?: string;
  isRefunded?: boolean;
  hasSalonClosed?: boolean;
  /** Set when the booking has just left its membership. */
  toPayMinor?: number;
}

export interface MembershipFacts extends SalonFacts {
  plan: string;
  visitsLeft: number;
  refundedMinor: number;
}

export const pushPositions = pgSequence('push_positions');

export const notifications = pgTable(
  'notifications',
  {
    id: primaryId(),
    /** Null for a client with no account, who is found through `refId`. */
    userId: uuid().references(() => users.id),
    salonId: salonId(),
    kind: text({ enum: NOTIFICATION_KINDS }).notNull(),
    topic: text({ enum: [...BOOKING_TOPICS, ...MEMBERSHIP_TOPICS] }).notNull(),
    refId: uuid().notNull(),
    /** The booking's start, or the membership's expiry, when this was queued. */
    startAt: instant(),
    /** As they were when this was queued. The words are chosen when it is read. */
    facts: jsonb().$type<BookingFacts | MembershipFacts>().notNull(),
    position: insertionOrder(),
    sendAt: instant().notNull(),
    sentAt: instant(),
    /** The order of pushing, which a retry makes differ from `position`. */
    pushPosition: bigint({ mode: 'number' }),
  },
  (table) => [
    index().on(table.userId, table.position),
    index().on(table.salonId),
    index().on(table.refId),
    index().on(table.sendAt),
    index()
      .on(table.userId, table.pushPosition)
      .where(sql`push_position is not null`),
    uniqueIndex('one_reminder_for_each_time')
      .on(table.refId, table.startAt)
      .where(sql`kind in ('reminder', 'membership_expiring')`),
  ],
);

export type NotificationRow = typeof notifications.$inferSelect;

export const CHANNELS = ['push', 'mail'] as const;
export type Channel = (typeof CHANNELS)[number];

/** The outbox: a row for each message and channel, until that channel has taken it. */
export const deliveries = pgTable(
  'deliveries',
  {
    id: primaryId(),
    channel: text({ enum: CHANNELS }).notNull(),
    /** A user, a client with no account or an invited barber. Each gets theirs in order. */
    recipientId: uuid().notNull(),
    /** Null for an invitation. */
    notificationId: uuid().references(() => notifications.id, {
      onDelete: 'cascade',
    }),
    /** Shared by the notices that went as one mail, so that a retry is the same mail. */
    digestId: uuid(),
    /** Where a closed salon's last mail goes once the client's record is erased. */
    farewell: jsonb().$type<{ email: string; locale: Locale }>(),
    position: insertionOrder(),
    attempts: integer().notNull().default(0),
    /** Null until the first attempt, so that no turn of the clock holds that one back. */
    retryAt: instant(),
  },
  (table) => [
    index().on(table.channel, table.position),
    index().on(table.recipientId, table.channel, table.position),
    index().on(table.notificationId),
  ],
);
