import {
  LIMITS,
  ownColumn,
  proposePlaces,
  staffWindow,
  toIso,
  type StrandedAppointment,
} from '@barbershop/core';
import { and } from 'drizzle-orm';
import type { Context } from '../../context';
import { needsAttention } from '../../models/queries/appointments';
import { datesOf, loadSchedule } from '../../models/queries/load-schedule';
import { readSalon } from '../../models/queries/read-salon';
import type { StaffActor } from '../access';
import { visibleTo } from '../appointments/access';
import { listForStaff } from '../appointments/lists';

export async function listStranded(
  { db, clock }: Context,
  actor: StaffActor,
): Promise<StrandedAppointment[]> {
  const now = clock.now();
  const bookings = await listForStaff(
    db,
    and(visibleTo(actor), needsAttention(toIso(now))),
    { now, limit: LIMITS.batch },
  );
  if (bookings.length === 0) return [];

  const salon = await readSalon(db, actor.salonId);
  const window = staffWindow(now);
  const schedule = await loadSchedule(db, salon, {
    ...datesOf(window, salon),
    staffId: ownColumn(actor),
  });
  const proposals = proposePlaces(schedule, bookings, window);
  return bookings.map((booking) => {
    const proposal = proposals.get(booking.id);
    return {
      ...booking,
      proposal: proposal
        ? { startAt: toIso(proposal.start), staffId: proposal.staffId }
        : null,
    };
  });
}
