import { describe, expect, it } from 'vitest';
import { toIso } from '../time/dates';
import { clientWindow, staffWindow, walkInWindow } from './slot-check';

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
