import fc from 'fast-check';
import { expect, it } from 'vitest';
import { forAll } from '../test/wall-clock';
import {
  clockOfMinute,
  dateOfDayNumber,
  datesBetween,
  daysBetween,
  minuteOfClock,
  mondayOf,
  shiftDate,
  weekdayOf,
} from './dates';

const anyDate = fc.integer({ min: 10_957, max: 47_000 }).map(dateOfDayNumber);

it('counts the days that it shifted by', () => {
  forAll(
    fc.tuple(anyDate, fc.integer({ min: -400, max: 400 })),
    ([date, days]) => {
      expect(daysBetween(date, shiftDate(date, days))).toBe(days);
    },
  );
});

it('lists both ends of a range, through a leap day', () => {
  expect(datesBetween('2028-02-28', '2028-03-01')).toEqual([
    '2028-02-28',
    '2028-02-29',
    '2028-03-01',
  ]);
  expect(datesBetween('2028-03-02', '2028-03-01')).toEqual([]);
});

it('numbers weekdays from Monday, where weeks start', () => {
  expect(['2027-02-01', '2027-02-07'].map(weekdayOf)).toEqual([1, 7]);
  forAll(anyDate, (date) => {
    expect(weekdayOf(mondayOf(date))).toBe(1);
    expect(daysBetween(mondayOf(date), date)).toBe(weekdayOf(date) - 1);
  });
});

it('reads back every clock time, up to 24:00', () => {
  expect([0, 570, 1440].map(clockOfMinute)).toEqual([
    '00:00',
    '09:30',
    '24:00',
  ]);
  forAll(fc.integer({ min: 0, max: 1440 }), (minute) => {
    expect(minuteOfClock(clockOfMinute(minute))).toBe(minute);
  });
});
