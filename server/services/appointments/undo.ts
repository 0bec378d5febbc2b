import {
  MINUTE,
  Schedule,
  canReserveAgain,
  dateAt,
  busyTimeOf,
  isPlaceLost,
  isStranded,
  staffWindow,
  toIso,
  undoDeadline,
  needOfBooking,
  windowUntil,
} from '@barbershop/core';
import { and, eq } from 'drizzle-orm';
import { Refusal } from '../../errors';
import { appointmentEvents } from '../../models';
import type { AppointmentRow } from '../../models/queries/appointments';
import { unerasedClient } from '../../models/queries/clients';
import { loadScheduleSource } from '../../models/queries/load-schedule';
import type { Actor } from '../access';
import type { SalonChange } from '../salon-change';
import { columnFor } from './access';
import { slotTaken } from './claim-slot';
import { findMembership } from './look-ups';
import type { Patch } from './write';

export async function latestEvent(
  { tx }: SalonChange,
  { id, version }: AppointmentRow,
) {
  const [event] = await tx
    .select()
    .from(appointmentEvents)
    .where(
      and(
        eq(appointmentEvents.appointmentId, id),
        eq(appointmentEvents.version, version),
      ),
    );
  return event;
}

/** Hours and the booking window are not checked: it only goes back to where it was. */
export async function planUndo(
  change: SalonChange,
  actor: Actor,
  booking: AppointmentRow,
): Promise<Patch> {
  const { tx, salon, now } = change;
  const event = await latestEvent(change, booking);
  if (
    !event?.before ||
    undoDeadline(event, now) === null ||
    (await unerasedClient(change.tx, actor.salonId, booking.clientProfileId))
      .length === 0
  ) {
    throw new Refusal('invalid_transition');
  }
  const { startAt, staffId, membershipId } = event.before;
  const need = needOfBooking(booking, staffWindow(now));
  const endAt = toIso(Date.parse(startAt) + need.durationMin * MINUTE);
  const busy = busyTimeOf(
    { ...booking, staffId, startAt, endAt },
    'appointment',
  );
  const source = await loadScheduleSource(tx, salon, {
    from: dateAt(busy.start, salon.timeZone),
    to: dateAt(busy.end, salon.timeZone),
    staffId: columnFor(actor, staffId),
  });

  const membership = await findMembership(change, membershipId);
  if (isPlaceLost(source.busyTimes, busy, event.salonRevision)) {
    const alternativesIn = windowUntil(need.window, membership?.expiresAt);
    const claim = { actor, need, start: busy.start, staffId, alternativesIn };
    throw await slotTaken(change, claim);
  }
  if (membership && !canReserveAgain(membership, booking.visitState)) {
    throw new Refusal('membership_not_valid');
  }
  const day = new Schedule(source).barberDayAt(staffId, busy.start);
  return {
    ...event.before,
    endAt,
    visitState: membership ? 'reserved' : null,
    cancelledBy: null,
    cancelReason: null,
    stranded: isStranded(day, busy),
  };
}
