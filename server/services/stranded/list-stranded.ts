import {
  LIMITS,
  proposePlaces,
  staffWindow,
  toIso,
  type StrandedAppointment,
} from '@barbershop/core';
import { and } from 'drizzle-orm';
import type { Context } from '../../context';
import { ownColumn, type StaffPlace } from '../access';
import { visibleTo } from '../appointments/access';
import { listForStaff } from '../appointments/lists';
import { needsAttention } from '../appointments/queries';
import { datesOf, loadSchedule } from '../calendar/load-schedule';
import { readSalon } from '../calendar/read-salon';

export async function listStranded(
  { db, clock }: Context,
  place: StaffPlace,
): Promise<StrandedAppointment[]> {
  const now = clock.now();
  const bookings = await listForStaff(
    db,
    and(visibleTo(place), needsAttention(toIso(now))),
    { now, limit: LIMITS.batch },
  );
  if (bookings.length === 0) return [];

  const salon = await readSalon(db, place.salonId);
  const window = staffWindow(now);
  const schedule = await loadSchedule(db, salon, {
    ...datesOf(window, salon),
    staffId: ownColumn(place),
  });
  const proposals = proposePlaces(schedule, bookings, window);
  return bookings.map((booking) => {
    const place = proposals.get(booking.id);
    return {
      ...booking,
      proposal: place
        ? { startAt: toIso(place.start), staffId: place.staffId }
        : null,
    };
  });
}
