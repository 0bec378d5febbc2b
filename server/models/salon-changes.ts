import { bigint, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

/** Which records each of a salon's latest revisions wrote. Triggers fill it, with ids only. */
export const salonChanges = pgTable(
  'salon_changes',
  {
    salonId: uuid().notNull(),
    revision: bigint({ mode: 'number' }).notNull(),
    tableName: text().notNull(),
    /** For a membership, its client. Null where the table's name tells enough. */
    recordId: uuid(),
    /** The column that a booking or a block was in before. */
    staffId: uuid(),
  },
  (table) => [index().on(table.salonId, table.revision)],
);
