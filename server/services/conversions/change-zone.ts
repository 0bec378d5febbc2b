import {
  DAY,
  dateAt,
  instantAt,
  sameWallTimeIn,
  toIso,
} from '@barbershop/core';
import { and, eq, gte, sql } from 'drizzle-orm';
import { invalidField } from '../../errors';
import { appointments } from '../../models';
import type { Conversion, Rezoning } from '../../models/conversions';
import type { SalonChange } from '../salon-change';

type Span = [start: number, end: number, isOpen: boolean];

/** One list for each barber. */
async function spansFrom({ tx, salon }: SalonChange, from: number) {
  const { salonId, staffId, startAt } = appointments;
  const columns = await tx
    .select({
      spans: sql<
        Span[]
      >`json_agg(json_build_array(date_part('epoch', start_at) * 1000,
        date_part('epoch', end_at) * 1000, status in ('pending', 'confirmed')))`,
    })
    .from(appointments)
    .where(and(eq(salonId, salon.id), gte(startAt, toIso(from))))
    .groupBy(staffId);
  return columns.map(({ spans }) => spans);
}

function wouldOverlap(spans: Span[], shiftOf: (start: number) => number) {
  const moved = spans
    .filter(([, , isOpen]) => isOpen)
    .map(([start, end]) => ({
      start: start + shiftOf(start),
      end: end + shiftOf(start),
    }))
    .sort((a, b) => a.start - b.start);
  return moved.some(({ end }, index) => end > (moved[index + 1]?.start ?? end));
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

  const columns = await spansFrom(change, from - 2 * DAY);
  if (columns.some((spans) => wouldOverlap(spans, shiftOf)))
    throw invalidField('timeZone', 'time_zone_overlap');

  const direction = directionOf(
    columns.flat().map(([start]) => shiftOf(start)),
  );
  return (['blockTimes', 'bookingTimes', 'expiries'] as const).map((of) => ({
    of,
    oldZone,
    from: toIso(from),
    direction,
  }));
}
