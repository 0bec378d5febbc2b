import { datesBetween } from '../time/dates';
import { dateAt } from '../time/zone';
import type { BarberDay, Schedule } from './schedule';
import {
  SLOT_STEP,
  ceilToStep,
  checkSlot,
  holdInTheWay,
  type BookingWindow,
  type Visit,
} from './slot-check';

interface FreeSlot {
  start: number;
  /** In team order. */
  staffIds: string[];
}

export interface Place {
  start: number;
  staffId: string;
}

/** The starts at which one barber can take the visit, in time order. */
export function freeStarts(day: BarberDay, visit: Visit): number[] {
  const starts: number[] = [];
  for (const shift of day.working) {
    for (let start = ceilToStep(shift.start); start < shift.end;) {
      // Most of a busy day is taken, and no start before a hold's end can be free.
      const hold = holdInTheWay(day, visit, start);
      if (!hold && !checkSlot(day, visit, start)) starts.push(start);
      start = hold ? ceilToStep(hold.end) : start + SLOT_STEP;
    }
  }
  return starts;
}

export function freeSlots(
  days: readonly BarberDay[],
  visit: Visit,
): FreeSlot[] {
  const slots = new Map<number, FreeSlot>();
  for (const day of days) {
    for (const start of freeStarts(day, visit)) {
      const slot = slots.get(start);
      if (slot) slot.staffIds.push(day.barber.id);
      else slots.set(start, { start, staffIds: [day.barber.id] });
    }
  }
  return [...slots.values()].sort((a, b) => a.start - b.start);
}

export const datesInWindow = (window: BookingWindow, zone: string) =>
  datesBetween(dateAt(window.earliest, zone), dateAt(window.latest, zone));

/** The dates of the visit's window that have a free slot. */
export function openDates(schedule: Schedule, visit: Visit): string[] {
  return datesInWindow(visit.window, schedule.timeZone).filter((date) =>
    schedule.on(date).some((day) => freeStarts(day, visit).length > 0),
  );
}

/**
 * The free places on `dates`, nearest to `wanted` first. At the same distance
 * the wanted barber wins, and then the later time, which a client who was
 * coming anyway can still make.
 */
export function nearestPlaces(
  schedule: Schedule,
  visit: Visit,
  wanted: { start: number; staffId?: string },
  dates: readonly string[],
): Place[] {
  const distance = (place: Place) => Math.abs(place.start - wanted.start);
  const isOther = (place: Place) => Number(place.staffId !== wanted.staffId);
  return dates
    .flatMap((date) => schedule.on(date))
    .flatMap((day) =>
      freeStarts(day, visit).map((start) => ({
        start,
        staffId: day.barber.id,
      })),
    )
    .sort(
      (a, b) =>
        distance(a) - distance(b) ||
        isOther(a) - isOther(b) ||
        b.start - a.start,
    );
}

/** The first place at each start, so that one time is not offered twice. */
export function distinctTimes(places: readonly Place[]): Place[] {
  const seen = new Set<number>();
  return places.filter(({ start }) => !seen.has(start) && seen.add(start));
}

/**
 * "Any" barber: the free one with the fewest appointments that day. `free` is
 * in team order, so a tie goes to whoever joined first.
 */
export function leastBusy(
  free: readonly string[],
  appointmentCounts: ReadonlyMap<string, number>,
): string | undefined {
  const count = (staffId: string) => appointmentCounts.get(staffId) ?? 0;
  return [...free].sort((a, b) => count(a) - count(b))[0];
}
