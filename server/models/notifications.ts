import { NOTIFICATION_KINDS } from '@barbershop/core';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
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
    /** The booking's start when this was queued. */
    startAt: instant(),
    position: insertionOrder(),
    sendAt: instant().notNull(),
    sentAt: instant(),
  },
  (table) => [
    index().on(table.userId, table.position),
    index().on(table.refId),
  ],
);
