import {
  coversMoveTo,
  dateAt,
  isPastCutoff,
  needOfBooking,
  reviseBooking,
  staffWindow,
  windowUntil,
  type ChangeOf,
} from '@barbershop/core';
import { Refusal } from '../../errors';
import type { AppointmentRow } from '../../models/queries/appointments';
import type { Actor } from '../access';
import type { SalonChange } from '../salon-change';
import { claimSlot } from './claim-slot';
import { findMembership } from './look-ups';
import { placedOn } from './placement';
import { startToCallAbout } from './to-call';
import type { Patch } from './write';

export async function planMove(
  change: SalonChange,
  actor: Actor,
  booking: AppointmentRow,
  request: Omit<ChangeOf<'reschedule'>, 'action'>,
): Promise<Patch> {
  const { staffId = booking.staffId, payInSalon, overtime } = request;
  const start = Date.parse(request.startAt);
  const membership = payInSalon
    ? null
    : await findMembership(change, booking.membershipId);
  const need = { ...needOfBooking(booking, staffWindow(change.now)), overtime };
  const day = await claimSlot(change, {
    actor,
    need,
    start,
    staffId,
    alternativesIn: windowUntil(need.window, membership?.expiresAt),
  });
  if (membership && !coversMoveTo(membership, start))
    throw new Refusal('membership_not_valid');
  return {
    ...movedTo(change, booking, placedOn(day, need, start)),
    ...(payInSalon && {
      membershipId: null,
      visitState: null,
      toPayMinor: reviseBooking(booking, { isPrepaid: false }).toPayMinor,
    }),
  };
}

/** A new place, with what follows for the client from the salon having chosen it. */
export function movedTo(
  { salon, now }: SalonChange,
  booking: AppointmentRow,
  placed: ReturnType<typeof placedOn>,
): Patch {
  const { startAt } = placed;
  const dateOf = (time: string) => dateAt(Date.parse(time), salon.timeZone);
  const isSameDay = dateOf(startAt) === dateOf(booking.startAt);
  const arrivedAt = isSameDay ? booking.arrivedAt : null;
  return {
    ...placed,
    arrivedAt,
    // A client who is waiting in the salon needs no call.
    previousStartAt: arrivedAt ? null : startToCallAbout(now, startAt),
    ...(startAt !== booking.startAt && {
      freeCancellation: isPastCutoff(startAt, salon.cancelCutoffHours, now),
    }),
  };
}
