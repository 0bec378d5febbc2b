import type { HoursRange, Salon, StaffMember } from '../api/records';
import { clockOfMinute, minuteOfClock, weekdayOf } from '../time/dates';
import { intersectRanges, mergeRanges, type Range } from '../time/ranges';

export type ClockRange = Pick<HoursRange, 'open' | 'close'>;

/** Hours that replace the weekday's on one date. */
export interface HoursOfDate {
  /** Null for the salon's own. */
  staffId: string | null;
  date: string;
  ranges: readonly ClockRange[];
}

type SalonHours = Pick<Salon, 'openingHours'>;
type BarberHours = Pick<StaffMember, 'id' | 'workingHours'>;

/** In minutes past midnight. Ranges that touch become one. */
export const minutesOf = (ranges: readonly ClockRange[]): Range[] =>
  mergeRanges(
    ranges.map(({ open, close }) => ({
      start: minuteOfClock(open),
      end: minuteOfClock(close),
    })),
  );

export const clocksOf = (minutes: readonly Range[]): ClockRange[] =>
  minutes.map(({ start, end }) => ({
    open: clockOfMinute(start),
    close: clockOfMinute(end),
  }));

export const minutesOn = (hours: readonly HoursRange[], weekday: number) =>
  minutesOf(hours.filter((range) => range.weekday === weekday));

/** A barber's own minutes on a date or, with no barber, the salon's. */
export function hoursOn(
  salon: SalonHours,
  barber: BarberHours | null,
  date: string,
  datedHours: readonly HoursOfDate[],
): Range[] {
  const dated = datedHours.find(
    (hours) => hours.date === date && hours.staffId === (barber?.id ?? null),
  );
  if (dated) return minutesOf(dated.ranges);
  return minutesOn(barber?.workingHours ?? salon.openingHours, weekdayOf(date));
}

/** The minutes of a date in which the salon is open and the barber works. */
export const workingMinutesOn = (
  salon: SalonHours,
  barber: BarberHours,
  date: string,
  datedHours: readonly HoursOfDate[],
) =>
  intersectRanges(
    hoursOn(salon, null, date, datedHours),
    hoursOn(salon, barber, date, datedHours),
  );
