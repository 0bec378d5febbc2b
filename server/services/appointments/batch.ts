import {
  checkAction,
  checkBulkAction,
  type Batch,
  type Skipped,
  type StatusAction,
} from '@barbershop/core';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { appointments } from '../../models';
import { anyOf, type AppointmentRow } from '../../models/queries/appointments';
import type { StaffActor } from '../access';
import { NoChange, changeSalon } from '../salon-change';
import { checkVersion } from '../writes/versions';
import { checkReach } from './access';
import { isRepeat } from './act';
import { changeStatus } from './change-status';
import { authorOf } from './write';

interface Outcome {
  done: string[];
  skipped: Skipped;
}

/** Takes one action on every booking that allows it. A repeat counts as done. */
export function actOnBatch(
  context: Context,
  actor: StaffActor,
  action: StatusAction,
  { ids, versions, reason }: Batch & { reason?: string },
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
    const due: AppointmentRow[] = [];
    async function admit(booking: AppointmentRow | undefined) {
      if (!booking) return 'not_found';
      const outOfReach = checkReach(actor, booking);
      if (outOfReach || (await isRepeat(change, actor, booking, { action })))
        return outOfReach;
      const refusal =
        checkVersion(booking, versions?.[booking.id]) ??
        checkAction(booking, action, actor.role, change.now) ??
        checkBulkAction(
          { ...booking, needsAttention: booking.stranded },
          action,
          change.now,
        );
      if (!refusal) due.push(booking);
      return refusal;
    }

    const result: Outcome = { done: [], skipped: [] };
    for (const id of ids) {
      const code = await admit(bookings.find((booking) => booking.id === id));
      if (code) result.skipped.push({ id, code });
      else result.done.push(id);
    }
    if (due.length === 0) return new NoChange(result);
    await changeStatus(change, due, { ...authorOf(actor), action, reason });
    return result;
  });
}
