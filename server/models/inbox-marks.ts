import { bigint, pgTable, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';

/** The position of the newest notification that a user has seen, on any device. */
export const inboxMarks = pgTable('inbox_marks', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  position: bigint({ mode: 'number' }).notNull(),
});
