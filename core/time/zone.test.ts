import fc from 'fast-check';
import { beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import {
  DAY,
  MINUTE,
  forAll,
  wallClock,
  zonedInstant,
} from '../test/wall-clock';
import { clockOfMinute, shiftDate, toIso } from './dates';

const at = Date.parse;

describe.each([
  'UTC',
  'Europe/Warsaw',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Honolulu',
])('on a device in %s', (deviceZone) => {
  let time;
  let format;

  beforeAll(async () => {
    // Offsets are cached in the module, and must be looked up in this zone.
    vi.resetModules();
    time = await import('./zone');
    format = await import('./format');
  });
  beforeEach(() => {
    vi.stubEnv('TZ', deviceZone);
  });

  it('really runs in that zone', () => {
    expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(deviceZone);
  });

  it('reads the same date and clock as Intl', () => {
    forAll(zonedInstant, ({ zone, instant }) => {
      expect(
        `${time.dateAt(instant, zone)} ${time.clockAt(instant, zone)}`,
      ).toBe(wallClock(instant, zone));
    });
  });

  it('finds the first instant at which the clock shows a wall time or later', () => {
    const quarterHour = fc.noBias(fc.integer({ min: -8, max: 20 }));
    forAll(
      fc.tuple(zonedInstant, quarterHour),
      ([{ zone, instant }, quarter]) => {
        const date = wallClock(instant, zone).slice(0, 10);
        const minute = (quarter * 15 + 1440) % 1440;
        const wanted = `${date} ${clockOfMinute(minute)}`;
        let first = at(`${wanted}Z`) - 15 * 60 * MINUTE;
        while (wallClock(first, zone) < wanted) first += 15 * MINUTE;
        expect(time.instantAt(date, minute, zone)).toBe(first);
      },
    );
  });

  it('gives each date exactly the instants that carry it', () => {
    forAll(zonedInstant, ({ zone, instant }) => {
      const date = time.dateAt(instant, zone);
      const { start, end } = time.rangeOfDates(date, date, zone);
      expect(
        [start - MINUTE, start, end - MINUTE, end].map((edge) =>
          wallClock(edge, zone).slice(0, 10),
        ),
      ).toEqual([shiftDate(date, -1), date, date, shiftDate(date, 1)]);
    });
  });

  it('keeps the wall time across calendar days, unless a change skips it', () => {
    forAll(
      fc.tuple(zonedInstant, fc.integer({ min: 7, max: 365 })),
      ([{ zone, instant: target }, days]) => {
        const start = target - days * DAY;
        const [date, clock] = wallClock(start, zone).split(' ');
        const wanted = `${shiftDate(date, days)} ${clock}`;
        const shifted = time.shiftWallDays(start, days, zone);
        expect(wallClock(shifted, zone) >= wanted).toBe(true);
        expect(wallClock(shifted - MINUTE, zone) < wanted).toBe(true);
      },
    );
  });

  it.each([
    ['Europe/Warsaw', '2027-03-28', 23],
    ['Europe/Warsaw', '2027-10-31', 25],
    ['Australia/Lord_Howe', '2027-10-03', 23.5],
    ['Pacific/Apia', '2011-12-30', 0],
  ])('knows that in %s, %s lasts %d hours', (zone, date, hours) => {
    const { start, end } = time.rangeOfDates(date, date, zone);
    expect((end - start) / (60 * MINUTE)).toBe(hours);
  });

  it('resolves a skipped time to the change, and a repeated one to its first', () => {
    const halfPastTwo = (date) =>
      toIso(time.instantAt(date, 150, 'Europe/Warsaw'));
    expect(halfPastTwo('2027-03-28')).toBe('2027-03-28T01:00:00.000Z');
    expect(halfPastTwo('2027-10-31')).toBe('2027-10-31T00:30:00.000Z');
  });

  it("words a moment on the salon's clock, also in the device's skipped hour", () => {
    const moment = at('2027-03-28T12:30:00Z');
    expect(format.formatMoment(moment, 'Pacific/Honolulu', 'en')).toBe(
      'Sun 28 Mar, 02:30',
    );
    expect(format.formatMoment(moment, 'Europe/Warsaw', 'pl')).toBe(
      'niedz. 28 mar, 14:30',
    );
  });

  it('accepts zone names and refuses bare offsets', () => {
    const names = ['UTC', 'Etc/GMT+5', 'America/Argentina/Buenos_Aires'];
    expect(names.filter(time.isTimeZone)).toEqual(names);
    expect(['', '+01:00', 'Warsaw', 'Z'].filter(time.isTimeZone)).toEqual([]);
  });
});
