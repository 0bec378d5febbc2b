import { datesBetween } from '../time/dates';
import { dateAt } from '../time/zone';
import type { BarberDay, Schedule } from './schedule';
import {
  SLOT_STEP,
  ceilToStep,
  checkSlot,
  busyTimeInTheWay,
  type BookingWindow,
  type SlotNeed,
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

/** The starts at which one barber can meet the need, in time order. */
export function freeStarts(day: BarberDay, need: SlotNeed): number[] {
  const starts: number[] = [];
  for (const shift of day.working) {
    for (let start = ceilToStep(shift.start); start < shift.end;) {
      // Most of a busy day is taken, and no start before a busy time's end can be free.
      const busy = busyTimeInTheWay(day, need, start);
      if (!busy && !checkSlot(day, need, start)) starts.push(start);
      start = busy ? ceilToStep(busy.end) : start + SLOT_STEP;
    }
  }
  return starts;
}

export function freeSlots(
  days: readonly BarberDay[],
  need: SlotNeed,
): FreeSlot[] {
  const slots = new Map<number, FreeSlot>();
  for (const day of days) {
    for (const start of freeStarts(day, need)) {
      const slot = slots.get(start);
      if (slot) slot.staffIds.push(day.barber.id);
      else slots.set(start, { start, staffIds: [day.barber.id] });
    }
  }
  return [...slots.values()].sort((a, b) => a.start - b.start);
}

export const hasFreeSlot = (days: readonly BarberDay[], need: SlotNeed) =>
  days.some((day) => freeStarts(day, need).length > 0);

export const datesInWindow = (window: BookingWindow, zone: string) =>
  datesBetween(dateAt(window.earliest, zone), dateAt(window.latest, zone));

/**
 * The free places on `dates`, nearest to `wanted` first. At the same distance
 * the wanted barber wins, and then the later time, which a client who was
 * coming anyway can still make.
 */
export function nearestPlaces(
  schedule: Schedule,
  need: SlotNeed,
  wanted: { start: number; staffId?: string },
  dates: readonly string[],
): Place[] {
  const distance = (place: Place) => Math.abs(place.start - wanted.start);
  const isOther = (place: Place) => Number(place.staffId !== wanted.staffId);
  return dates
    .flatMap((date) => schedule.on(date))
    .flatMap((day) =>
      freeStarts(day, need).map((start) => ({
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
