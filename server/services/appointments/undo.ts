import {
  busyTimeOf,
  canReserveAgain,
  isPlaceLost,
  isStranded,
  needOfBooking,
  staffWindow,
  undoDeadline,
  windowUntil,
} from '@barbershop/core';
import { Refusal } from '../../errors';
import type { AppointmentRow } from '../../models/queries/appointments';
import { unerasedClient } from '../../models/queries/clients';
import { permitted, requireColumn, type Actor } from '../access';
import type { SalonChange } from '../salon-change';
import { findBooking } from './access';
import { slotTaken } from './claim-slot';
import { latestEvent, type EventRow } from './history';
import { findMembership } from './look-ups';
import { loadBarberDay } from './placement';
import { startToCallAbout } from './to-call';
import { authorOf, updateBookings, type Patch } from './write';

/** Undoes a booking's latest change. After a delay, that brings back all that it moved. */
export async function undo(
  change: SalonChange,
  actor: Actor,
  booking: AppointmentRow,
): Promise<void> {
  const event = await latestEvent(change.tx, booking.id);
  if (undoDeadline(event, change.now) === null)
    throw new Refusal('invalid_transition');
  const steps: [AppointmentRow, EventRow][] = [[booking, event]];
  for (const id of event.movedIds ?? []) {
    const move = await latestEvent(change.tx, id);
    if (move.salonRevision !== event.salonRevision)
      throw new Refusal('invalid_transition', { appointmentId: id });
    steps.push([await findBooking(change.tx, actor, id), move]);
  }
  for (const [changed, undone] of steps) {
    await updateBookings(
      change,
      [changed],
      { ...authorOf(actor), action: 'undo', silent: undone.action === 'delay' },
      await planUndo(change, actor, changed, undone),
    );
  }
}

/** Hours and the booking window are not checked: it only goes back to where it was. */
async function planUndo(
  change: SalonChange,
  actor: Actor,
  booking: AppointmentRow,
  { action, before, version, salonRevision }: EventRow,
): Promise<Patch> {
  // A new zone or currency changes a booking without adding to its history.
  if (
    !before ||
    version !== booking.version ||
    (await isErased(change, booking))
  )
    throw new Refusal('invalid_transition');
  const restored = { ...booking, ...before };
  const { staffId } = restored;
  const time = busyTimeOf(restored, 'appointment');
  requireColumn(permitted(actor, 'workCalendar'), staffId);
  const day = await loadBarberDay(change, staffId, time.start);

  const membership = await findMembership(change, restored.membershipId);
  if (isPlaceLost(day.busyTimes, time, salonRevision)) {
    const need = needOfBooking(restored, staffWindow(change.now));
    const alternativesIn = windowUntil(need.window, membership?.expiresAt);
    const claim = { actor, need, start: time.start, staffId, alternativesIn };
    throw await slotTaken(change, claim);
  }
  if (membership && !canReserveAgain(membership, booking.visitState)) {
    throw new Refusal('membership_not_valid');
  }

  const extraServiceIds = restored.extras.map(({ serviceId }) => serviceId);
  const wasSalons = action === 'reschedule' || booking.cancelledBy === 'salon';
  // A client who has been called about the change must hear that it is off.
  const needsNewCall =
    wasSalons && !booking.previousStartAt && !restored.arrivedAt;
  return {
    ...before,
    visitState: membership ? 'reserved' : null,
    cancelledBy: null,
    cancelReason: null,
    stranded: isStranded(day, { ...restored, ...time, extraServiceIds }),
    ...(needsNewCall && {
      previousStartAt: startToCallAbout(change.now, restored.startAt),
    }),
  };
}

const isErased = async (
  { tx, salon }: SalonChange,
  { clientProfileId }: AppointmentRow,
) =>
  clientProfileId !== null &&
  (await unerasedClient(tx, salon.id, clientProfileId)).length === 0;
