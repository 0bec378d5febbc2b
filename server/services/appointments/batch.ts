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
import { anyOf, type AppointmentRow } from '../../models/queries/appointments';
import type { StaffActor } from '../access';
import { NoChange, changeSalon } from '../salon-change';
import { checkReach } from './access';
import { checkVersion } from './act';
import { changeStatus } from './change-status';
import { authorOf } from './write';

type BatchAction = 'confirm' | 'complete' | 'no-show';

interface Outcome {
  done: string[];
  skipped: Skipped;
}

/** Takes one action on every booking that allows it. A repeat counts as done. */
export function actOnBatch(
  context: Context,
  actor: StaffActor,
  action: BatchAction,
  { ids, versions }: Batch,
): Promise<Outcome> {
  return changeSalon(context, actor.salonId, async (change) => {
    const bookings = await change.tx
      .select()
      .from(appointments)
      .where(
        and(
          eq(appointments.salonId, actor.salonId),
          anyOf(appointments.id, ids),
        ),
      );
    const isRepeat = (booking: AppointmentRow) =>
      isAlreadyDone(booking, { action });
    const check = (booking: AppointmentRow | undefined): ErrorCode | null => {
      if (!booking) return 'not_found';
      if (isRepeat(booking)) return checkReach(actor, booking);
      return (
        checkReach(actor, booking) ??
        checkVersion(booking, versions?.[booking.id]) ??
        checkAction(booking, action, actor.role, change.now)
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
    await changeStatus(change, due, { ...authorOf(actor), action });
    return result;
  });
}
