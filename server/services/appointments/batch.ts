import {
  checkAction,
  isAlreadyDone,
  type Batch,
  type ErrorCode,
  type Skipped,
} from '@barbershop/core';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { appointments } from '../../models';
import type { StaffPlace } from '../access';
import { NoChange, changeSalon } from '../salon-change';
import { checkReach } from './access';
import { checkVersion } from './act';
import { changeStatus } from './change-status';
import { anyOf, type AppointmentRow } from './queries';
import { actorOf } from './write';

type BatchAction = 'confirm' | 'complete' | 'no-show';

interface Outcome {
  done: string[];
  skipped: Skipped;
}

/** Takes one action on every booking that allows it. A repeat counts as done. */
export function actOnBatch(
  context: Context,
  place: StaffPlace,
  action: BatchAction,
  { ids, versions }: Batch,
): Promise<Outcome> {
  return changeSalon(context, place.salonId, async (change) => {
    const bookings = await change.tx
      .select()
      .from(appointments)
      .where(
        and(
          eq(appointments.salonId, place.salonId),
          anyOf(appointments.id, ids),
        ),
      );
    const isRepeat = (booking: AppointmentRow) =>
      isAlreadyDone(booking, { action });
    const check = (booking: AppointmentRow | undefined): ErrorCode | null => {
      if (!booking) return 'not_found';
      if (isRepeat(booking)) return checkReach(place, booking);
      return (
        checkReach(place, booking) ??
        checkVersion(booking, versions?.[booking.id]) ??
        checkAction(booking, action, place.role, change.now)
      );
    };

    const result: Outcome = { done: [], skipped: [] };
    for (const id of ids) {
      const code = check(bookings.find((booking) => booking.id === id));
      if (code) result.skipped.push({ id, code });
      else result.done.push(id);
    }
    const due = bookings.filter((one) => !check(one) && !isRepeat(one));
    if (due.length === 0) return new NoChange(result);
    await changeStatus(change, due, { ...actorOf(place), action });
    return result;
  });
}
