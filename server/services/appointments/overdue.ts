import { HOUR, LIMITS, toIso } from '@barbershop/core';
import { and, lte } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array';
import type { Context } from '../../context';
import { appointments } from '../../models';
import { anyOf, hasStatus } from '../../models/queries/appointments';
import { BOOKINGS_PER_STEP, changeInSteps } from '../change-in-steps';
import { cancelBookings } from './cancel-bookings';

/** A request that nobody answered must not keep its visit reserved for ever. */
export async function cancelOverdueRequests(context: Context): Promise<void> {
  const limit = context.clock.now() - LIMITS.overdueRequestHours * HOUR;
  const hasLapsed = and(
    hasStatus('pending'),
    lte(appointments.startAt, toIso(limit)),
  );
  const lapsed = await context.db
    .select({ id: appointments.id, salonId: appointments.salonId })
    .from(appointments)
    .where(hasLapsed);
  const bySalon = groupBy(lapsed, ({ salonId }) => salonId);
  for (const [salonId, records] of Object.entries(bySalon)) {
    await changeInSteps(
      context,
      { salonId, records, perStep: BOOKINGS_PER_STEP },
      (change, ids) =>
        cancelBookings(change, and(hasLapsed, anyOf(appointments.id, ids)), {
          cancelledBy: 'salon',
          actorStaffId: null,
          notify: false,
        }),
    );
  }
}
