import fc from 'fast-check';
import { expect, it } from 'vitest';
import { forAll } from '../test/wall-clock';
import { DAY, toIso } from '../time/dates';
import {
  coveringMemberships,
  covers,
  membershipExpiry,
  membershipStatusAt,
  moveVisit,
  unusedShare,
  visitsLeft,
} from './membership';

const now = Date.parse('2027-02-01T09:00:00Z');
const expiry = now + 30 * DAY;
const booking = { serviceId: 'cut', start: now + DAY };

const membership = (overrides = {}) => ({
  status: 'active',
  visitsTotal: 5,
  visitsUsed: 0,
  visitsReserved: 0,
  expiresAt: toIso(expiry),
  planSnapshot: { serviceIds: ['cut'], priceMinor: 25_001 },
  ...overrides,
});

it('covers a visit that starts just before the expiry', () => {
  expect(covers(membership(), { ...booking, start: expiry - 1 }, now)).toBe(
    true,
  );
});

it.each([
  ['another service', {}, { serviceId: 'shave' }],
  ['a start at the expiry', {}, { start: expiry }],
  [
    'a visit when the rest are reserved',
    { visitsUsed: 3, visitsReserved: 2 },
    {},
  ],
  [
    'anything before it is paid',
    { status: 'pending_payment', expiresAt: null },
    {},
  ],
  ['anything once refunded', { status: 'refunded' }, {}],
  [
    'an earlier visit once expired',
    { expiresAt: toIso(now) },
    { start: now - 1 },
  ],
])('does not cover %s', (_, balance, visit) => {
  expect(covers(membership(balance), { ...booking, ...visit }, now)).toBe(
    false,
  );
});

it('goes by the clock, whatever a job has stored', () => {
  expect(membershipStatusAt(membership(), expiry)).toBe('expired');
  expect(membershipStatusAt(membership({ status: 'expired' }), now)).toBe(
    'active',
  );
});

it('puts the covering membership that expires first ahead', () => {
  const [later, sooner, lapsed] = [20, 10, 0.5].map((days) =>
    membership({ expiresAt: toIso(now + days * DAY) }),
  );
  expect(coveringMemberships([later, lapsed, sooner], booking, now)).toEqual([
    sooner,
    later,
  ]);
});

it("keeps its counts equal to its bookings' states through any changes", () => {
  const state = fc.constantFrom(
    'reserved',
    'used',
    'used',
    'released',
    'returned',
    null,
  );
  const moves = fc.array(fc.tuple(fc.nat(2), state), {
    maxLength: 30,
    size: 'max',
  });
  forAll(moves, (changes) => {
    const states = [null, null, null];
    const count = (wanted) => states.filter((each) => each === wanted).length;
    let current = membership({ visitsTotal: 3 });
    for (const [index, next] of changes) {
      current = moveVisit(current, states[index], next, now);
      states[index] = next;
      expect(current.visitsReserved).toBe(count('reserved'));
      expect(visitsLeft(current)).toBe(3 - count('reserved') - count('used'));
      expect(current.status).toBe(count('used') === 3 ? 'exhausted' : 'active');
    }
  });
});

it('expires at the same wall time, across a clock change', () => {
  const start = Date.parse('2027-03-10T09:00:00Z');
  expect(toIso(membershipExpiry(start, 30, 'Europe/Warsaw'))).toBe(
    '2027-04-09T08:00:00.000Z',
  );
});

it('proposes the share of the price that was not used', () => {
  const share = (visitsUsed) =>
    unusedShare(membership({ visitsUsed, visitsReserved: 1 }), 0);
  expect(unusedShare(membership({ visitsReserved: 3 }), 2)).toBe(15_001);
  expect([0, 2, 4].map(share)).toEqual([25_001, 15_001, 5000]);
});
