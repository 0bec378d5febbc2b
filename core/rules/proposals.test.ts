import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR, MINUTE, toIso } from '../time/dates';
import { overlaps } from '../time/ranges';
import { proposePlaces } from './proposals';
import { Schedule } from './schedule';
import { SLOT_STEP, checkSlot, needOfBooking, windowUntil } from './slot-check';

// Five days around a change of the clocks.
const FIRST = Date.parse('2027-03-26T00:00:00Z');
const QUARTERS = 5 * 96;
const WINDOW = { earliest: FIRST, latest: FIRST + QUARTERS * SLOT_STEP };
const STAFF_IDS = ['a', 'b', 'c'];

const everyDay = (open, close) =>
  [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, open, close }));
const salon = {
  timeZone: 'Europe/Warsaw',
  openingHours: everyDay('00:00', '24:00'),
};

const barber = (id) =>
  fc.record({
    id: fc.constant(id),
    active: fc.constantFrom(true, true, true, false),
    serviceIds: fc.subarray(['cut', 'shave'], { minLength: 1 }),
    workingHours: fc.constantFrom(
      everyDay('09:00', '12:00'),
      everyDay('10:00', '11:00'),
      everyDay('00:00', '01:00'),
      everyDay('22:00', '24:00'),
    ),
  });

const morning = fc
  .tuple(fc.integer({ min: 1, max: 3 }), fc.integer({ min: 28, max: 44 }))
  .map(([day, quarter]) => FIRST + (day * 96 + quarter) * SLOT_STEP);

const booking = fc.record({
  staffId: fc.constantFrom(...STAFF_IDS),
  serviceId: fc.constantFrom('cut', 'shave'),
  start: morning,
  length: fc.constantFrom(20, 30, 60),
  membershipHours: fc.option(fc.integer({ min: 1, max: 48 }), { freq: 2 }),
});

const block = fc.record({
  staffId: fc.constantFrom(null, ...STAFF_IDS),
  start: morning,
  hours: fc.integer({ min: 1, max: 40 }),
});

const situations = fc
  .tuple(
    fc.tuple(...STAFF_IDS.map(barber)),
    fc.array(booking, { minLength: 1, maxLength: 12, size: 'max' }),
    fc.array(block, { maxLength: 3 }),
  )
  .map(([staff, drawn, blocks]) => {
    const bookings = drawn.map(
      ({ length, membershipHours, ...one }, index) => ({
        ...one,
        id: `booking ${index}`,
        kind: 'appointment',
        end: one.start + length * MINUTE,
        startAt: toIso(one.start),
        endAt: toIso(one.start + length * MINUTE),
        membershipExpiresAt:
          membershipHours && toIso(one.start + membershipHours * HOUR),
      }),
    );
    const busyTimes = blocks.map(({ hours, ...one }) => ({
      ...one,
      id: 'block',
      kind: 'block',
      end: one.start + hours * HOUR,
    }));
    return { staff, bookings, busyTimes: [...busyTimes, ...bookings] };
  });

/** Every place where the booking could go, found by trying them all. */
function everyPlace(staff, busyTimes, one) {
  const schedule = new Schedule({ salon, staff, busyTimes });
  const need = needOfBooking(one, windowUntil(WINDOW, one.membershipExpiresAt));
  return Array.from(
    { length: QUARTERS + 1 },
    (_, quarter) => FIRST + quarter * SLOT_STEP,
  )
    .filter((start) => start >= FIRST + HOUR)
    .flatMap((start) =>
      STAFF_IDS.filter(
        (staffId) =>
          !checkSlot(schedule.barberDayAt(staffId, start), need, start),
      ).map((staffId) => ({ start, staffId })),
    );
}

test('proposals are free, keep clear of each other, and are the best that was left', () => {
  fc.assert(
    fc.property(situations, ({ staff, bookings, busyTimes }) => {
      const proposals = proposePlaces(
        new Schedule({ salon, staff, busyTimes }),
        bookings,
        WINDOW,
        [],
      );
      const proposed = bookings.flatMap((one) => {
        const place = proposals.get(one.id);
        if (!place) return [];
        const end = place.start + one.end - one.start;
        return [
          { ...one, ...place, end, keepsTime: place.start === one.start },
        ];
      });

      for (const one of bookings) {
        const own = proposed.find(({ id }) => id === one.id);
        const others = proposed.filter((other) => other !== own);
        const left = everyPlace(staff, [...busyTimes, ...others], one);
        const distance = ({ start }) => Math.abs(start - one.start);
        if (!own) {
          expect(left).toEqual([]);
          continue;
        }
        expect(left).toContainEqual(proposals.get(one.id));
        expect(
          others.filter(
            (other) => other.staffId === own.staffId && overlaps(other, own),
          ),
        ).toEqual([]);
        expect(distance(own)).toBe(Math.min(...left.map(distance)));
        if (own.keepsTime) continue;
        // No displaced booking has taken the colleague who could have kept this time.
        const keepers = others.filter(({ keepsTime }) => keepsTime);
        expect(
          everyPlace(staff, [...busyTimes, ...keepers], one).map(distance),
        ).not.toContain(0);
      }
    }),
    { numRuns: 200 },
  );
});

test('a new time leaves the client an hour, and their own time needs none', () => {
  const [start, end] = [FIRST + 30 * MINUTE, FIRST + HOUR];
  const one = {
    id: 'one',
    staffId: 'a',
    serviceId: 'cut',
    startAt: toIso(start),
    endAt: toIso(end),
    membershipExpiresAt: null,
  };
  const colleague = {
    id: 'b',
    active: true,
    serviceIds: ['cut'],
    workingHours: salon.openingHours,
  };
  const propose = (busyTimes) =>
    proposePlaces(
      new Schedule({ salon, staff: [colleague], busyTimes }),
      [one],
      WINDOW,
      [],
    ).get('one').start;
  expect(propose([])).toBe(start);
  expect(
    propose([{ id: 'other', kind: 'appointment', staffId: 'b', start, end }]),
  ).toBe(FIRST + HOUR);
});
