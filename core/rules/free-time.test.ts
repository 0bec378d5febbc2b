import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  SEEDED,
  barberDay,
  fives,
  instantOf,
  minutesIn,
} from '../test/barber-day';
import { MINUTE } from '../time/dates';
import { freeStretches, staffStarts } from './free-time';
import { staffWindow } from './slot-check';

const needOf = (durationMin, overtime = false) => ({
  serviceId: 'cut',
  durationMin,
  overtime,
  window: staffWindow(instantOf(0)),
});

test('staff can start on a quarter hour or as something ends, wherever the booking fits', () => {
  fc.assert(
    fc.property(
      barberDay,
      fives(15, 90),
      fc.boolean(),
      (drawn, length, overtime) => {
        const { day, source, isBooked, isBlocked, isClosed } = drawn;
        const ends = [...source.appointments, ...source.blocks]
          .filter(({ status }) => status !== 'cancelled')
          .map(({ to }) => to);
        const isFree = (minute) =>
          minute < 1440 &&
          !isBooked(minute) &&
          (overtime || !(isBlocked(minute) || isClosed(minute)));
        const expected = minutesIn(0, 1440)
          .filter((start) => start % 15 === 0 || ends.includes(start))
          .filter((start) => minutesIn(start, start + length).every(isFree));
        expect(staffStarts(day, needOf(length, overtime))).toEqual(
          expected.map(instantOf),
        );
      },
    ),
    SEEDED,
  );
});

test('the stretches hold every start once, and are free for exactly as long as they say', () => {
  fc.assert(
    fc.property(
      barberDay,
      fives(15, 90),
      ({ day, isBooked, isBlocked, isClosed }, length) => {
        const stretches = freeStretches([day], needOf(length));
        expect(stretches.flatMap(({ starts }) => starts)).toEqual(
          staffStarts(day, needOf(length)),
        );
        for (const { start, freeUntil } of stretches) {
          const firstTaken = minutesIn(
            (start - instantOf(0)) / MINUTE,
            1441,
          ).find(
            (minute) =>
              isBooked(minute) || isBlocked(minute) || isClosed(minute),
          );
          expect(freeUntil).toBe(instantOf(firstTaken));
        }
      },
    ),
    SEEDED,
  );
});
