/** The steps of a change of time zone. Each gives the row after which the next one starts. */
import { sameWallTimeIn, toIso } from '@barbershop/core';
import { and, eq, gt, gte, isNotNull, sql } from 'drizzle-orm';
import type { Db } from '../../context';
import {
  appointmentEvents,
  appointments,
  blocks,
  flagChecks,
  memberships,
} from '../../models';
import type { Converted, Rezoning } from '../../models/conversions';
import type { SalonChange } from '../salon-change';
import { ROWS_PER_STEP, bookingsPast, lastOfStep } from './step';

type Rezone = (instant: string) => string;

const between =
  (oldZone: string, zone: string): Rezone =>
  (instant) =>
    toIso(sameWallTimeIn(zone, Date.parse(instant), oldZone));

/** The rows as a table `moved`, so that one statement writes them all. */
const movedRows = (rows: object[]) =>
  sql`jsonb_to_recordset(${JSON.stringify(rows)}::jsonb) moved(id uuid, version int, before jsonb,
    "startAt" timestamptz, "endAt" timestamptz, "previousStartAt" timestamptz, "expiresAt" timestamptz)`;

const MOVED_TIMES = {
  startAt: sql`moved."startAt"`,
  endAt: sql`moved."endAt"`,
};

function keepingLength(
  span: { startAt: string; endAt: string },
  rezone: Rezone,
) {
  const startAt = rezone(span.startAt);
  const length = Date.parse(span.endAt) - Date.parse(span.startAt);
  return { startAt, endAt: toIso(Date.parse(startAt) + length) };
}

async function rezoneHistory(tx: Db, ids: string[], rezone: Rezone) {
  const { appointmentId, version, before } = appointmentEvents;
  const events = await tx
    .select({ id: appointmentId, version, before })
    .from(appointmentEvents)
    .where(sql`${appointmentId} = any(${sql.param(ids)}::uuid[])`);
  const rows = events.flatMap(({ before, ...event }) => {
    if (!before) return [];
    const { startAt, endAt } = before;
    const times = endAt
      ? keepingLength({ startAt, endAt }, rezone)
      : { startAt: rezone(startAt) };
    return { ...event, before: { ...before, ...times } };
  });
  await tx
    .update(appointmentEvents)
    .set({ before: sql`moved.before` })
    .from(movedRows(rows))
    .where(sql`(${appointmentId}, ${version}) = (moved.id, moved.version)`);
}

/** Those in front move first, so that none lands on one that is still to move. Moves both ways take a single step. */
export async function rezoneBookings(
  { tx, salon }: SalonChange,
  { oldZone, from, direction }: Rezoning,
  after?: Converted,
) {
  const rezone = between(oldZone, salon.timeZone);
  const { id, salonId, startAt, endAt, previousStartAt, version } =
    appointments;
  const { where, order } = bookingsPast(after, direction === 'later');
  const remaining = tx
    .select({ id, startAt, endAt, previousStartAt })
    .from(appointments)
    .where(and(eq(salonId, salon.id), gte(startAt, from), where))
    .orderBy(...order);
  const bookings = await (direction === 'both'
    ? remaining
    : remaining.limit(ROWS_PER_STEP));
  const rows = bookings.map((booking) => ({
    id: booking.id,
    ...keepingLength(booking, rezone),
    previousStartAt: booking.previousStartAt && rezone(booking.previousStartAt),
  }));
  await rezoneHistory(
    tx,
    rows.map((row) => row.id),
    rezone,
  );
  await tx
    .update(appointments)
    .set({
      ...MOVED_TIMES,
      previousStartAt: sql`moved."previousStartAt"`,
      version: sql`${version} + 1`,
    })
    .from(movedRows(rows))
    .where(sql`${id} = moved.id and ${startAt} <> moved."startAt"`);
  return direction === 'both' ? undefined : lastOfStep(bookings);
}

export async function rezoneBlocks(
  { tx, salon }: SalonChange,
  { oldZone, from }: Rezoning,
  after?: Converted,
) {
  const rezone = between(oldZone, salon.timeZone);
  const { id, salonId, endAt } = blocks;
  const ahead = await tx
    .select()
    .from(blocks)
    .where(
      and(eq(salonId, salon.id), gt(endAt, from), after && gt(id, after.id)),
    )
    .orderBy(id)
    .limit(ROWS_PER_STEP);
  const rows = ahead.map((block) => {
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
    .set(MOVED_TIMES)
    .from(movedRows(rows))
    .where(sql`${id} = moved.id`);
  // The new zone has queued a check of every booking ahead, which covers those that each block adds.
  await tx
    .delete(flagChecks)
    .where(
      and(eq(flagChecks.salonId, salon.id), isNotNull(flagChecks.startAt)),
    );
  return lastOfStep(ahead);
}

/** So that a membership keeps its last day, and still covers the bookings on it. */
export async function rezoneExpiries(
  { tx, salon }: SalonChange,
  { oldZone, from }: Rezoning,
  after?: Converted,
) {
  const rezone = between(oldZone, salon.timeZone);
  const { id, salonId, expiresAt } = memberships;
  const running = await tx
    .select({ id, expiresAt })
    .from(memberships)
    .where(
      and(
        eq(salonId, salon.id),
        gt(expiresAt, from),
        after && gt(id, after.id),
      ),
    )
    .orderBy(id)
    .limit(ROWS_PER_STEP);
  const rows = running.map((row) => ({
    id: row.id,
    expiresAt: row.expiresAt && rezone(row.expiresAt),
  }));
  await tx
    .update(memberships)
    .set({ expiresAt: sql`moved."expiresAt"` })
    .from(movedRows(rows))
    .where(sql`${id} = moved.id`);
  return lastOfStep(running);
}
