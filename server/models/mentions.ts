import { MENTION_KINDS } from '@barbershop/core';
import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { insertionOrder, primaryId } from './columns';
import { salonId } from './salons';

/** Texts that may name an erased person, until the owner has looked. It holds ids only. */
export const mentions = pgTable(
  'mentions',
  {
    id: primaryId(),
    salonId: salonId(),
    kind: text({ enum: MENTION_KINDS }).notNull(),
    recordId: uuid().notNull(),
    position: insertionOrder(),
  },
  (table) => [
    index().on(table.salonId, table.position),
    unique().on(table.recordId, table.kind),
  ],
);
