import {
  ANY_TIME,
  MINUTE,
  covers,
  staffWindow,
  toIso,
  type ChangeOf,
} from '@barbershop/core';
import { Refusal } from '../../errors';
import type { AppointmentRow } from '../../models/queries/appointments';
import type { MembershipRow } from '../../models/queries/memberships';
import type { Actor } from '../access';
import type { SalonChange } from '../salon-change';
import { claimSlot } from './claim-slot';
import { findMembership, findService, type ServiceRow } from './look-ups';
import type { Patch } from './write';

export async function planEdit(
  change: SalonChange,
  actor: Actor,
  booking: AppointmentRow,
  request: ChangeOf<'edit'>,
): Promise<Patch> {
  const { serviceId = booking.serviceId, membershipId = booking.membershipId } =
    request;
  const service = await findService(change, serviceId);
  const membership = await findMembership(change, membershipId);
  const isNewService = serviceId !== booking.serviceId;
  const servicePatch =
    isNewService && (await planService(change, actor, booking, service));
  if (membership && !paysFor(membership, booking, serviceId, change.now)) {
    throw new Refusal('membership_not_valid');
  }
  if (isNewService && !service.active && !membership) {
    throw new Refusal('service_unavailable');
  }
  return {
    ...servicePatch,
    membershipId,
    visitState: membership ? 'reserved' : null,
  };
}

async function planService(
  change: SalonChange,
  actor: Actor,
  { id, staffId, startAt }: AppointmentRow,
  { id: serviceId, durationMin, priceMinor }: ServiceRow,
): Promise<Patch> {
  const start = Date.parse(startAt);
  await claimSlot(change, {
    actor,
    start,
    staffId,
    need: { appointmentId: id, serviceId, durationMin, window: ANY_TIME },
    alternativesIn: staffWindow(change.now),
  });
  const endAt = toIso(start + durationMin * MINUTE);
  return { serviceId, priceMinor, endAt, stranded: false };
}

function paysFor(
  membership: MembershipRow,
  booking: AppointmentRow,
  serviceId: string,
  now: number,
) {
  // The visit that it holds already is good, also as the last one or after expiry.
  if (membership.id === booking.membershipId) {
    return membership.planSnapshot.serviceIds.includes(serviceId);
  }
  return (
    membership.clientProfileId === booking.clientProfileId &&
    covers(membership, { serviceId, start: Date.parse(booking.startAt) }, now)
  );
}
