/** Free time as staff see it: whole gaps, and starts off the quarter hour too. */
import { MINUTE } from '../time/dates';
import { subtractRanges, type Range } from '../time/ranges';
import type { BarberDay } from './schedule';
import {
  SLOT_STEP,
  ceilToStep,
  checkSlot,
  flushTimes,
  type SlotNeed,
} from './slot-check';

/** A barber's gaps, in time order. The booking that is being moved leaves one. */
export const freeRanges = (day: BarberDay, movedId?: string): Range[] =>
  subtractRanges(
    day.working,
    day.busyTimes.filter(({ id }) => id !== movedId),
  );

function startsWithin(day: BarberDay, need: SlotNeed, range: Range): number[] {
  const starts = new Set(
    flushTimes(day, need).filter(
      (time) => range.start <= time && time < range.end,
    ),
  );
  for (let time = ceilToStep(range.start); time < range.end; time += SLOT_STEP)
    starts.add(time);
  return [...starts]
    .filter((start) => !checkSlot(day, need, start))
    .sort((a, b) => a - b);
}

/** Every start that staff can give the need with one barber, in time order. */
export const staffStarts = (day: BarberDay, need: SlotNeed) =>
  startsWithin(day, need, day.whole);

export interface FreeStretch {
  staffId: string;
  /** The first of `starts`. */
  start: number;
  freeUntil: number;
  starts: number[];
}

/** The gaps that hold the need, soonest first, and in team order on a tie. */
export function freeStretches(
  days: readonly BarberDay[],
  need: SlotNeed,
): FreeStretch[] {
  const stretches: FreeStretch[] = [];
  for (const day of days) {
    for (const gap of freeRanges(day, need.appointmentId)) {
      if (gap.end - gap.start < need.durationMin * MINUTE) continue;
      const starts = startsWithin(day, need, gap);
      const [start] = starts;
      if (start === undefined) continue;
      const staffId = day.barber.id;
      stretches.push({ staffId, start, freeUntil: gap.end, starts });
    }
  }
  return stretches.sort((a, b) => a.start - b.start);
}
