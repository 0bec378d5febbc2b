/** One barber's random day in UTC, and the same day minute by minute. */
import fc from 'fast-check';
import { scheduleOf } from '../rules/schedule';
import { MINUTE, clockOfMinute, toIso } from '../time/dates';

export const DATE = '2027-02-09';
export const instantOf = (minute) => Date.parse(DATE) + minute * MINUTE;
export const minutesIn = (from, to) =>
  Array.from({ length: to - from }, (_, index) => from + index);
export const fives = (min, max) =>
  fc
    .noBias(fc.integer({ min: min / 5, max: max / 5 }))
    .map((count) => count * 5);

/** A booking or a block of barber "a", with its minutes as `from` and `to`. */
export const timed = (id, from, to, fields = {}) => ({
  id,
  from,
  to,
  staffId: 'a',
  serviceId: 'cut',
  status: 'confirmed',
  arrivedAt: null,
  startAt: toIso(instantOf(from)),
  endAt: toIso(instantOf(to)),
  ...fields,
});

/** The days of barbers "a" and "b". Only "a" has the dated hours. */
export function daysOf({
  appointments,
  blocks = [],
  open = 540,
  close = 1080,
}) {
  const always = [{ weekday: 2, open: '00:00', close: '24:00' }];
  const ranges = [{ open: clockOfMinute(open), close: clockOfMinute(close) }];
  const staff = ['a', 'b'].map((id) => ({
    id,
    active: true,
    serviceIds: ['cut'],
    workingHours: always,
  }));
  return scheduleOf(
    { timeZone: 'UTC', openingHours: always },
    {
      staff,
      appointments,
      blocks,
      datedHours: [{ staffId: 'a', date: DATE, ranges }],
    },
  ).on(DATE);
}

const status = fc.constantFrom(
  'confirmed',
  'confirmed',
  'pending',
  'completed',
  'cancelled',
);

export const barberDay = fc
  .record({
    open: fives(480, 660),
    close: fives(780, 1440),
    first: fives(480, 900),
    row: fc.array(
      fc.tuple(fc.constantFrom(0, 0, 5, 15, 40), fives(15, 45), status),
      { minLength: 1, maxLength: 6 },
    ),
    breaks: fc.array(fc.tuple(fives(480, 1200), fives(5, 90)), {
      maxLength: 3,
    }),
  })
  .map(({ open, close, first, row, breaks }) => {
    let end = first;
    const appointments = row.map(([gap, length, drawn], index) => {
      end += gap + length;
      return timed(`booking ${index}`, end - length, end, {
        status: index === 0 ? 'confirmed' : drawn,
      });
    });
    const blocks = breaks.map(([from, length], index) =>
      timed(`block ${index}`, from, from + length),
    );
    const booked = appointments.filter(
      ({ status }) => status === 'confirmed' || status === 'pending',
    );
    const within = (records) => (minute) =>
      records.some(({ from, to }) => from <= minute && minute < to);
    return {
      source: { appointments, blocks, open, close },
      day: daysOf({ appointments, blocks, open, close })[0],
      booked,
      isBooked: within(booked),
      isBlocked: within(blocks),
      isClosed: (minute) => minute < open || minute >= close,
    };
  });

export const SEEDED = { seed: 11, numRuns: 150 };
