/** Running late. The app previews this plan, and the server applies it. */
import { MINUTE } from '../time/dates';
import { rangeOf, type Range } from '../time/ranges';
import { staffStarts } from './free-time';
import { overtimeNeeded, type Overtime } from './overtime';
import type { BarberDay } from './schedule';
import {
  checkSlot,
  needInPlace,
  needOfBooking,
  staffWindow,
  type ExistingBooking,
  type SlotRefusal,
} from './slot-check';
import type { Place } from './slot-search';

export interface DelayedMove extends Range {
  id: string;
  /** The start that it had. */
  from: number;
}

export interface DelayPlan {
  /** The late booking's new end. */
  end: number;
  /** In time order. */
  moves: DelayedMove[];
  /** When the last of them ends. */
  backOnTime: number;
  /** What staff must say yes to first. */
  overtime: Overtime | null;
  /** Why not even a yes would do: `outside_hours` is past midnight. */
  refusal: SlotRefusal | null;
}

/** `handedOverId` is a booking that goes to a colleague, and so is not pushed. */
export function planDelay(
  day: BarberDay,
  booking: ExistingBooking,
  minutes: number,
  handedOverId?: string,
): DelayPlan {
  const late = rangeOf(booking);
  const end = late.end + minutes * MINUTE;
  const later = day.busyTimes
    .filter(({ kind, start }) => kind === 'appointment' && start >= late.end)
    .sort((a, b) => a.start - b.start);

  const moves: DelayedMove[] = [];
  let backOnTime = end;
  for (const next of later) {
    if (next.id === handedOverId) continue;
    if (next.start >= backOnTime) break;
    const start = backOnTime;
    backOnTime += next.end - next.start;
    moves.push({ id: next.id, from: next.start, start, end: backOnTime });
  }

  // The chain has no gaps, so it is judged as one long booking.
  const chain = needInPlace(booking, (backOnTime - late.start) / MINUTE);
  const busyTimes = day.busyTimes.filter((busy) => !later.includes(busy));
  const cleared = { ...day, busyTimes };
  return {
    end,
    moves,
    backOnTime,
    overtime: overtimeNeeded(cleared, chain, late.start),
    refusal: checkSlot(cleared, { ...chain, overtime: true }, late.start),
  };
}

/**
 * The colleagues who can take a booking no later than its delayed start, nearest
 * to its own time first. Only a client who has arrived can be taken early.
 */
export function handOverOptions(
  days: readonly BarberDay[],
  booking: ExistingBooking & { staffId: string; arrivedAt: string | null },
  delayedStart: number,
  now: number,
): Place[] {
  const booked = Date.parse(booking.startAt);
  const need = needOfBooking(booking, staffWindow(now));
  const suits = (start: number) =>
    start <= delayedStart && (start >= booked || booking.arrivedAt !== null);
  const byDistance = (a: Place, b: Place) =>
    Math.abs(a.start - booked) - Math.abs(b.start - booked);
  return days
    .filter(({ barber }) => barber.id !== booking.staffId)
    .flatMap((day) =>
      staffStarts(day, need)
        .filter(suits)
        .map((start) => ({ start, staffId: day.barber.id }))
        .sort(byDistance)
        .slice(0, 1),
    )
    .sort(byDistance);
}
