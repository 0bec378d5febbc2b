import type { ClockRange } from '@barbershop/core';
import {
  bigint,
  date,
  index,
  jsonb,
  pgTable,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, primaryId } from './columns';
import { salonId, staffMembers } from './salons';

export const datedHours = pgTable(
  'dated_hours',
  {
    id: primaryId(),
    salonId: salonId(),
    staffId: uuid().references(() => staffMembers.id),
    date: date().notNull(),
    ranges: jsonb().$type<ClockRange[]>().notNull(),
    version: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    unique().on(table.salonId, table.date, table.staffId).nullsNotDistinct(),
  ],
);

/**
 * Where flags may be out of date. Triggers add a row for each change to a block,
 * to hours or to a barber, and `flagStranded` works them off. A row has a block's
 * times, a date, or neither for all that lies ahead.
 */
export const flagChecks = pgTable(
  'flag_checks',
  {
    id: primaryId(),
    salonId: salonId(),
    /** Null for every column. */
    staffId: uuid(),
    startAt: instant(),
    endAt: instant(),
    date: date(),
    /** Bookings that start before this have been checked. */
    resumeAt: instant(),
  },
  (table) => [index().on(table.salonId)],
);
