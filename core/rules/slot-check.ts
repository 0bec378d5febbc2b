import { DAY, HOUR, MINUTE } from '../time/dates';
import { contains, type Range } from '../time/ranges';
import { dateAt, instantAt } from '../time/zone';
import { LIMITS } from './limits';
import type { Barber, BarberDay } from './schedule';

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
  /** Staff may also start the minute that a booking or a block ends. */
  flushStarts?: boolean;
}

const windowFrom = (earliest: number, now: number): BookingWindow => ({
  earliest,
  latest: now + LIMITS.bookingWindowDays * DAY,
});

export const clientWindow = (now: number) =>
  windowFrom(now + LIMITS.clientLeadHours * HOUR, now);

/** Staff have no lead time: they start at the quarter hour now running. */
export const staffWindow = (now: number): BookingWindow => ({
  ...windowFrom(floorToStep(now), now),
  flushStarts: true,
});

/** A walk-in can also be entered after the fact, for earlier today. */
export const walkInWindow = (now: number, zone: string): BookingWindow => ({
  ...staffWindow(now),
  earliest: instantAt(dateAt(now, zone), 0, zone),
});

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
  extraServiceIds?: readonly string[];
  durationMin: number;
  window: BookingWindow;
  /** Set for a booking that exists, so that it does not collide with itself. */
  appointmentId?: string;
  /** The present end of a booking that keeps its start. Only time past it is judged. */
  keptUntil?: number;
  /** Staff have said yes to time outside the hours or over a block. */
  overtime?: boolean;
}

/** In the order in which they are checked. */
export const SLOT_REFUSALS = [
  'off_step',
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
  if (!day) return 'staff_unavailable';
  if (!isOnStep(day, need, start)) return 'off_step';
  if (!performs(day.barber, need)) return 'staff_unavailable';
  if (start < need.window.earliest || start > need.window.latest) {
    return 'outside_window';
  }
  const time = timeToJudge(need, start);
  if (!time) return null;
  const fits = need.overtime ? contains(day.whole, time) : isWorking(day, time);
  if (!fits) return 'outside_hours';
  return busyTimeInTheWay(day, need, start) ? 'slot_taken' : null;
}

export const performs = (
  { active, serviceIds }: Pick<Barber, 'active' | 'serviceIds'>,
  wanted: Pick<SlotNeed, 'serviceId' | 'extraServiceIds'>,
) =>
  active &&
  serviceIds.includes(wanted.serviceId) &&
  (wanted.extraServiceIds ?? []).every((id) => serviceIds.includes(id));

const isOnStep = (day: BarberDay, need: SlotNeed, start: number) =>
  start % SLOT_STEP === 0 ||
  need.keptUntil !== undefined ||
  flushTimes(day, need).includes(start);

/** The minutes at which the barber's other bookings and blocks end. */
export function flushTimes(day: BarberDay, need: SlotNeed): number[] {
  if (!need.window.flushStarts) return [];
  return [...day.busyTimes, ...day.finished]
    .filter(({ id }) => id !== need.appointmentId)
    .map(({ end }) => end)
    .filter((end) => end % MINUTE === 0);
}

/** The time that the need would newly take, or null when it takes none. */
export function timeToJudge(need: SlotNeed, start: number): Range | null {
  const from = need.keptUntil ?? start;
  const end = start + need.durationMin * MINUTE;
  return end > from ? { start: from, end } : null;
}

export function busyTimeInTheWay(
  day: BarberDay,
  need: SlotNeed,
  start: number,
) {
  const from = need.keptUntil ?? start;
  const end = start + need.durationMin * MINUTE;
  for (const busy of day.busyTimes) {
    if (busy.end <= from || busy.start >= end) continue;
    const isAccepted = need.overtime && busy.kind === 'block';
    if (!isAccepted && busy.id !== need.appointmentId) return busy;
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

export interface ExistingBooking extends Pick<
  SlotNeed,
  'serviceId' | 'extraServiceIds'
> {
  id: string;
  startAt: string;
  endAt: string;
}

/** What an existing booking needs from the slot that it moves to. */
export function needOfBooking(
  booking: ExistingBooking,
  window: BookingWindow,
): SlotNeed {
  return {
    appointmentId: booking.id,
    serviceId: booking.serviceId,
    extraServiceIds: booking.extraServiceIds,
    durationMin:
      (Date.parse(booking.endAt) - Date.parse(booking.startAt)) / MINUTE,
    window,
  };
}

/** What a booking needs to take another length where it is. */
export const needInPlace = (
  booking: ExistingBooking,
  durationMin: number,
): SlotNeed => ({
  ...needOfBooking(booking, ANY_TIME),
  durationMin,
  keptUntil: Date.parse(booking.endAt),
});
