import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';

/** The idempotency keys of requests that took effect, with their results. */
export const requestKeys = pgTable(
  'request_keys',
  {
    /** A keyed hash of the user's id and their key. */
    key: text().primaryKey(),
    /** Tells a repeat from another request with the same key. */
    fingerprint: text().notNull(),
    /** Null for a change to an account. */
    salonId: uuid(),
    /** JSON. Null once someone in it has been erased. */
    result: text(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.salonId), index().on(table.createdAt)],
);
