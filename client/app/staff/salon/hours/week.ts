import {
  LIMITS,
  MINUTES_PER_DAY,
  WEEKDAYS,
  clockOfMinute,
  clocksOf,
  formatDate,
  minuteOfClock,
  minutesOn,
  type ClockRange,
  type HoursRange,
  type Locale,
  type Range,
} from '@barbershop/core';

const USUAL_DAY = { open: '09:00', close: '18:00' };
const SHIFTS_PER_DAY = LIMITS.hoursRanges / WEEKDAYS.length;
const BREAK_MIN = 60;
const SHIFT_MIN = 4 * 60;

/** Monday to Saturday. */
export const USUAL_WEEK: HoursRange[] = WEEKDAYS.slice(0, 6).map((weekday) => ({
  weekday,
  ...USUAL_DAY,
}));

// 1 January 2024 was a Monday.
export const weekdayName = (
  weekday: number,
  locale: Locale,
  pattern = 'EEEE',
) => {
  const name = formatDate(`2024-01-0${weekday}`, locale, pattern);
  return name.charAt(0).toUpperCase() + name.slice(1);
};

export const shiftsOn = (hours: HoursRange[], weekday: number) =>
  hours.filter((range) => range.weekday === weekday);

const moveTo = (weekday: number, shifts: ClockRange[]) =>
  shifts.map((shift) => ({ ...shift, weekday }));

export const withDay = (
  hours: HoursRange[],
  weekday: number,
  shifts: ClockRange[],
) =>
  WEEKDAYS.flatMap((day) =>
    day === weekday ? moveTo(day, shifts) : shiftsOn(hours, day),
  );

/** The shifts of the week's first open day, which a day that is switched on starts with. */
export const firstDayOf = (hours: HoursRange[]) =>
  hours[0] ? clocksOf(minutesOn(hours, hours[0].weekday)) : [USUAL_DAY];

export const copyToOpenDays = (hours: HoursRange[], shifts: ClockRange[]) =>
  WEEKDAYS.filter((weekday) => shiftsOn(hours, weekday).length > 0).flatMap(
    (weekday) => moveTo(weekday, shifts),
  );

/** A shift after the day's last one, if there is room for it. */
export function nextShift(shifts: ClockRange[]): ClockRange | undefined {
  const last = shifts[shifts.length - 1];
  if (!last || shifts.length >= SHIFTS_PER_DAY) return undefined;
  const start = minuteOfClock(last.close) + BREAK_MIN;
  if (start >= MINUTES_PER_DAY) return undefined;
  return {
    open: clockOfMinute(start),
    close: clockOfMinute(Math.min(start + SHIFT_MIN, MINUTES_PER_DAY)),
  };
}

/** "09:00–12:00, 13:00–18:00", or nothing for a day off. */
export const describeDay = (minutes: Range[]) =>
  clocksOf(minutes)
    .map(({ open, close }) => `${open}–${close}`)
    .join(', ');

/** "Mon–Fri 09:00–18:00", a line for each run of days with the same hours. */
export function describeWeek(hours: HoursRange[], locale: Locale): string {
  const runs: { first: number; last: number; times: string }[] = [];
  for (const weekday of WEEKDAYS) {
    const times = describeDay(minutesOn(hours, weekday));
    const run = runs[runs.length - 1];
    if (run?.times === times) run.last = weekday;
    else runs.push({ first: weekday, last: weekday, times });
  }
  return runs
    .filter(({ times }) => times)
    .map(({ first, last, times }) => {
      const days = [...new Set([first, last])].map((day) =>
        weekdayName(day, locale, 'EEE'),
      );
      return `${days.join('–')} ${times}`;
    })
    .join('\n');
}
