import fc from 'fast-check';
import { expect, test } from 'vitest';
import { composeBooking, reviseBooking } from './contents';

const MENU = [15, 20, 30, 45, 60].map((durationMin) => ({
  id: `${durationMin}`,
  name: `${durationMin} minutes`,
  durationMin,
  priceMinor: durationMin * 211,
}));

const choice = fc
  .tuple(fc.shuffledSubarray(MENU, { minLength: 1 }), fc.boolean())
  .map(([[main, ...extras], isPrepaid]) => ({ main, extras, isPrepaid }));

const booked = (contents, { main, isPrepaid }) => ({
  ...contents,
  serviceId: main.id,
  membershipId: isPrepaid ? 'pass' : null,
});
const composed = ({ main, extras, isPrepaid }) =>
  composeBooking(main, extras, isPrepaid);

test('an edited booking comes to the same as one that was booked so', () => {
  fc.assert(
    fc.property(choice, choice, (first, second) => {
      expect(reviseBooking(booked(composed(first), first), second)).toEqual(
        composed(second),
      );
    }),
    { seed: 31 },
  );
});

test('taking an extra away leaves at least the shortest length, and nothing below zero to pay', () => {
  const first = { main: MENU[0], extras: [MENU[4]], isPrepaid: false };
  const own = { ...composed(first), durationMin: 30, toPayMinor: 100 };
  expect(reviseBooking(booked(own, first), { extras: [] })).toMatchObject({
    durationMin: 15,
    toPayMinor: 0,
  });
});
