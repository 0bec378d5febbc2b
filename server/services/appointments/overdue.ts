import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { HOUR, LIMITS, toIso } from '@barbershop/core';
import { and, lte } from 'drizzle-orm';
import { chunk, groupBy } from 'es-toolkit/array';
import type { Context } from '../../context';
import { appointments } from '../../models';
import { anyOf, hasStatus } from '../../models/queries/appointments';
import { changeSalon } from '../salon-change';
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
  for (const [salonId, requests] of Object.entries(bySalon)) {
    const ids = requests.map(({ id }) => id);
    for (const some of chunk(ids, LIMITS.pageSize)) {
      await changeSalon(context, salonId, (change) =>
        cancelBookings(change, and(hasLapsed, anyOf(appointments.id, some)), {
          cancelledBy: 'salon',
          actorStaffId: null,
          notify: false,
        }),
      );
      await yieldToRequests();
    }
  }
}
