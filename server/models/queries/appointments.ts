/** The pieces of SQL that every reader of appointments shares. */
import {
  LIMITS,
  NO_NAME,
  records,
  type AppointmentStatus,
} from '@barbershop/core';
import { eq, sql, type Column, type Placeholder } from 'drizzle-orm';
import {
  appointments,
  clientProfiles,
  memberships,
  services,
  staffMembers,
} from '..';
import type { Db } from '../../context';
import { GETS_MESSAGES } from '../client-reach';
import { columnsOf } from './record-fields';

export type AppointmentRow = typeof appointments.$inferSelect;

// Statuses are literals: a kept plan cannot match a parameter to a partial index.
export const IS_OPEN = sql`${appointments.status} in ('pending', 'confirmed')`;

export const hasStatus = (status: AppointmentStatus) =>
  sql`${appointments.status} = ${sql.raw(`'${status}'`)}`;

/** Unlike `inArray`, one statement for any number of ids. */
export const anyOf = (column: Column, ids: readonly string[] | Placeholder) =>
  sql`${column} = any(${sql.param(ids)}::uuid[])`;

export type Instant = string | Placeholder;

/** No booking is longer, which lets an index on the start find what ends after a time. */
const LOOK_BACK = sql.raw(`interval '${LIMITS.longestBookingMin} minutes'`);

/**
 * `is true` hides the end from the choice of an index. With it in sight, the planner
 * can rate the index of open bookings dearer than reading a salon's whole history.
 */
const hasEnded = (instant: Instant) =>
  sql`(${appointments.endAt} <= ${instant}) is true`;

export const endsAfter = (instant: Instant) =>
  sql`not ${hasEnded(instant)} and ${appointments.startAt} > ${instant}::timestamptz - ${LOOK_BACK}`;

export const endsBy = (instant: Instant) =>
  sql`${hasEnded(instant)} and ${appointments.startAt} < ${instant}`;

export const overlapping = (start: Instant, end: Instant) =>
  sql`${endsAfter(start)} and ${appointments.startAt} < ${end}`;

/** Only an open booking is ever flagged. */
export const NEEDS_ATTENTION = sql<boolean>`${appointments.stranded}`;

export const namedColumns = {
  ...columnsOf(appointments, records.appointment),
  serviceName: services.name,
  staffName: staffMembers.name,
};

/** Needs a left join of the client. */
export const calendarColumns = {
  ...columnsOf(appointments, records.staffAppointment),
  clientName: sql<string>`coalesce(${clientProfiles.name}, ${sql.raw(`'${NO_NAME}'`)})`,
  clientReachable: GETS_MESSAGES,
  serviceName: services.name,
  needsAttention: appointments.stranded,
};

export const BY_START = [appointments.startAt, appointments.id] as const;

export const startKeyOf = (row: Pick<AppointmentRow, 'startAt' | 'id'>) => [
  row.startAt,
  row.id,
];

export const ITS_CLIENT = eq(clientProfiles.id, appointments.clientProfileId);
export const ITS_MEMBERSHIP = eq(memberships.id, appointments.membershipId);
export const ITS_SERVICE = eq(services.id, appointments.serviceId);
export const ITS_BARBER = eq(staffMembers.id, appointments.staffId);

export const namedAppointments = (db: Db) =>
  db
    .select(namedColumns)
    .from(appointments)
    .innerJoin(services, ITS_SERVICE)
    .innerJoin(staffMembers, ITS_BARBER);
