import { expect, it, vi } from 'vitest';
import { clockAt, isTimeZone } from './zone';

it.each([
  ['Europe/Kyiv', '15:00'],
  ['Europe/Kiev', '15:00'],
  ['Asia/Kolkata', '17:30'],
  ['America/Ciudad_Juarez', '06:00'],
])('reads the clock of %s on a phone that lacks that name', (zone, clock) => {
  const { DateTimeFormat } = Intl;
  vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(
    function (locale, options) {
      if (options?.timeZone === zone)
        throw new RangeError('Invalid timezone name!');
      return new DateTimeFormat(locale, options);
    },
  );
  expect(isTimeZone(zone)).toBe(true);
  expect(clockAt(Date.parse('2027-07-01T12:00:00Z'), zone)).toBe(clock);
});
