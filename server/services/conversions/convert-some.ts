import { eq } from 'drizzle-orm';
import { salons } from '../../models';
import type { Conversion } from '../../models/conversions';
import type { SalonChange } from '../salon-change';
import { repriceBookings } from './change-currency';
import { rezoneBlocks, rezoneBookings, rezoneExpiries } from './rezone-rows';

const REZONE = {
  bookingTimes: rezoneBookings,
  blockTimes: rezoneBlocks,
  expiries: rezoneExpiries,
};

async function leftAfterStep(
  change: SalonChange,
  [first, ...rest]: Conversion[],
): Promise<Conversion[]> {
  if (!first) return [];
  const after = await (first.of === 'bookingPrices'
    ? repriceBookings(change, first.factor, first.after)
    : REZONE[first.of](change, first, first.after));
  return after ? [{ ...first, after }, ...rest] : leftAfterStep(change, rest);
}

/** Takes one step of the salon's conversions, and tells whether more are needed. */
export async function convertSome(change: SalonChange): Promise<boolean> {
  const { tx, salon } = change;
  if (salon.conversions.length === 0) return false;
  const conversions = await leftAfterStep(change, salon.conversions);
  await tx.update(salons).set({ conversions }).where(eq(salons.id, salon.id));
  return conversions.length > 0;
}
