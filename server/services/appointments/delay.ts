import {
  ANY_TIME,
  LIMITS,
  checkAction,
  needInPlace,
  needOfBooking,
  planDelay,
  reviseBooking,
  toIso,
  type DelayInput,
  type DelayPlan,
  type ListedAppointment,
} from '@barbershop/core';
import { isEqual } from 'es-toolkit/predicate';
import type { Context } from '../../context';
import { Refusal, invalidField } from '../../errors';
import { permitted, type Caller, type StaffActor } from '../access';
import { changeSalon, type SalonChange } from '../salon-change';
import { checkVersion } from '../writes/versions';
import { findBooking, refuseIf } from './access';
import { refusalOfSlot } from './claim-slot';
import { findServices } from './contents';
import { listByIds } from './lists';
import { actorAt } from './look-ups';
import { loadBarberDay, placedOn } from './placement';
import { movedTo, planMove } from './reschedule';
import { authorOf, updateBookings } from './write';

export async function delayAppointment(
  context: Context,
  caller: Caller,
  id: string,
  input: DelayInput,
): Promise<ListedAppointment[]> {
  const actor = permitted(
    await actorAt(context.db, caller, id),
    'workCalendar',
  );
  return changeSalon(context, actor.salonId, async (change) =>
    listByIds(change, await delay(change, actor, id, input)),
  );
}

/** Gives the ids of the bookings that it changed, the late one first. */
export async function delay(
  change: SalonChange,
  actor: StaffActor,
  id: string,
  input: DelayInput,
): Promise<string[]> {
  const { minutes, overtime, handOver } = input;
  const booking = await findBooking(change.tx, actor, id);
  refuseIf(checkVersion(booking, input.version));
  refuseIf(checkAction(booking, 'delay', actor.role, change.now));
  const durationMin = booking.durationMin + minutes;
  if (durationMin > LIMITS.longestBookingMin)
    throw invalidField('minutes', 'booking_too_long');

  const { extraServiceIds = booking.extraServiceIds, terms } = input;
  const late = { ...booking, extraServiceIds, terms };
  const services = await findServices(change, late, booking.extraServiceIds);
  const start = Date.parse(booking.startAt);
  const day = await loadBarberDay(change, booking.staffId, start);
  if (handOver) checkHandOver(handOver, late, planDelay(day, late, minutes));
  const plan = planDelay(day, late, minutes, handOver?.id);
  checkPlan(plan, input);

  const cause = { ...authorOf(actor), delayMin: minutes };
  const move = { ...cause, action: 'reschedule' } as const;
  if (handOver) {
    const next = await findBooking(change.tx, actor, handOver.id);
    const patch = await planMove(change, actor, next, handOver);
    await updateBookings(change, [next], move, patch);
  }
  // From the last to the first, so that none lands on one that has yet to move.
  for (const { id, start } of plan.moves.toReversed()) {
    const pushed = await findBooking(change.tx, actor, id);
    const need = { ...needOfBooking(pushed, ANY_TIME), overtime };
    const patch = movedTo(change, pushed, placedOn(day, need, start));
    await updateBookings(change, [pushed], move, patch);
  }

  const movedIds = movesOf(plan, handOver).map(({ id }) => id);
  const { extras, priceMinor, toPayMinor } = reviseBooking(booking, services);
  const need = { ...needInPlace(late, durationMin), overtime };
  const placed = placedOn(day, need, start, booking.acceptedOvertime);
  await updateBookings(
    change,
    [booking],
    { ...cause, action: 'delay', movedIds, silent: true },
    { ...placed, extras, priceMinor, toPayMinor },
  );
  return [id, ...movedIds];
}

type HandOver = NonNullable<DelayInput['handOver']>;

/** In the order in which an undo can put them back. */
const movesOf = ({ moves }: DelayPlan, handOver?: HandOver) => [
  ...moves.map(({ id, start }) => ({ id, startAt: toIso(start) })),
  ...(handOver ? [{ id: handOver.id, startAt: handOver.startAt }] : []),
];

/** Only a booking that would be pushed can be handed over, and only to a colleague. */
function checkHandOver(
  handOver: HandOver,
  late: { staffId: string },
  { moves }: DelayPlan,
) {
  if (handOver.staffId === late.staffId)
    throw invalidField('handOver.staffId', 'colleague_needed');
  if (!moves.some(({ id }) => id === handOver.id)) throw new Refusal('stale');
}

function checkPlan(plan: DelayPlan, input: DelayInput) {
  const moves = new Set(movesOf(plan, input.handOver));
  if (input.moves && !isEqual(new Set(input.moves), moves))
    throw new Refusal('stale');
  if (plan.refusal) throw refusalOfSlot(plan.refusal);
  if (plan.overtime && !input.overtime) {
    const { overtime } = plan;
    const code = overtime.outsideMin > 0 ? 'outside_hours' : 'slot_taken';
    throw refusalOfSlot(code, { overtime });
  }
}
