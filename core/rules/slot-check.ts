import { DAY, HOUR, MINUTE } from '../time/dates';
import { contains, overlaps, type Range } from '../time/ranges';
import { dateAt, instantAt } from '../time/zone';
import { LIMITS } from './limits';
import type { BarberDay } from './schedule';

export const SLOT_STEP = LIMITS.slotStepMin * MINUTE;

// Every zone's offset is a whole number of quarter hours, so the salon's
// quarter hours are also UTC's.
export const floorToStep = (instant: number) =>
  Math.floor(instant / SLOT_STEP) * SLOT_STEP;

export const ceilToStep = (instant: number) =>
  Math.ceil(instant / SLOT_STEP) * SLOT_STEP;

/** The starts that may be booked, both ends included. */
export interface BookingWindow {
  earliest: number;
  latest: number;
}

const windowFrom = (earliest: number, now: number): BookingWindow => ({
  earliest,
  latest: now + LIMITS.bookingWindowDays * DAY,
});

export const clientWindow = (now: number) =>
  windowFrom(now + LIMITS.clientLeadHours * HOUR, now);

/** Staff have no lead time: they start at the quarter hour now running. */
export const staffWindow = (now: number) => windowFrom(floorToStep(now), now);

/** A walk-in can also be entered after the fact, for earlier today. */
export const walkInWindow = (now: number, zone: string) =>
  windowFrom(instantAt(dateAt(now, zone), 0, zone), now);

/** For a booking that keeps its start, such as one changing its service. */
export const ANY_TIME: BookingWindow = {
  earliest: -Infinity,
  latest: Infinity,
};

/** A membership pays only for visits that start before it expires. */
export const windowUntil = (
  window: BookingWindow,
  expiresAt: string | null | undefined,
): BookingWindow =>
  expiresAt
    ? { ...window, latest: Math.min(window.latest, Date.parse(expiresAt) - 1) }
    : window;

/** What a booking needs from a slot. */
export interface SlotNeed {
  serviceId: string;
  durationMin: number;
  window: BookingWindow;
  /** Set for a booking that exists, so that it does not collide with itself. */
  appointmentId?: string;
}

/** In the order in which they are checked. */
export const SLOT_REFUSALS = [
  'staff_unavailable',
  'outside_window',
  'outside_hours',
  'slot_taken',
] as const;

export type SlotRefusal = (typeof SLOT_REFUSALS)[number];

/**
 * Why `need` cannot start at `start`, or null when it can. Slot lists, the
 * drag preview, booking and moving all decide here.
 */
export function checkSlot(
  day: BarberDay | undefined,
  need: SlotNeed,
  start: number,
): SlotRefusal | null {
  if (!day?.barber.active || !day.barber.serviceIds.includes(need.serviceId)) {
    return 'staff_unavailable';
  }
  if (start < need.window.earliest || start > need.window.latest) {
    return 'outside_window';
  }
  const range = { start, end: start + need.durationMin * MINUTE };
  if (!isWorking(day, range)) return 'outside_hours';
  return busyTimeInTheWay(day, need, start) ? 'slot_taken' : null;
}

export function busyTimeInTheWay(
  day: BarberDay,
  need: SlotNeed,
  start: number,
) {
  const end = start + need.durationMin * MINUTE;
  for (const busy of day.busyTimes) {
    if (busy.end > start && busy.start < end && busy.id !== need.appointmentId)
      return busy;
  }
  return undefined;
}

/**
 * The barbers among `days` who are free. With none, the refusal is that of the
 * one who came closest.
 */
export function checkAnyBarber(
  days: readonly BarberDay[],
  need: SlotNeed,
  start: number,
): { free: string[]; refusal: SlotRefusal | null } {
  const refusals = days.map((day) => checkSlot(day, need, start));
  const free = days
    .filter((_, index) => !refusals[index])
    .map(({ barber }) => barber.id);
  if (free.length > 0) return { free, refusal: null };
  const closest = SLOT_REFUSALS.filter((code) => refusals.includes(code)).pop();
  return { free, refusal: closest ?? 'staff_unavailable' };
}

function isWorking(day: BarberDay, range: Range): boolean {
  for (const shift of day.working) if (contains(shift, range)) return true;
  return false;
}

/** True when a block, new hours or a deactivated barber undercut a booking. */
export function isStranded(
  day: BarberDay | undefined,
  booking: Range,
): boolean {
  return (
    !day?.barber.active ||
    !isWorking(day, booking) ||
    day.busyTimes.some(
      (busy) => busy.kind === 'block' && overlaps(busy, booking),
    )
  );
}

/** What an existing booking needs from the slot that it moves to. */
export function needOfBooking(
  booking: { id: string; serviceId: string; startAt: string; endAt: string },
  window: BookingWindow,
): SlotNeed {
  return {
    appointmentId: booking.id,
    serviceId: booking.serviceId,
    durationMin:
      (Date.parse(booking.endAt) - Date.parse(booking.startAt)) / MINUTE,
    window,
  };
}
