import {
  checkAction,
  isAlreadyDone,
  isPastCutoff,
  mayTake,
  type AppointmentChange,
} from '@barbershop/core';
import type { Context } from '../../context';
import { Refusal, invalidField } from '../../errors';
import type { AppointmentRow } from '../../models/queries/appointments';
import { isClient, type Actor, type Caller } from '../access';
import { NoChange, changeSalon, type SalonChange } from '../salon-change';
import { findBooking, refuseIf } from './access';
import { changeStatus } from './change-status';
import { planEdit } from './edit';
import { actorAt } from './look-ups';
import { readAppointment } from './read';
import { planMove } from './reschedule';
import { latestEvent, planUndo } from './undo';
import { authorOf, updateBookings, type Patch } from './write';

export async function changeAppointment(
  context: Context,
  caller: Caller,
  id: string,
  request: AppointmentChange,
) {
  const actor = await actorAt(context.db, caller, id);
  return changeSalon(context, actor.salonId, async (change) => {
    const hasChanged = await act(change, actor, id, request);
    const view = await readAppointment(change.tx, actor, id, change.now);
    return hasChanged ? view : new NoChange(view);
  });
}

/**
 * Takes one action on one booking; false when it had happened already. A repeat
 * is looked for before the version, so that a retry after a timeout succeeds.
 */
export async function act(
  change: SalonChange,
  actor: Actor,
  id: string,
  request: AppointmentChange,
): Promise<boolean> {
  const booking = await findBooking(change.tx, actor, id);
  if (!mayTake(request.action, actor.role)) throw new Refusal('forbidden');
  if (request.action === 'cancel' && !isClient(actor) && !request.reason) {
    throw invalidField('reason', 'reason_length');
  }
  if (await isRepeat(change, booking, request)) return false;
  refuseIf(checkVersion(booking, request.version));
  if (request.action !== 'undo') {
    refuseIf(checkAction(booking, request.action, actor.role, change.now));
  }
  await apply(change, actor, booking, request);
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
  actor: Actor,
  booking: AppointmentRow,
  request: AppointmentChange,
) {
  const author = authorOf(actor);
  const save = (patch: Patch) =>
    updateBookings(
      change,
      [booking],
      { ...author, action: request.action },
      patch,
    );
  switch (request.action) {
    case 'reschedule':
      return save(await planMove(change, actor, booking, request));
    case 'edit':
      return save(await planEdit(change, actor, booking, request));
    case 'undo':
      return save(await planUndo(change, actor, booking));
    case 'return-visit':
      return save({ visitState: 'returned' });
    case 'cancel':
      return changeStatus(change, [booking], {
        ...author,
        action: request.action,
        reason: request.reason,
        isLateClientCancel:
          isClient(actor) &&
          isPastCutoff(
            booking.startAt,
            change.salon.cancelCutoffHours,
            change.now,
          ),
      });
    default:
      return changeStatus(change, [booking], {
        ...author,
        action: request.action,
      });
  }
}
