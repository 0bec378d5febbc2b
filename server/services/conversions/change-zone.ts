import {
  DAY,
  dateAt,
  instantAt,
  overlaps,
  rangeOf,
  sameWallTimeIn,
  toIso,
} from '@barbershop/core';
import { and, between, eq, sql } from 'drizzle-orm';
import { sortBy } from 'es-toolkit/array';
import { found, invalidField } from '../../errors';
import { appointments, salons } from '../../models';
import type { Conversion, Rezoning } from '../../models/conversions';
import { IS_OPEN } from '../../models/queries/appointments';
import { jsonList, millisOf } from '../../models/queries/json-rows';
import type { SalonChange } from '../salon-change';

type ShiftOf = (start: number) => number;

/** More than two zones can differ by, with the longest booking on top. */
const REACH = 2 * DAY;

const { salonId, staffId, startAt, endAt } = appointments;

/** In time order, and each once. */
async function startsFrom({ tx, salon }: SalonChange, from: number) {
  const { starts } = found(
    await tx
      .select({
        starts: jsonList(
          millisOf(startAt),
          sql`${appointments} where ${salonId} = ${salon.id} and ${startAt} >= ${toIso(from)}
            group by ${startAt} order by ${startAt}`,
        ),
      })
      .from(salons)
      .where(eq(salons.id, salon.id)),
  );
  return JSON.parse(starts) as number[];
}

async function wouldOverlapNear(
  { tx, salon }: SalonChange,
  instant: number,
  shiftOf: ShiftOf,
) {
  const isNear = between(
    startAt,
    toIso(instant - REACH),
    toIso(instant + REACH),
  );
  const bookings = await tx
    .select({ staffId, startAt, endAt })
    .from(appointments)
    .where(and(eq(salonId, salon.id), IS_OPEN, isNear));
  const moved = bookings.map((booking) => {
    const { start, end } = rangeOf(booking);
    const shift = shiftOf(start);
    return { ...booking, start: start + shift, end: end + shift };
  });
  return sortBy(moved, ['staffId', 'start']).some((booking, index, all) => {
    const next = all[index + 1];
    return next?.staffId === booking.staffId && overlaps(booking, next);
  });
}

function directionOf(shifts: number[]): Rezoning['direction'] {
  if (shifts.every((shift) => shift <= 0)) return 'earlier';
  return shifts.every((shift) => shift >= 0) ? 'later' : 'both';
}

/** Gives the work that keeps wall times from today on. It refuses now what a later step could not do. */
export async function changeZone(
  change: SalonChange,
  zone: string,
): Promise<Conversion[]> {
  const { timeZone: oldZone } = change.salon;
  if (zone === oldZone) return [];
  // Around midnight the two zones disagree on today, and the earlier day counts.
  const from = Math.min(
    ...[oldZone, zone].map((one) =>
      instantAt(dateAt(change.now, one), 0, oldZone),
    ),
  );
  const shiftOf = (start: number) =>
    start < from ? 0 : sameWallTimeIn(zone, start, oldZone) - start;

  const starts = await startsFrom(change, from - REACH);
  const shifts = starts.map(shiftOf);
  // Two bookings come closer only where a later start is shifted less.
  const drops = starts.filter(
    (start, index) => shiftOf(start) < (shifts[index - 1] ?? -Infinity),
  );
  for (const start of drops) {
    if (await wouldOverlapNear(change, start, shiftOf))
      throw invalidField('timeZone', 'time_zone_overlap');
  }

  const direction = directionOf(shifts);
  return (['blockTimes', 'bookingTimes', 'expiries'] as const).map((of) => ({
    of,
    oldZone,
    from: toIso(from),
    direction,
  }));
}
