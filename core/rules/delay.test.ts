import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  SEEDED,
  barberDay,
  daysOf,
  fives,
  instantOf,
  minutesIn,
  timed,
} from '../test/barber-day';
import { handOverOptions, planDelay } from './delay';

test('a delay moves each later booking as little as it must, and names all its overtime', () => {
  fc.assert(
    fc.property(
      barberDay,
      fives(5, 120),
      fc.boolean(),
      (drawn, minutes, handsOver) => {
        const [late, ...later] = drawn.booked;
        const handedOver = handsOver ? later.shift() : undefined;
        const moves = [];
        let [busyUntil, backOnTime] = [late.to + minutes, late.to + minutes];
        for (const { id, from, to } of later) {
          const start = Math.max(from, busyUntil);
          busyUntil = start + to - from;
          if (start === from) continue;
          backOnTime = busyUntil;
          moves.push({
            id,
            from: instantOf(from),
            start: instantOf(start),
            end: instantOf(busyUntil),
          });
        }

        const plan = planDelay(drawn.day, late, minutes, handedOver?.id);
        expect(plan).toMatchObject({
          moves,
          end: instantOf(late.to + minutes),
          backOnTime: instantOf(backOnTime),
          refusal: backOnTime > 1440 ? 'outside_hours' : null,
        });
        if (plan.refusal) return;
        const { outsideMin = 0, blockedMin = 0 } = plan.overtime ?? {};
        expect(outsideMin + blockedMin).toBe(
          minutesIn(late.to, backOnTime).filter(
            (minute) => drawn.isClosed(minute) || drawn.isBlocked(minute),
          ).length,
        );
      },
    ),
    SEEDED,
  );
});

test.each([
  ['at their own time', [], null, [630]],
  ['as soon as the colleague is done', [[600, 640]], null, [640]],
  ['not later than they would be anyway', [[600, 650]], null, []],
  ['not early', [[650, 700]], null, []],
  ['early when they are waiting', [[650, 700]], 'arrived', [615]],
])('the next client can be handed over %s', (_, busy, arrivedAt, starts) => {
  const next = timed('next', 630, 660, { arrivedAt });
  const colleagues = busy.map(([from, to]) =>
    timed('other', from, to, { staffId: 'b' }),
  );
  const days = daysOf({ appointments: [next, ...colleagues] });
  expect(handOverOptions(days, next, instantOf(645), instantOf(620))).toEqual(
    starts.map((start) => ({ staffId: 'b', start: instantOf(start) })),
  );
});
