import {
  APPOINTMENT_ACTIONS,
  APPOINTMENT_STATUSES,
  VISIT_STATES,
  type Extra,
  type Obstacle,
} from '@barbershop/core';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, mentionsIndex, primaryId, recordVersion } from './columns';
import { memberships } from './memberships';
import { clientProfiles, salonId, services, staffMembers } from './salons';

/** A hand-written migration adds the exclusion constraint against overlap. */
export const appointments = pgTable(
  'appointments',
  {
    id: primaryId(),
    salonId: salonId(),
    clientProfileId: uuid().references(() => clientProfiles.id),
    staffId: uuid()
      .notNull()
      .references(() => staffMembers.id),
    serviceId: uuid()
      .notNull()
      .references(() => services.id),
    startAt: instant().notNull(),
    endAt: instant().notNull(),
    durationMin: integer()
      .notNull()
      .generatedAlwaysAs(sql`date_part('epoch', end_at - start_at) / 60`),
    extras: jsonb().$type<Extra[]>().notNull().default([]),
    extraServiceIds: jsonb()
      .$type<string[]>()
      .notNull()
      .generatedAlwaysAs(sql`jsonb_path_query_array(extras, '$[*].serviceId')`),
    priceMinor: integer().notNull(),
    toPayMinor: integer().notNull(),
    freeCancellation: boolean().notNull().default(false),
    acceptedOvertime: jsonb().$type<Obstacle[]>().notNull().default([]),
    overtime: boolean()
      .notNull()
      .generatedAlwaysAs(sql`accepted_overtime <> '[]'`),
    note: text(),
    arrivedAt: instant(),
    previousStartAt: instant(),
    status: text({ enum: APPOINTMENT_STATUSES }).notNull(),
    membershipId: uuid().references(() => memberships.id),
    visitState: text({ enum: VISIT_STATES }),
    cancelledBy: text({ enum: ['client', 'salon'] }),
    cancelReason: text(),
    source: text({ enum: ['client', 'staff'] }).notNull(),
    /** Stored, so that counting stranded bookings does not replay the schedule. */
    stranded: boolean().notNull().default(false),
    /** When it was last made, confirmed or moved. Inside the reminder window, no reminder follows. */
    announcedAt: instant().notNull(),
    version: integer().notNull().default(1),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    index().on(table.salonId, table.startAt),
    index().on(table.clientProfileId, table.startAt, table.status),
    // These hold only work in hand, so they do not grow with the history.
    index('appointments_open')
      // All that a schedule needs, so that it seldom reads the table.
      .on(table.salonId, table.startAt, table.endAt, table.staffId, table.id)
      .where(sql`status in ('pending', 'confirmed')`),
    index('appointments_pending')
      .on(table.salonId, table.startAt)
      .where(sql`status = 'pending'`),
    index('appointments_stranded')
      .on(table.salonId, table.startAt)
      .where(sql`stranded`),
    index('appointments_to_call')
      .on(table.salonId, sql`greatest(previous_start_at, start_at)`)
      .where(sql`previous_start_at is not null`),
    index('appointments_on_membership')
      .on(table.membershipId)
      .where(sql`membership_id is not null`),
    mentionsIndex('appointments_mentions', 'cancel_reason'),
    mentionsIndex('appointments_note_mentions', 'note'),
    check('ends_after_start', sql`end_at > start_at`),
  ],
);

export const SHOWN_IN_HISTORY = [
  'startAt',
  'endAt',
  'staffId',
  'serviceId',
  'status',
  'membershipId',
] as const;

/** What an event keeps of the booking as it was, for an undo to put back. */
export const RESTORED_FIELDS = [
  ...SHOWN_IN_HISTORY,
  'extras',
  'priceMinor',
  'toPayMinor',
  'freeCancellation',
  'acceptedOvertime',
  'arrivedAt',
  'previousStartAt',
] as const;

type Restored = Pick<
  typeof appointments.$inferSelect,
  (typeof RESTORED_FIELDS)[number]
>;

/** The first release's events have only the required fields. */
type Snapshot = Partial<Restored> &
  Pick<Restored, Exclude<(typeof SHOWN_IN_HISTORY)[number], 'endAt'>>;

/** Holds ids and never people's names, so that erasing a person leaves nothing here. */
export const appointmentEvents = pgTable(
  'appointment_events',
  {
    appointmentId: uuid()
      .notNull()
      .references(() => appointments.id),
    version: integer().notNull(),
    action: text({ enum: APPOINTMENT_ACTIONS }).notNull(),
    by: text({ enum: ['client', 'staff', 'system'] }).notNull(),
    actorStaffId: uuid().references(() => staffMembers.id),
    before: jsonb().$type<Snapshot>(),
    delayMin: integer(),
    /** The bookings that a delay moved, in the order in which its undo puts them back. */
    movedIds: uuid().array(),
    salonRevision: bigint({ mode: 'number' }).notNull(),
    at: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.appointmentId, table.version] })],
);

export const blocks = pgTable(
  'blocks',
  {
    id: primaryId(),
    salonId: salonId(),
    staffId: uuid().references(() => staffMembers.id),
    startAt: instant().notNull(),
    endAt: instant().notNull(),
    note: text(),
    /** Tells undo whether the block came before or after the change it undoes. */
    salonRevision: bigint({ mode: 'number' }).notNull(),
    version: recordVersion(),
  },
  (table) => [
    index().on(table.salonId, table.endAt, table.startAt),
    mentionsIndex('blocks_mentions', 'note'),
    check('block_ends_after_start', sql`end_at > start_at`),
  ],
);
