import type { Appointment } from '../api/records';
import { isOpen } from './appointment';

export interface BarberTotals {
  staffId: string;
  completed: number;
  noShows: number;
  /** Also those that a no-show or a late cancellation used. */
  prepaidVisits: number;
  /** For the completed bookings: what the till should hold. */
  toPayMinor: number;
  /** Bookings that are not settled yet, and so in none of the counts above. */
  open: number;
}

type Counted = Pick<
  Appointment,
  'staffId' | 'status' | 'visitState' | 'toPayMinor'
>;

/** The count that closes a day, for each barber who has any of the bookings. */
export function dayTotals(bookings: readonly Counted[]): BarberTotals[] {
  const staffIds = new Set(bookings.map(({ staffId }) => staffId));
  return [...staffIds].map((staffId) => {
    const own = bookings.filter((booking) => booking.staffId === staffId);
    const completed = own.filter(({ status }) => status === 'completed');
    return {
      staffId,
      completed: completed.length,
      noShows: own.filter(({ status }) => status === 'no_show').length,
      prepaidVisits: own.filter((one) => one.visitState === 'used').length,
      toPayMinor: completed.reduce((sum, one) => sum + one.toPayMinor, 0),
      open: own.filter(isOpen).length,
    };
  });
}
