import {
  cancellationUsesVisit,
  checkAction,
  isAlreadyDone,
  isAnnotation,
  isOverdue,
  mayTake,
  toIso,
  type AppointmentChange,
  type ChangeOf,
} from '@barbershop/core';
import type { Context } from '../../context';
import { Refusal, invalidField } from '../../errors';
import type { AppointmentRow } from '../../models/queries/appointments';
import { isClient, type Actor, type Caller } from '../access';
import { NoChange, changeSalon, type SalonChange } from '../salon-change';
import { requireTerms } from '../writes/terms';
import { checkVersion } from '../writes/versions';
import { findBooking, refuseIf } from './access';
import { changeStatus } from './change-status';
import { planEdit } from './edit';
import { latestEvent } from './history';
import { actorAt } from './look-ups';
import { readAppointment } from './read';
import { planMove } from './reschedule';
import { markCalled } from './to-call';
import { undo } from './undo';
import { authorOf, isAuthor, updateBookings, type Patch } from './write';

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
    if (hasChanged) return view;
    // An Undo offered after this repeat would reverse someone else's change.
    const isOwn = isAuthor(actor, await latestEvent(change.tx, id));
    return new NoChange(isOwn ? view : { ...view, undoableUntil: null });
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
  if (request.action === 'cancel') checkCancellation(actor, request);
  if (await isRepeat(change, actor, booking, request)) return false;
  refuseIf(checkVersion(booking, request.version));
  if (request.action !== 'undo') {
    const action = isAnnotation(request) ? 'annotate' : request.action;
    refuseIf(checkAction(booking, action, actor.role, change.now));
  }
  await apply(change, actor, booking, request);
  return true;
}

function checkCancellation(actor: Actor, request: ChangeOf<'cancel'>) {
  if (isClient(actor)) {
    if (request.byClient !== undefined) throw new Refusal('forbidden');
  } else if (!request.byClient && !request.reason) {
    throw invalidField('reason', 'reason_length');
  }
}

export async function isRepeat(
  { tx }: SalonChange,
  actor: Actor,
  booking: AppointmentRow,
  request: AppointmentChange,
): Promise<boolean> {
  if (request.action === 'undo') {
    const latest = await latestEvent(tx, booking.id);
    const isSameUndo =
      request.version === undefined
        ? isAuthor(actor, latest)
        : request.version === latest.version - 1;
    return latest.action === 'undo' && isSameUndo;
  }
  if (!isAlreadyDone(booking, request)) return false;
  // Anyone else's reason would be dropped in silence.
  return (
    request.action !== 'cancel' ||
    isAuthor(actor, await latestEvent(tx, booking.id, 'cancel'))
  );
}

async function apply(
  change: SalonChange,
  actor: Actor,
  booking: AppointmentRow,
  request: AppointmentChange,
) {
  const { action } = request;
  if (action === 'called') return markCalled(change, booking.id);
  const author = authorOf(actor);
  const save = (patch: Patch, silent = false) =>
    updateBookings(change, [booking], { ...author, action, silent }, patch);
  switch (request.action) {
    case 'reschedule':
      return save(await planMove(change, actor, booking, request));
    case 'edit':
      return save(await planEdit(change, actor, booking, request));
    case 'arrive':
      return save({ arrivedAt: toIso(change.now) }, true);
    case 'not-arrived':
      return save({ arrivedAt: null }, true);
    case 'undo':
      return undo(change, actor, booking);
    case 'return-visit':
      return save({ visitState: 'returned' });
    case 'cancel':
      return cancel(change, actor, booking, request);
    case 'confirm':
    case 'complete':
    case 'no-show':
      return changeStatus(change, [booking], {
        ...author,
        action: request.action,
        silent: isOverdue(booking, change.now),
      });
  }
}

function cancel(
  change: SalonChange,
  actor: Actor,
  booking: AppointmentRow,
  { reason, byClient = isClient(actor), terms }: ChangeOf<'cancel'>,
) {
  const { salon, now } = change;
  const isLateClientCancel =
    byClient && cancellationUsesVisit(booking, salon.cancelCutoffHours, now);
  if (booking.membershipId)
    requireTerms(terms, { visitReturns: !isLateClientCancel });
  return changeStatus(change, [booking], {
    ...authorOf(actor),
    action: 'cancel',
    cancelledBy: byClient ? 'client' : 'salon',
    reason,
    isLateClientCancel,
  });
}
