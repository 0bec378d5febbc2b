import {
  LOCALES,
  USER_ROLES,
  type NotificationSettings,
} from '@barbershop/core';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, primaryId, recordVersion } from './columns';
import { mailboxIn } from './mailbox';

export const users = pgTable(
  'users',
  {
    id: primaryId(),
    authSubject: uuid().notNull().defaultRandom(),
    email: text().notNull().unique(),
    /** Null for the sample salon's accounts, and after deletion. */
    passwordHash: text(),
    displayName: text().notNull(),
    phone: text(),
    role: text({ enum: USER_ROLES }).notNull(),
    locale: text({ enum: LOCALES }).notNull(),
    pushTokens: text().array().notNull().default([]),
    notifications: jsonb().$type<NotificationSettings>().notNull().default({
      bookingUpdates: true,
      reminders: true,
      memberships: true,
      email: true,
    }),
    consentAt: instant().notNull(),
    createdAt: instant().notNull(),
    deletedAt: instant(),
    version: recordVersion(),
  },
  (table) => [
    index().using('gin', table.pushTokens),
    index('users_mailbox').on(mailboxIn(table.email)),
  ],
);

/** A token is good only while its row is here. */
export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** The device's, so that signing out also stops its pushes. */
    pushToken: text(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const mailedCodes = pgTable(
  'mailed_codes',
  {
    email: text().notNull(),
    /** Devices that have signed in before have a code of their own, which a stranger can neither replace nor use up. */
    forKnownDevice: boolean().notNull().default(false),
    codeHash: text().notNull(),
    guesses: integer().notNull().default(0),
    expiresAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.email, table.forKnownDevice] })],
);

/** Rate-limit counters. They are here so that every process shares them. */
export const attempts = pgTable('attempts', {
  /** A keyed hash of the limit's name and the address that it counts. */
  key: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: instant().notNull(),
});

/** Keys that the server makes for itself on its first start. */
export const secrets = pgTable('secrets', {
  name: text().primaryKey(),
  value: text().notNull(),
});
