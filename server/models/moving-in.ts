import {
  index,
  integer,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { insertionOrder, instant, mentionsIndex, primaryId } from './columns';
import { memberships } from './memberships';
import { clientProfiles, salonId, staffMembers } from './salons';

const client = () =>
  uuid()
    .notNull()
    .references(() => clientProfiles.id, { onDelete: 'cascade' });

/** Two records that may be one person, until the owner merges them or says no. */
export const possibleDuplicates = pgTable(
  'possible_duplicates',
  {
    id: primaryId(),
    salonId: salonId(),
    /** The record that was made when its client joined. */
    joinedId: client(),
    otherId: client(),
    position: insertionOrder(),
  },
  (table) => [
    index().on(table.salonId, table.position),
    unique().on(table.joinedId, table.otherId),
    index().on(table.otherId),
  ],
);

export const membershipCorrections = pgTable(
  'membership_corrections',
  {
    id: primaryId(),
    membershipId: uuid()
      .notNull()
      .references(() => memberships.id),
    actorStaffId: uuid()
      .notNull()
      .references(() => staffMembers.id),
    visitsLeftBefore: integer().notNull(),
    visitsLeft: integer().notNull(),
    lastDayBefore: text().notNull(),
    lastDay: text().notNull(),
    /** Null once the client has been erased. */
    reason: text(),
    position: insertionOrder(),
    at: instant().notNull(),
  },
  (table) => [
    index().on(table.membershipId),
    mentionsIndex('corrections_mentions', 'reason'),
  ],
);

/** Stored, since the request that asks for it may reach another process. */
export const importProgress = pgTable('import_progress', {
  salonId: salonId().primaryKey(),
  done: integer().notNull(),
  total: integer().notNull(),
});
