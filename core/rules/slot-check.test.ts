import { describe, expect, it } from 'vitest';
import { toIso } from '../time/dates';
import {
  clientWindow,
  isStranded,
  staffWindow,
  walkInWindow,
} from './slot-check';

describe('booking windows at 10:07 in Warsaw', () => {
  const now = Date.parse('2027-02-01T09:07:00Z');

  it.each([
    ['a client an hour ahead', clientWindow(now), '2027-02-01T10:07:00.000Z'],
    [
      'staff at the running quarter hour',
      staffWindow(now),
      '2027-02-01T09:00:00.000Z',
    ],
    [
      "a walk-in at the salon's midnight",
      walkInWindow(now, 'Europe/Warsaw'),
      '2027-01-31T23:00:00.000Z',
    ],
  ])('starts %s, and ends after 60 times 24 hours', (_, window, earliest) => {
    expect(toIso(window.earliest)).toBe(earliest);
    expect(toIso(window.latest)).toBe('2027-04-02T09:07:00.000Z');
  });
});

describe('a booking', () => {
  const booking = { start: 10, end: 20 };
  const day = {
    barber: { active: true },
    working: [{ start: 0, end: 20 }],
    busyTimes: [],
  };

  it.each([
    ['a block', { busyTimes: [{ kind: 'block', start: 19, end: 30 }] }],
    ['shorter hours', { working: [{ start: 0, end: 19 }] }],
    ['a deactivated barber', { barber: { active: false } }],
  ])('is stranded by %s', (_, change) => {
    expect(isStranded({ ...day, ...change }, booking)).toBe(true);
  });

  it('is not stranded by its own time or a block that only touches it', () => {
    const busyTimes = [
      { kind: 'appointment', ...booking },
      { kind: 'block', start: 0, end: 10 },
    ];
    expect(isStranded({ ...day, busyTimes }, booking)).toBe(false);
  });
});
