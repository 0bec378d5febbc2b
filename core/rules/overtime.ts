/** Time outside the hours or over a block, and the bookings that this strands. */
import { MINUTE } from '../time/dates';
import {
  contains,
  intersectRanges,
  mergeRanges,
  subtractRanges,
  totalLength,
  type Range,
} from '../time/ranges';
import type { BarberDay } from './schedule';
import { checkSlot, performs, timeToJudge, type SlotNeed } from './slot-check';

export interface Obstacle extends Range {
  /** Null for time outside the hours. */
  blockId: string | null;
}

export interface Overtime {
  outsideMin: number;
  /** Inside the hours, so that the two add up. */
  blockedMin: number;
  blockIds: string[];
}

function obstaclesIn(day: BarberDay, range: Range): Obstacle[] {
  const outside = subtractRanges([range], day.working);
  const blocked = day.busyTimes
    .filter(({ kind }) => kind === 'block')
    .flatMap((block) =>
      intersectRanges([range], [block]).map((part) => ({
        ...part,
        blockId: block.id,
      })),
    );
  return [...outside.map((part) => ({ ...part, blockId: null })), ...blocked];
}

/** By how much a stretch of time is overtime, or null when none of it is. */
export function overtimeOf(day: BarberDay, range: Range): Overtime | null {
  const obstacles = obstaclesIn(day, range);
  if (obstacles.length === 0) return null;
  const outside = totalLength(obstacles.filter(({ blockId }) => !blockId));
  return {
    outsideMin: Math.ceil(outside / MINUTE),
    blockedMin: Math.ceil(
      (totalLength(mergeRanges(obstacles)) - outside) / MINUTE,
    ),
    blockIds: obstacles.flatMap(({ blockId }) => blockId ?? []),
  };
}

/** What to ask staff about: null unless their yes is all that the start lacks. */
export function overtimeNeeded(
  day: BarberDay | undefined,
  need: SlotNeed,
  start: number,
): Overtime | null {
  if (!day || checkSlot(day, { ...need, overtime: true }, start)) return null;
  const time = timeToJudge(need, start);
  return time && overtimeOf(day, time);
}

/** Counted from the booking's start, so that it outlives a change of the salon's zone. */
export const obstaclesOf = (day: BarberDay, booking: Range): Obstacle[] =>
  obstaclesIn(day, booking).map(({ blockId, start, end }) => ({
    blockId,
    start: start - booking.start,
    end: end - booking.start,
  }));

export interface PlacedBooking extends Range {
  serviceId: string;
  extraServiceIds: readonly string[];
  /** The obstacles that staff said yes to. */
  acceptedOvertime: readonly Obstacle[];
}

/** True when the barber cannot take a booking, or something unaccepted is in its way. */
export function isStranded(
  day: BarberDay | undefined,
  booking: PlacedBooking,
): boolean {
  if (!day || !performs(day.barber, booking)) return true;
  const isAccepted = (obstacle: Obstacle) =>
    booking.acceptedOvertime.some(
      (accepted) =>
        accepted.blockId === obstacle.blockId && contains(accepted, obstacle),
    );
  return !obstaclesOf(day, booking).every(isAccepted);
}
