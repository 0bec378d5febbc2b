import { LIMITS } from '@barbershop/core';
import { and, eq, type SQL } from 'drizzle-orm';
import { appointments } from '../../models';
import { IS_OPEN } from '../../models/queries/appointments';
import type { SalonChange } from '../salon-change';
import { changeStatus } from './change-status';

interface Cancellation {
  cancelledBy: 'client' | 'salon';
  actorStaffId: string | null;
  /** Tells the client, or the staff when it is the client who cancels. */
  notify: boolean;
  reason?: string;
}

/** Cancels the salon's open bookings that match, and releases their visits. */
export async function cancelBookings(
  change: SalonChange,
  where: SQL | undefined,
  { cancelledBy, actorStaffId, notify, reason }: Cancellation,
): Promise<void> {
  const bookings = await change.tx
    .select()
    .from(appointments)
    .where(and(eq(appointments.salonId, change.salon.id), IS_OPEN, where));
  const salonSide = actorStaffId ? 'staff' : 'system';
  // In batches, since a statement takes only so many parameters.
  while (bookings.length > 0) {
    await changeStatus(change, bookings.splice(0, LIMITS.batch), {
      action: 'cancel',
      by: cancelledBy === 'client' ? 'client' : salonSide,
      actorStaffId,
      cancelledBy,
      silent: !notify,
      reason,
    });
  }
}
