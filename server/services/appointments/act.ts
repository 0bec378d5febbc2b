import {
  checkAction,
  isAlreadyDone,
  isPastCutoff,
  mayTake,
  type AppointmentChange,
} from '@barbershop/core';
import type { Context } from '../../context';
import { Refusal, invalidField } from '../../errors';
import type { Caller, Place } from '../access';
import { NoChange, changeSalon, type SalonChange } from '../salon-change';
import { findBooking, refuseIf } from './access';
import { changeStatus } from './change-status';
import { planEdit } from './edit';
import { placeAt } from './look-ups';
import type { AppointmentRow } from './queries';
import { readAppointment } from './read';
import { planMove } from './reschedule';
import { latestEvent, planUndo } from './undo';
import { actorOf, updateBookings, type Patch } from './write';

export async function changeAppointment(
  context: Context,
  caller: Caller,
  id: string,
  request: AppointmentChange,
) {
  const place = await placeAt(context.db, caller, id);
  return changeSalon(context, place.salonId, async (change) => {
    const hasChanged = await act(change, place, id, request);
    const view = await readAppointment(change.tx, place, id, change.now);
    return hasChanged ? view : new NoChange(view);
  });
}

/**
 * Takes one action on one booking; false when it had happened already. A repeat
 * is looked for before the version, so that a retry after a timeout succeeds.
 */
export async function act(
  change: SalonChange,
  place: Place,
  id: string,
  request: AppointmentChange,
): Promise<boolean> {
  const booking = await findBooking(change.tx, place, id);
  if (!mayTake(request.action, place.role)) throw new Refusal('forbidden');
  if (
    request.action === 'cancel' &&
    place.role !== 'client' &&
    !request.reason
  ) {
    throw invalidField('reason', 'reason_length');
  }
  if (await isRepeat(change, booking, request)) return false;
  refuseIf(checkVersion(booking, request.version));
  if (request.action !== 'undo') {
    refuseIf(checkAction(booking, request.action, place.role, change.now));
  }
  await apply(change, place, booking, request);
  return true;
}

export const checkVersion = (booking: AppointmentRow, seen?: number) =>
  seen === undefined || seen === booking.version ? null : 'stale';

async function isRepeat(
  change: SalonChange,
  booking: AppointmentRow,
  request: AppointmentChange,
) {
  if (request.action !== 'undo') return isAlreadyDone(booking, request);
  return (await latestEvent(change, booking))?.action === 'undo';
}

async function apply(
  change: SalonChange,
  place: Place,
  booking: AppointmentRow,
  request: AppointmentChange,
) {
  const actor = actorOf(place);
  const save = (patch: Patch) =>
    updateBookings(
      change,
      [booking],
      { ...actor, action: request.action },
      patch,
    );
  switch (request.action) {
    case 'reschedule':
      return save(await planMove(change, place, booking, request));
    case 'edit':
      return save(await planEdit(change, place, booking, request));
    case 'undo':
      return save(await planUndo(change, place, booking));
    case 'return-visit':
      return save({ visitState: 'returned' });
    case 'cancel':
      return changeStatus(change, [booking], {
        ...actor,
        action: request.action,
        reason: request.reason,
        isLateClientCancel:
          place.role === 'client' &&
          isPastCutoff(
            booking.startAt,
            change.salon.cancelCutoffHours,
            change.now,
          ),
      });
    default:
      return changeStatus(change, [booking], {
        ...actor,
        action: request.action,
      });
  }
}
