/** A second opinion on time zones, from `Intl` alone. */
import fc from 'fast-check';

export const MINUTE = 60_000;
export const DAY = 1440 * MINUTE;

const ZONES = [
  'Europe/Warsaw',
  'Europe/London',
  'Australia/Lord_Howe', // changes by half an hour
  'America/Santiago', // changes at midnight
  'America/Havana', // repeats the hour after midnight
  'America/St_Johns',
  'America/Nuuk', // changes at 23:00 the evening before
  'Africa/Casablanca', // changes for Ramadan
  'Asia/Kathmandu',
  'Pacific/Chatham',
  'Pacific/Apia',
  'Pacific/Honolulu',
  'UTC',
];

const formats = new Map(
  ZONES.map((timeZone) => [
    timeZone,
    new Intl.DateTimeFormat('sv-SE', {
      timeZone,
      dateStyle: 'short',
      timeStyle: 'short',
    }),
  ]),
);

/** Such as `2027-02-09 10:00`. */
export const wallClock = (instant, zone) => formats.get(zone).format(instant);

const offset = (instant, zone) =>
  Date.parse(`${wallClock(instant, zone)}Z`) - instant;

const DAYS_OF_2027 = Array.from(
  { length: 365 },
  (_, day) => Date.UTC(2027, 0, 1) + day * DAY,
);

/** The starts of the UTC days of 2027 in which the zone's clocks change. */
const changeDays = (zone) =>
  DAYS_OF_2027.filter((day) => offset(day, zone) !== offset(day + DAY, zone));

/** A zone and a whole minute, most often within a day of a clock change. */
export const zonedInstant = fc
  .constantFrom(...ZONES.map((zone) => ({ zone, days: changeDays(zone) })))
  .chain(({ zone, days }) =>
    fc
      .tuple(
        fc.oneof(
          { weight: 1, arbitrary: fc.constantFrom(...DAYS_OF_2027) },
          { weight: 4, arbitrary: fc.constantFrom(...days, DAYS_OF_2027[0]) },
        ),
        fc.noBias(fc.integer({ min: -720, max: 2160 })),
      )
      .map(([day, minute]) => ({ zone, instant: day + minute * MINUTE })),
  );

/** Seeded, so that a failure can be repeated. */
export const forAll = (arbitrary, check, numRuns = 300) =>
  fc.assert(fc.property(arbitrary, check), { seed: 2027, numRuns });
