/** The local processor's own records. Only `server/processor` reads them. */
import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { insertionOrder, primaryId } from './columns';

export const processorAccounts = pgTable('processor_accounts', {
  id: primaryId(),
  reference: text().notNull().unique(),
  onboardingToken: text().notNull().unique(),
  status: text({ enum: ['pending', 'active'] }).notNull(),
});

export const processorIntents = pgTable('processor_intents', {
  id: primaryId(),
  reference: text().notNull().unique(),
  accountId: text().notNull(),
  clientSecret: text().notNull().unique(),
  amountMinor: integer().notNull(),
  currency: text().notNull(),
  status: text({ enum: ['open', 'succeeded', 'cancelled'] }).notNull(),
  refundedMinor: integer(),
});

/** Events that the backend has not taken yet. */
export const processorEvents = pgTable('processor_events', {
  position: insertionOrder().primaryKey(),
  body: text().notNull(),
});
