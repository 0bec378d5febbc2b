/** Memberships whose visits or last day the owner sets. */
import type { Membership } from '../api/records';
import { dateAt, rangeOfDates } from '../time/zone';

type Counts = Pick<Membership, 'visitsTotal' | 'visitsUsed' | 'visitsReserved'>;

export const expiryAfter = (lastDay: string, zone: string) =>
  rangeOfDates(lastDay, lastDay, zone).end;

/** One that expires at midnight is no good on the day that then begins. */
export const lastDayOf = (expiresAt: string, zone: string) =>
  dateAt(Date.parse(expiresAt) - 1, zone);

/**
 * The counts that leave `left` visits. The total grows only when it must: the
 * visits that bookings have used stay counted, since each can be given back.
 */
export function countsLeaving(
  { visitsTotal, visitsReserved }: Counts,
  left: number,
  usedByBookings = 0,
): Counts {
  const total = Math.max(visitsTotal, left + visitsReserved + usedByBookings);
  return {
    visitsTotal: total,
    visitsUsed: total - visitsReserved - left,
    visitsReserved,
  };
}
