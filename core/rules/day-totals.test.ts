import { expect, test } from 'vitest';
import { dayTotals } from './day-totals';

test('the till holds what completed bookings had to pay, and every used visit is counted', () => {
  const bookings = [
    ['a', 'completed', null, 6000],
    ['a', 'completed', 'used', 4000],
    ['a', 'no_show', null, 6000],
    ['a', 'confirmed', 'reserved', 4000],
    ['b', 'no_show', 'used', 0],
    ['b', 'no_show', 'returned', 0],
    ['b', 'cancelled', 'used', 4000],
  ].map(([staffId, status, visitState, toPayMinor]) => ({
    staffId,
    status,
    visitState,
    toPayMinor,
  }));
  expect(dayTotals(bookings)).toEqual([
    {
      staffId: 'a',
      completed: 2,
      noShows: 1,
      prepaidVisits: 1,
      toPayMinor: 10000,
      open: 1,
    },
    {
      staffId: 'b',
      completed: 0,
      noShows: 2,
      prepaidVisits: 2,
      toPayMinor: 0,
      open: 0,
    },
  ]);
});
