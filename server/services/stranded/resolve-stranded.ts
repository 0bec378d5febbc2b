import type { ListedAppointment, StrandedChange } from '@barbershop/core';
import type { Context } from '../../context';
import { Refusal } from '../../errors';
import { appointments } from '../../models';
import type { StaffPlace } from '../access';
import { act } from '../appointments/act';
import { listForStaff } from '../appointments/lists';
import { anyOf } from '../appointments/queries';
import { NoChange, changeSalon, type SalonChange } from '../salon-change';

/** Applies every change or, when one is refused, none. */
export function resolveStranded(
  context: Context,
  place: StaffPlace,
  requests: StrandedChange[],
): Promise<ListedAppointment[]> {
  // Cancellations go first, so that a move can take the time that one frees.
  const isMove = ({ action }: StrandedChange) => Number(action !== 'cancel');
  const inOrder = requests.toSorted((a, b) => isMove(a) - isMove(b));
  const ids = requests.map(({ id }) => id);
  return changeSalon(context, place.salonId, async (change) => {
    const changed: boolean[] = [];
    for (const request of inOrder) {
      changed.push(await actOrName(change, place, request));
    }
    const bookings = await listForStaff(
      change.tx,
      anyOf(appointments.id, ids),
      { now: change.now, limit: ids.length },
    );
    return changed.includes(true) ? bookings : new NoChange(bookings);
  });
}

async function actOrName(
  change: SalonChange,
  place: StaffPlace,
  request: StrandedChange,
) {
  try {
    return await act(change, place, request.id, request);
  } catch (error) {
    if (error instanceof Refusal) error.details.appointmentId = request.id;
    throw error;
  }
}
