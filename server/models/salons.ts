import {
  INVITATION_STATES,
  PAYOUT_STATUSES,
  SERVICE_COLORS,
  STAFF_ROLES,
  type HoursRange,
} from '@barbershop/core';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';
import {
  insertionOrder,
  instant,
  mentionsIndex,
  primaryId,
  trigramIndex,
  recordVersion,
} from './columns';
import type { Conversion } from './conversions';

export const DEFAULT_COUNTRY = 'PL';

export const salons = pgTable(
  'salons',
  {
    id: primaryId(),
    name: text().notNull(),
    city: text().notNull(),
    address: text(),
    phone: text(),
    /** Name and city, folded. */
    searchText: text().notNull(),
    country: text().notNull().default(DEFAULT_COUNTRY),
    timeZone: text().notNull(),
    currency: text().notNull().default('PLN'),
    inviteCode: text().notNull().unique(),
    openingHours: jsonb().$type<HoursRange[]>().notNull(),
    cancelCutoffHours: integer().notNull().default(12),
    reminderHoursBefore: integer().notNull().default(24),
    payoutAccountId: text(),
    payoutStatus: text({ enum: PAYOUT_STATUSES }).notNull().default('none'),
    /** Rises with every change; open calendars wait on it. */
    revision: bigint({ mode: 'number' }).notNull().default(0),
    /** Every other change in the salon waits until these are done. */
    conversions: jsonb().$type<Conversion[]>().notNull().default([]),
    isSample: boolean().notNull().default(false),
    closedAt: instant(),
    createdAt: instant().notNull(),
    version: recordVersion(),
  },
  (table) => [
    index().on(table.searchText, table.id),
    trigramIndex('salons_search', table.searchText.op('gin_trgm_ops')),
  ],
);

export const salonId = () =>
  uuid()
    .notNull()
    .references(() => salons.id);

export const staffMembers = pgTable(
  'staff_members',
  {
    id: primaryId(),
    salonId: salonId(),
    userId: uuid().references(() => users.id),
    role: text({ enum: STAFF_ROLES }).notNull().default('barber'),
    name: text().notNull(),
    email: text(),
    invitation: text({ enum: INVITATION_STATES }),
    serviceIds: uuid().array().notNull(),
    workingHours: jsonb().$type<HoursRange[]>().notNull(),
    frontDesk: boolean().notNull().default(false),
    active: boolean().notNull().default(true),
    position: insertionOrder(),
    version: recordVersion(),
  },
  (table) => [
    index().on(table.salonId, table.position),
    unique().on(table.userId, table.salonId),
    index().on(table.email),
  ],
);

export const services = pgTable(
  'services',
  {
    id: primaryId(),
    salonId: salonId(),
    name: text().notNull(),
    durationMin: integer().notNull(),
    priceMinor: integer().notNull(),
    active: boolean().notNull().default(true),
    color: text({ enum: SERVICE_COLORS }),
    shortLabel: text(),
    position: insertionOrder(),
    version: recordVersion(),
  },
  (table) => [index().on(table.salonId, table.position)],
);

/** One value, or the planner may read a whole salon that has grown since it last looked. */
export const NAME_IN_SALON = sql`(salon_id::text || name_key)`;

export const clientProfiles = pgTable(
  'client_profiles',
  {
    id: primaryId(),
    salonId: salonId(),
    userId: uuid().references(() => users.id),
    name: text().notNull(),
    /** The name, folded, for searching and sorting. */
    searchName: text().notNull(),
    /** The same for all who have this name, in any word order. */
    nameKey: text().notNull(),
    phone: text(),
    email: text(),
    /** Without the mail domain, or a search for "mai" would find all of gmail.com. */
    searchText: text()
      .notNull()
      .generatedAlwaysAs(
        sql`search_name || ' ' || coalesce(phone, '') || ' ' || coalesce(split_part(email, '@', 1), '')`,
      ),
    notes: text().notNull().default(''),
    /** Whether a client with no account gets mail. */
    mail: boolean().notNull().default(true),
    blocked: boolean().notNull().default(false),
    erasedAt: instant(),
    createdAt: instant().notNull(),
    version: recordVersion(),
  },
  (table) => [
    unique().on(table.userId, table.salonId),
    index().on(table.salonId, table.searchName, table.id),
    trigramIndex('client_profiles_search', table.searchText.op('gin_trgm_ops')),
    index().on(table.salonId, table.phone),
    index('client_profiles_name').on(NAME_IN_SALON),
    trigramIndex('client_profiles_email', table.email.op('gin_trgm_ops')),
    mentionsIndex('client_profiles_mentions', 'notes'),
  ],
);

/** Outlives the client's record and account, and so holds a hash and no link to either. */
export const blockedMailboxes = pgTable(
  'blocked_mailboxes',
  { salonId: salonId(), hash: text().notNull() },
  (table) => [primaryKey({ columns: [table.salonId, table.hash] })],
);
