import { dateAt, instantAt, sameWallTimeIn, toIso } from '@barbershop/core';
import { and, eq, gt, gte, sql } from 'drizzle-orm';
import { isOverlap } from '../../adapters/database/failures';
import { invalidField } from '../../errors';
import {
  appointmentEvents,
  appointments,
  blocks,
  memberships,
} from '../../models';
import type { SalonChange } from '../salon-change';

type Rezone = (instant: string) => string;

/** The rows as a table `moved`, so that one statement writes them all. */
const movedRows = (rows: object[], columns: string) =>
  sql`jsonb_to_recordset(${JSON.stringify(rows)}::jsonb) moved(${sql.raw(columns)})`;

const bookingsFrom = ({ salon }: SalonChange, from: string) =>
  and(eq(appointments.salonId, salon.id), gte(appointments.startAt, from));

async function moveHistory(change: SalonChange, from: string, rezone: Rezone) {
  const { appointmentId, version, before } = appointmentEvents;
  const events = await change.tx
    .select({ id: appointmentId, version, before })
    .from(appointmentEvents)
    .innerJoin(appointments, eq(appointments.id, appointmentId))
    .where(bookingsFrom(change, from));
  const rows = events.flatMap(({ before, ...event }) =>
    before
      ? { ...event, before: { ...before, ...keepingLength(before, rezone) } }
      : [],
  );
  await change.tx
    .update(appointmentEvents)
    .set({ before: sql`moved.before` })
    .from(movedRows(rows, 'id uuid, version int, before jsonb'))
    .where(sql`(${appointmentId}, ${version}) = (moved.id, moved.version)`);
}

function keepingLength(
  booking: { startAt: string; endAt: string },
  rezone: Rezone,
) {
  const startAt = rezone(booking.startAt);
  const length = Date.parse(booking.endAt) - Date.parse(booking.startAt);
  return { startAt, endAt: toIso(Date.parse(startAt) + length) };
}

async function moveBookings(change: SalonChange, from: string, rezone: Rezone) {
  const { id, startAt, endAt, previousStartAt, version } = appointments;
  const bookings = await change.tx
    .select({ id, startAt, endAt, previousStartAt })
    .from(appointments)
    .where(bookingsFrom(change, from));
  const rows = bookings.map((booking) => ({
    id: booking.id,
    ...keepingLength(booking, rezone),
    previous: booking.previousStartAt && rezone(booking.previousStartAt),
  }));
  await change.tx
    .update(appointments)
    .set({
      startAt: sql`moved."startAt"`,
      endAt: sql`moved."endAt"`,
      previousStartAt: sql`moved.previous`,
      version: sql`${version} + 1`,
    })
    .from(
      movedRows(
        rows,
        'id uuid, "startAt" timestamptz, "endAt" timestamptz, previous timestamptz',
      ),
    )
    .where(sql`${id} = moved.id and ${startAt} <> moved."startAt"`)
    .catch((failure) => {
      throw isOverlap(failure)
        ? invalidField('timeZone', 'time_zone_overlap')
        : failure;
    });
}

async function moveBlocks(
  { tx, salon }: SalonChange,
  from: string,
  rezone: Rezone,
) {
  const old = await tx
    .select()
    .from(blocks)
    .where(and(eq(blocks.salonId, salon.id), gt(blocks.endAt, from)));
  const rows = old.map((block) => {
    const times = {
      startAt: rezone(block.startAt),
      endAt: rezone(block.endAt),
    };
    // Inside an hour that the new clock skips, both ends fall together.
    const isSkipped = times.startAt >= times.endAt;
    return {
      id: block.id,
      ...(isSkipped ? keepingLength(block, rezone) : times),
    };
  });
  await tx
    .update(blocks)
    .set({ startAt: sql`moved."startAt"`, endAt: sql`moved."endAt"` })
    .from(
      movedRows(rows, 'id uuid, "startAt" timestamptz, "endAt" timestamptz'),
    )
    .where(sql`${blocks.id} = moved.id`);
}

/** So that a membership keeps its last day, and still covers the bookings on it. */
async function moveExpiries({ tx, salon, now }: SalonChange, rezone: Rezone) {
  const { id, expiresAt, salonId } = memberships;
  const running = await tx
    .select({ id, expiresAt })
    .from(memberships)
    .where(and(eq(salonId, salon.id), gt(expiresAt, toIso(now))));
  const rows = running.map((row) => ({
    id: row.id,
    expiry: row.expiresAt && rezone(row.expiresAt),
  }));
  await tx
    .update(memberships)
    .set({ expiresAt: sql`moved.expiry` })
    .from(movedRows(rows, 'id uuid, expiry timestamptz'))
    .where(sql`${id} = moved.id`);
}

/** Keeps the wall times of bookings and blocks from today on. */
export async function changeZone(change: SalonChange, zone: string) {
  const { timeZone: oldZone } = change.salon;
  // Around midnight the two zones disagree on today, and the earlier day counts.
  const [today = ''] = [oldZone, zone]
    .map((one) => dateAt(change.now, one))
    .sort();
  const from = toIso(instantAt(today, 0, oldZone));
  const rezone: Rezone = (instant) =>
    toIso(sameWallTimeIn(zone, Date.parse(instant), oldZone));
  await moveHistory(change, from, rezone);
  await moveBookings(change, from, rezone);
  await moveBlocks(change, from, rezone);
  await moveExpiries(change, rezone);
}
