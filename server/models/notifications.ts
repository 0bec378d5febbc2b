import { NOTIFICATION_KINDS } from '@barbershop/core';
import { sql } from 'drizzle-orm';
import {
  bigint,
  index,
  integer,
  pgSequence,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { insertionOrder, instant, primaryId } from './columns';
import { salonId } from './salons';

/** What a notification is about. Its text is made when it is sent or read. */
export const NOTIFICATION_TOPICS = [
  // To the client
  'booked',
  'confirmed',
  'moved',
  'cancelled',
  'completed',
  'no_show',
  'edited',
  'restored',
  'visit_returned',
  'reminder',
  'membership_expiring',
  'membership_exhausted',
  // To the barber and the owner
  'requested',
  'client_cancelled',
] as const;

export type NotificationTopic = (typeof NOTIFICATION_TOPICS)[number];

export const pushPositions = pgSequence('push_positions');

export const notifications = pgTable(
  'notifications',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    salonId: salonId(),
    kind: text({ enum: NOTIFICATION_KINDS }).notNull(),
    topic: text({ enum: NOTIFICATION_TOPICS }).notNull(),
    refId: uuid().notNull(),
    /** The booking's start, or the membership's expiry, when this was queued. */
    startAt: instant(),
    position: insertionOrder(),
    sendAt: instant().notNull(),
    sentAt: instant(),
    /** The order of pushing, which a retry makes differ from `position`. */
    pushPosition: bigint({ mode: 'number' }),
  },
  (table) => [
    index().on(table.userId, table.position),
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

export const CHANNELS = ['push', 'mail'] as const;
export type Channel = (typeof CHANNELS)[number];

/** The outbox: a row for each channel, until that channel has taken the notification. */
export const deliveries = pgTable(
  'deliveries',
  {
    channel: text({ enum: CHANNELS }).notNull(),
    notificationId: uuid()
      .notNull()
      .references(() => notifications.id, { onDelete: 'cascade' }),
    /** Both copied from the notification, so that a claim reads this table alone. */
    userId: uuid().notNull(),
    position: bigint({ mode: 'number' }).notNull(),
    attempts: integer().notNull().default(0),
    /** Null until the first attempt, so that no turn of the clock holds that one back. */
    retryAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.notificationId, table.channel] }),
    index().on(table.channel, table.position),
    index()
      .on(table.retryAt)
      .where(sql`retry_at is not null`),
  ],
);
