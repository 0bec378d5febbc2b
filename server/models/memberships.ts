import {
  MEMBERSHIP_STATUSES,
  PAYMENT_METHODS,
  PAYMENT_STATUSES,
  type Membership,
} from '@barbershop/core';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { insertionOrder, instant, primaryId, recordVersion } from './columns';
import { clientProfiles, salonId, staffMembers } from './salons';

export const plans = pgTable(
  'plans',
  {
    id: primaryId(),
    salonId: salonId(),
    name: text().notNull(),
    serviceIds: uuid().array().notNull(),
    visits: integer().notNull(),
    validityDays: integer().notNull(),
    priceMinor: integer().notNull(),
    active: boolean().notNull().default(true),
    soldCount: integer().notNull().default(0),
    position: insertionOrder(),
    version: recordVersion(),
  },
  (table) => [index().on(table.salonId, table.position)],
);

export const memberships = pgTable(
  'memberships',
  {
    id: primaryId(),
    salonId: salonId(),
    clientProfileId: uuid()
      .notNull()
      .references(() => clientProfiles.id),
    planId: uuid()
      .notNull()
      .references(() => plans.id),
    planSnapshot: jsonb().$type<Membership['planSnapshot']>().notNull(),
    visitsTotal: integer().notNull(),
    visitsUsed: integer().notNull().default(0),
    visitsReserved: integer().notNull().default(0),
    startsAt: instant(),
    expiresAt: instant(),
    status: text({ enum: MEMBERSHIP_STATUSES }).notNull(),
    paymentId: uuid(),
    position: insertionOrder(),
    createdAt: instant().notNull(),
    version: recordVersion(),
  },
  (table) => [
    index().on(table.clientProfileId),
    index().on(table.status, table.expiresAt),
    index().on(table.salonId, table.expiresAt),
    index().on(table.planId),
    check(
      'visits_add_up',
      sql`visits_used >= 0 and visits_reserved >= 0 and visits_used + visits_reserved <= visits_total`,
    ),
  ],
);

export const payments = pgTable(
  'payments',
  {
    id: primaryId(),
    salonId: salonId(),
    clientProfileId: uuid()
      .notNull()
      .references(() => clientProfiles.id),
    membershipId: uuid().references(() => memberships.id, {
      onDelete: 'set null',
    }),
    method: text({ enum: PAYMENT_METHODS }).notNull(),
    processorIntentId: text().unique(),
    recordedBy: uuid().references(() => staffMembers.id),
    amountMinor: integer().notNull(),
    refundedMinor: integer().notNull().default(0),
    /** Set from a card refund's commit until the processor has taken it. */
    refundOwed: boolean().notNull().default(false),
    currency: text().notNull(),
    status: text({ enum: PAYMENT_STATUSES }).notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.membershipId),
    index().on(table.clientProfileId),
    index().on(table.salonId),
    index('payments_refund_owed_index')
      .on(table.id)
      .where(sql`refund_owed`),
  ],
);
