/** Every conversion between instants and a salon's wall clock is in this file. */
import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import {
  DAY,
  MINUTE,
  MINUTES_PER_DAY,
  clockOfMinute,
  dateOfDayNumber,
  dayNumberOf,
  minuteOfClock,
} from './dates';
import type { Range } from './ranges';
import { knownZoneName } from './zone-names';

export { isTimeZone } from './zone-names';

/** A zone's offset over one UTC day, which holds at most one clock change. */
interface DayOffsets {
  before: number;
  changeAt: number;
  after: number;
}

const CACHED_DAYS_PER_ZONE = 2000;
const offsetsByZone = new Map<string, Map<number, DayOffsets>>();

// Only the offset token is read: the wall time that date-fns-tz formats is an
// hour off when it falls in the device's own skipped hour.
function lookUpOffset(instant: number, zone: string): number {
  const offset = formatInTimeZone(instant, zone, 'xxx');
  const sign = offset.startsWith('-') ? -1 : 1;
  return sign * minuteOfClock(offset.slice(1)) * MINUTE;
}

function lookUpDay(utcDay: number, zone: string): DayOffsets {
  let early = utcDay * DAY;
  let changeAt = early + DAY;
  const before = lookUpOffset(early, zone);
  const after = lookUpOffset(changeAt, zone);
  while (before !== after && changeAt - early > MINUTE) {
    const middle = early + Math.floor((changeAt - early) / 2 / MINUTE) * MINUTE;
    if (lookUpOffset(middle, zone) === before) early = middle;
    else changeAt = middle;
  }
  return { before, changeAt, after };
}

// A look-up costs tens of microseconds, and a slot list needs thousands.
function offsetsAround(instant: number, zone: string): DayOffsets {
  let days = offsetsByZone.get(zone);
  if (!days || days.size > CACHED_DAYS_PER_ZONE) {
    days = new Map();
    offsetsByZone.set(zone, days);
  }
  const utcDay = Math.floor(instant / DAY);
  let offsets = days.get(utcDay);
  if (!offsets) {
    offsets = lookUpDay(utcDay, knownZoneName(zone));
    days.set(utcDay, offsets);
  }
  return offsets;
}

function offsetAt(instant: number, zone: string): number {
  const { before, changeAt, after } = offsetsAround(instant, zone);
  return instant < changeAt ? before : after;
}

/** The wall clock's reading, in milliseconds as if the zone were UTC. */
const wallOf = (instant: number, zone: string) =>
  instant + offsetAt(instant, zone);

/** The first instant at which the clock reads `wall` or later. */
function instantOfWall(wall: number, zone: string): number {
  const byOldOffset = wall - offsetAt(wall - DAY, zone);
  if (wallOf(byOldOffset, zone) === wall) return byOldOffset;
  const byNewOffset = wall - offsetAt(wall + DAY, zone);
  if (wallOf(byNewOffset, zone) === wall) return byNewOffset;
  return Math.min(
    ...[byNewOffset, byOldOffset]
      .map((instant) => offsetsAround(instant, zone))
      .filter(({ before, after }) => before !== after)
      .map(({ changeAt }) => changeAt),
  );
}

export const dayNumberAt = (instant: number, zone: string) =>
  Math.floor(wallOf(instant, zone) / DAY);

export const dateAt = (instant: number, zone: string) =>
  dateOfDayNumber(dayNumberAt(instant, zone));

/** Minutes past midnight on the wall clock. */
export const minuteAt = (instant: number, zone: string) =>
  Math.floor((wallOf(instant, zone) % DAY) / MINUTE);

export const clockAt = (instant: number, zone: string) =>
  clockOfMinute(minuteAt(instant, zone));

/**
 * A wall time that happens twice gives its first instant, and one that is
 * skipped gives the instant of the clock change.
 */
export const instantOnDay = (dayNumber: number, minute: number, zone: string) =>
  instantOfWall(dayNumber * DAY + minute * MINUTE, zone);

export const instantAt = (date: string, minute: number, zone: string) =>
  instantOnDay(dayNumberOf(date), minute, zone);

/** From the first moment of `from` to the end of `to`. */
export const rangeOfDates = (
  from: string,
  to: string,
  zone: string,
): Range => ({
  start: instantAt(from, 0, zone),
  end: instantAt(to, MINUTES_PER_DAY, zone),
});

/** The same wall time, `days` calendar days later. */
export const shiftWallDays = (instant: number, days: number, zone: string) =>
  instantOfWall(wallOf(instant, zone) + days * DAY, zone);

/** The instant at which the clock of `zone` reads what that of `oldZone` does at `instant`. */
export const sameWallTimeIn = (
  zone: string,
  instant: number,
  oldZone: string,
) => instantOfWall(wallOf(instant, oldZone), zone);
