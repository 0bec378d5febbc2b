import {
  MINUTE,
  Schedule,
  canReserveAgain,
  dateAt,
  holdOf,
  isPlaceLost,
  isStranded,
  staffWindow,
  toIso,
  undoDeadline,
  visitOfBooking,
  windowUntil,
} from '@barbershop/core';
import { and, eq } from 'drizzle-orm';
import { Refusal } from '../../errors';
import { appointmentEvents } from '../../models';
import type { Place } from '../access';
import { loadScheduleSource } from '../calendar/load-schedule';
import type { SalonChange } from '../salon-change';
import { columnFor } from './access';
import { slotTaken } from './claim-slot';
import { findMembership, findStanding } from './look-ups';
import type { AppointmentRow } from './queries';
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
  place: Place,
  booking: AppointmentRow,
): Promise<Patch> {
  const { tx, salon, now } = change;
  const event = await latestEvent(change, booking);
  if (
    !event?.before ||
    undoDeadline(event, now) === null ||
    (await findStanding(change, booking.clientProfileId)).erasedAt
  ) {
    throw new Refusal('invalid_transition');
  }
  const { startAt, staffId, membershipId } = event.before;
  const visit = visitOfBooking(booking, staffWindow(now));
  const endAt = toIso(Date.parse(startAt) + visit.durationMin * MINUTE);
  const hold = holdOf({ ...booking, staffId, startAt, endAt }, 'appointment');
  const source = await loadScheduleSource(tx, salon, {
    from: dateAt(hold.start, salon.timeZone),
    to: dateAt(hold.end, salon.timeZone),
    staffId: columnFor(place, staffId),
  });

  const membership = await findMembership(change, membershipId);
  if (isPlaceLost(source.holds, hold, event.salonRevision)) {
    const alternativesIn = windowUntil(visit.window, membership?.expiresAt);
    const claim = { place, visit, start: hold.start, staffId, alternativesIn };
    throw await slotTaken(change, claim);
  }
  if (membership && !canReserveAgain(membership, booking.visitState)) {
    throw new Refusal('membership_not_valid');
  }
  const day = new Schedule(source).barberDayAt(staffId, hold.start);
  return {
    ...event.before,
    endAt,
    visitState: membership ? 'reserved' : null,
    cancelledBy: null,
    cancelReason: null,
    stranded: isStranded(day, hold),
  };
}
