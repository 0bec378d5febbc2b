import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  SEEDED,
  barberDay,
  daysOf,
  fives,
  minutesIn,
  timed,
} from '../test/barber-day';
import { rangeOf } from '../time/ranges';
import { isStranded, obstaclesOf, overtimeOf } from './overtime';

const placed = (booking, acceptedOvertime = []) => ({
  extraServiceIds: [],
  ...booking,
  ...rangeOf(booking),
  acceptedOvertime,
});

test('overtime counts each minute outside the hours or over a block once', () => {
  fc.assert(
    fc.property(barberDay, ({ day, booked, isBlocked, isClosed }) => {
      for (const booking of booked) {
        const minutes = minutesIn(booking.from, booking.to);
        const { outsideMin = 0, blockedMin = 0 } =
          overtimeOf(day, rangeOf(booking)) ?? {};
        expect([outsideMin, blockedMin]).toEqual([
          minutes.filter(isClosed).length,
          minutes.filter((minute) => isBlocked(minute) && !isClosed(minute))
            .length,
        ]);
        expect(isStranded(day, placed(booking))).toBe(
          outsideMin + blockedMin > 0,
        );
      }
    }),
    SEEDED,
  );
});

test('accepted overtime is stranded by a new block over it, and by nothing else', () => {
  fc.assert(
    fc.property(
      barberDay,
      fives(0, 80),
      ({ day, source, booked: [booking] }, shift) => {
        const accepted = placed(booking, obstaclesOf(day, rangeOf(booking)));
        const block = timed(
          'new',
          booking.from - 20 + shift,
          booking.from - 10 + shift,
        );
        const [later] = daysOf({
          ...source,
          blocks: [...source.blocks, block],
        });
        expect(isStranded(later, accepted)).toBe(
          block.from < booking.to && booking.from < block.to,
        );
      },
    ),
    SEEDED,
  );
});

describe('a booking', () => {
  const booking = timed('one', 600, 630);
  const dayWith = (change) => daysOf({ appointments: [booking], ...change })[0];
  const day = dayWith({});

  test.each([
    ['a block', dayWith({ blocks: [timed('block', 629, 700)] })],
    ['shorter hours', dayWith({ close: 629 })],
    [
      'a deactivated barber',
      { ...day, barber: { ...day.barber, active: false } },
    ],
    [
      'the loss of its service',
      { ...day, barber: { ...day.barber, serviceIds: [] } },
    ],
  ])('is stranded by %s', (_, changed) => {
    expect(isStranded(changed, placed(booking))).toBe(true);
  });

  test('is not stranded by its own time or a block that only touches it', () => {
    expect(
      isStranded(
        dayWith({ blocks: [timed('block', 570, 600)] }),
        placed(booking),
      ),
    ).toBe(false);
  });
});
