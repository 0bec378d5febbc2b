import {
  MINUTE,
  outlasts,
  staffWindow,
  toIso,
  needOfBooking,
  windowUntil,
  type ChangeOf,
} from '@barbershop/core';
import { Refusal } from '../../errors';
import type { AppointmentRow } from '../../models/queries/appointments';
import type { Actor } from '../access';
import type { SalonChange } from '../salon-change';
import { claimSlot } from './claim-slot';
import { findMembership } from './look-ups';
import type { Patch } from './write';

export async function planMove(
  change: SalonChange,
  actor: Actor,
  booking: AppointmentRow,
  { startAt, staffId = booking.staffId, payInSalon }: ChangeOf<'reschedule'>,
): Promise<Patch> {
  const start = Date.parse(startAt);
  const membership = payInSalon
    ? null
    : await findMembership(change, booking.membershipId);
  const need = needOfBooking(booking, staffWindow(change.now));
  await claimSlot(change, {
    actor,
    need,
    start,
    staffId,
    alternativesIn: windowUntil(need.window, membership?.expiresAt),
  });
  // A refund leaves past bookings open, and moving one ahead would revive its visit.
  if (
    membership &&
    (membership.status === 'refunded' || !outlasts(membership, start))
  ) {
    throw new Refusal('membership_not_valid');
  }
  return {
    staffId,
    startAt,
    endAt: toIso(start + need.durationMin * MINUTE),
    stranded: false,
    ...(payInSalon && { membershipId: null, visitState: null }),
  };
}
