import {
  checkAction,
  checkBulkAction,
  type Batch,
  type Skipped,
  type StatusAction,
} from '@barbershop/core';
import { and, eq } from 'drizzle-orm';
import { chunk } from 'es-toolkit/array';
import type { Context } from '../../context';
import { appointments } from '../../models';
import { anyOf, type AppointmentRow } from '../../models/queries/appointments';
import type { StaffActor } from '../access';
import { BOOKINGS_PER_STEP } from '../change-in-steps';
import { NoChange, changeSalon, type SalonChange } from '../salon-change';
import { checkVersion } from '../writes/versions';
import { checkReach } from './access';
import { isRepeat } from './act';
import { changeStatus } from './change-status';
import { authorOf } from './write';

interface Outcome {
  done: string[];
  skipped: Skipped;
}

type Request = Batch & { action: StatusAction; reason?: string };

/** Takes one action on every booking that allows it. A repeat counts as done. */
export async function actOnBatch(
  context: Context,
  actor: StaffActor,
  action: StatusAction,
  batch: Omit<Request, 'action'>,
): Promise<Outcome> {
  const steps = chunk(batch.ids, BOOKINGS_PER_STEP);
  const outcomes: Outcome[] = [];
  for (const ids of steps) {
    outcomes.push(
      await changeSalon(context, actor.salonId, async (change) => {
        const { outcome, hasChanged } = await actOnSome(change, actor, {
          ...batch,
          action,
          ids,
        });
        // Of several steps the first must commit, as it keeps the request's key.
        return hasChanged || steps.length > 1 ? outcome : new NoChange(outcome);
      }),
    );
  }
  return {
    done: outcomes.flatMap(({ done }) => done),
    skipped: outcomes.flatMap(({ skipped }) => skipped),
  };
}

async function actOnSome(
  change: SalonChange,
  actor: StaffActor,
  { action, ids, versions, reason }: Request,
) {
  const bookings = await change.tx
    .select()
    .from(appointments)
    .where(
      and(eq(appointments.salonId, actor.salonId), anyOf(appointments.id, ids)),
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

  const outcome: Outcome = { done: [], skipped: [] };
  for (const id of ids) {
    const code = await admit(bookings.find((booking) => booking.id === id));
    if (code) outcome.skipped.push({ id, code });
    else outcome.done.push(id);
  }
  const hasChanged = due.length > 0;
  if (hasChanged)
    await changeStatus(change, due, { ...authorOf(actor), action, reason });
  return { outcome, hasChanged };
}
