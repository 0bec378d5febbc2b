import {
  covers,
  isAnnotation,
  needInPlace,
  reviseBooking,
  staffWindow,
  toIso,
  type ChangeOf,
} from '@barbershop/core';
import { Refusal } from '../../errors';
import type { AppointmentRow } from '../../models/queries/appointments';
import type { Actor } from '../access';
import type { SalonChange } from '../salon-change';
import { claimSlot } from './claim-slot';
import { clientOf } from './client-of';
import { findServices, withOwnValues } from './contents';
import { findMembership } from './look-ups';
import { loadBarberDay, placedOn } from './placement';
import type { Patch } from './write';

type Edit = ChangeOf<'edit'>;

export async function planEdit(
  change: SalonChange,
  actor: Actor,
  booking: AppointmentRow,
  request: Edit,
): Promise<Patch> {
  const clientProfileId = await planClient(change, booking, request);
  const annotation = {
    clientProfileId,
    note: request.note,
    ...(clientProfileId !== booking.clientProfileId && {
      announcedAt: toIso(change.now),
    }),
  };
  if (isAnnotation(request)) return annotation;
  const named = { ...booking, clientProfileId };
  return {
    ...annotation,
    ...(await planContents(change, actor, named, request)),
  };
}

/** Only a booking with no name can be given a client. */
async function planClient(
  change: SalonChange,
  { clientProfileId: present }: AppointmentRow,
  request: Edit,
) {
  const { clientProfileId = present, newClient } = request;
  if (clientProfileId === present && !newClient) return present;
  if (present) throw new Refusal('invalid_transition');
  return (await clientOf(change, request))?.id ?? null;
}

async function planContents(
  change: SalonChange,
  actor: Actor,
  booking: AppointmentRow,
  request: Edit,
): Promise<Patch> {
  const {
    serviceId = booking.serviceId,
    extraServiceIds = booking.extraServiceIds,
    membershipId = booking.membershipId,
    overtime,
    terms,
  } = request;
  const start = Date.parse(booking.startAt);
  const edited = { ...booking, serviceId, extraServiceIds };
  const booked = [booking.serviceId, ...booking.extraServiceIds];
  const services = await findServices(change, { ...edited, terms }, booked);
  const membership = await findMembership(change, membershipId);
  const { durationMin, ...contents } = withOwnValues(
    reviseBooking(booking, { ...services, isPrepaid: membership !== null }),
    request,
  );

  const need = { ...needInPlace(edited, durationMin), overtime };
  const asksMore =
    overtime ||
    durationMin > booking.durationMin ||
    [serviceId, ...extraServiceIds].some((id) => !booked.includes(id));
  const { staffId } = booking;
  const alternativesIn = staffWindow(change.now);
  const day = asksMore
    ? await claimSlot(change, { actor, need, start, staffId, alternativesIn })
    : await loadBarberDay(change, staffId, start);

  if (
    membership &&
    (membership.clientProfileId !== booking.clientProfileId ||
      !covers(membership, { ...edited, start }, change.now))
  ) {
    throw new Refusal('membership_not_valid');
  }
  if (!membership && !services.main.active && !booked.includes(serviceId))
    throw new Refusal('service_unavailable');
  return {
    ...contents,
    ...placedOn(day, need, start, booking.acceptedOvertime),
    serviceId,
    membershipId,
    visitState: membership ? 'reserved' : null,
  };
}
