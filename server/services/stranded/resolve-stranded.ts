import type { ListedAppointment, StrandedChange } from '@barbershop/core';
import type { Context } from '../../context';
import { Refusal } from '../../errors';
import type { StaffActor } from '../access';
import { act } from '../appointments/act';
import { listByIds } from '../appointments/lists';
import { NoChange, changeSalon, type SalonChange } from '../salon-change';

/** Applies every change or, when one is refused, none. */
export function resolveStranded(
  context: Context,
  actor: StaffActor,
  requests: StrandedChange[],
): Promise<ListedAppointment[]> {
  // Cancellations go first, so that a move can take the time that one frees.
  const isMove = ({ action }: StrandedChange) => Number(action !== 'cancel');
  const inOrder = requests.toSorted((a, b) => isMove(a) - isMove(b));
  const ids = requests.map(({ id }) => id);
  return changeSalon(context, actor.salonId, async (change) => {
    const changed: boolean[] = [];
    for (const request of inOrder) {
      changed.push(await actOrName(change, actor, request));
    }
    const bookings = await listByIds(change, ids);
    return changed.includes(true) ? bookings : new NoChange(bookings);
  });
}

async function actOrName(
  change: SalonChange,
  actor: StaffActor,
  request: StrandedChange,
) {
  try {
    return await act(change, actor, request.id, request);
  } catch (error) {
    if (error instanceof Refusal) error.details.appointmentId = request.id;
    throw error;
  }
}
