import type { HoursRange } from '../api/records';
import { minuteOfClock } from '../time/dates';
import { intersectRanges, mergeRanges, type Range } from '../time/ranges';

/** A weekday's hours in minutes past midnight. Ranges that touch become one. */
export const minutesOn = (
  hours: readonly HoursRange[],
  weekday: number,
): Range[] =>
  mergeRanges(
    hours
      .filter((range) => range.weekday === weekday)
      .map(({ open, close }) => ({
        start: minuteOfClock(open),
        end: minuteOfClock(close),
      })),
  );

/** The minutes of a weekday in which the salon is open and the barber works. */
export const workingMinutesOn = (
  openingHours: readonly HoursRange[],
  workingHours: readonly HoursRange[],
  weekday: number,
) =>
  intersectRanges(
    minutesOn(openingHours, weekday),
    minutesOn(workingHours, weekday),
  );
