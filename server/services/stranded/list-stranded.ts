import {
  LIMITS,
  ownColumn,
  proposePlaces,
  staffWindow,
  toIso,
  type StrandedAppointment,
} from '@barbershop/core';
import { and } from 'drizzle-orm';
import type { Context, Db } from '../../context';
import { appointments } from '../../models';
import {
  IS_OPEN,
  NEEDS_ATTENTION,
  anyOf,
  endsAfter,
} from '../../models/queries/appointments';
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
    and(visibleTo(actor), NEEDS_ATTENTION),
    LIMITS.batch,
  );
  if (bookings.length === 0) return [];

  const salon = await readSalon(db, actor.salonId);
  const window = staffWindow(now);
  const schedule = await loadSchedule(db, salon, {
    ...datesOf(window, salon),
    staffId: ownColumn(actor),
  });
  const clientIds = bookings.flatMap((one) => one.clientProfileId ?? []);
  const engaged = await bookingsAhead(db, clientIds, now);
  const proposals = proposePlaces(schedule, bookings, window, engaged);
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

function bookingsAhead(db: Db, clientIds: string[], now: number) {
  const { id, clientProfileId, startAt, endAt } = appointments;
  return db
    .select({ id, clientProfileId, startAt, endAt })
    .from(appointments)
    .where(
      and(anyOf(clientProfileId, clientIds), IS_OPEN, endsAfter(toIso(now))),
    );
}
