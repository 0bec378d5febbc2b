/** Calendar arithmetic on `YYYY-MM-DD` dates. No time zone is involved. */

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const MINUTES_PER_DAY = 24 * 60;

/** An instant in milliseconds as the API writes it. */
export const toIso = (instant: number) => new Date(instant).toISOString();

export const dayNumberOf = (date: string) => Date.parse(date) / DAY;

export const dateOfDayNumber = (dayNumber: number) =>
  toIso(dayNumber * DAY).slice(0, 10);

export const shiftDate = (date: string, days: number) =>
  dateOfDayNumber(dayNumberOf(date) + days);

export const daysBetween = (from: string, to: string) =>
  dayNumberOf(to) - dayNumberOf(from);

/** Every date from `from` to `to`, both included. */
export const datesBetween = (from: string, to: string) =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, days) =>
    shiftDate(from, days),
  );

/** 1 is Monday and 7 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export const weekdayOf = (date: string) => new Date(date).getUTCDay() || 7;

export const mondayOf = (date: string) => shiftDate(date, 1 - weekdayOf(date));

export const sundayOf = (date: string) => shiftDate(date, 7 - weekdayOf(date));

export const weekOf = (date: string) =>
  datesBetween(mondayOf(date), sundayOf(date));

/** `"09:30"` is 570, and `"24:00"` is 1440. */
export const minuteOfClock = (clock: string) =>
  Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3, 5));

export const clockOfMinute = (minute: number) =>
  [Math.floor(minute / 60), minute % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
