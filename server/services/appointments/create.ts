import {
  clientWindow,
  composeBooking,
  covers,
  staffBookingFields,
  staffWindow,
  toIso,
  walkInWindow,
  windowUntil,
  type Appointment,
  type BookingInput,
} from '@barbershop/core';
import type { Context } from '../../context';
import { Refusal, found } from '../../errors';
import type { MembershipRow } from '../../models/queries/memberships';
import { actorIn, isClient, type Actor, type Caller } from '../access';
import { changeSalon, type SalonChange } from '../salon-change';
import { claimSlot } from './claim-slot';
import { clientOf } from './client-of';
import { findServices, withOwnValues } from './contents';
import { insertBooking } from './insert';
import { findMembership, type ServiceRow } from './look-ups';
import { placedOn } from './placement';
import { limitRequests } from './request-limits';
import { authorOf, followUp } from './write';

export function createAppointment(
  context: Context,
  caller: Caller,
  input: BookingInput,
): Promise<Appointment> {
  const actor = actorIn(caller, input.salonId);
  return changeSalon(context, actor.salonId, async (change) => {
    const booking = await book(change, actor, input);
    if (isClient(actor))
      await limitRequests(context, change, caller.email, booking);
    return booking;
  });
}

export async function book(
  change: SalonChange,
  actor: Actor,
  input: BookingInput,
) {
  const { tx, salon, now } = change;
  const byClient = isClient(actor);
  const start = Date.parse(input.startAt);
  const client = await clientOf(change, asAllowed(actor, input));
  const clientProfileId = client?.id ?? null;
  const { main: service, extras } = await findServices(change, input);
  const membership = await findMembership(change, input.membershipId);
  const { durationMin, ...contents } = withOwnValues(
    composeBooking(service, extras, membership !== null),
    input,
  );

  const listed = byClient ? clientWindow(now) : staffWindow(now);
  const { serviceId, extraServiceIds, overtime, staffId } = input;
  const window = byClient ? listed : walkInWindow(now, salon.timeZone);
  const need = { serviceId, extraServiceIds, durationMin, overtime, window };
  const day = await claimSlot(change, {
    actor,
    need,
    start,
    staffId,
    alternativesIn: windowUntil(listed, membership?.expiresAt),
  });
  checkOnOffer(change, { clientProfileId, service, membership, start });

  const booking = found(
    await insertBooking(tx, {
      ...placedOn(day, need, start),
      ...contents,
      salonId: salon.id,
      clientProfileId,
      serviceId,
      note: input.note ?? null,
      status: byClient ? 'pending' : 'confirmed',
      membershipId: membership?.id ?? null,
      visitState: membership ? 'reserved' : null,
      source: byClient ? 'client' : 'staff',
      announcedAt: toIso(now),
      createdAt: toIso(now),
      updatedAt: toIso(now),
    }),
  );
  await followUp(change, [{ before: undefined, after: booking }], {
    ...authorOf(actor),
    action: 'create',
    // Spares the query that words a notice.
    silent: !client?.userId && !client?.email,
  });
  return booking;
}

/** A client books for themselves, and sets nothing that is for staff. */
function asAllowed(actor: Actor, input: BookingInput): BookingInput {
  if (!isClient(actor)) return input;
  const { clientProfileId = actor.clientProfileId } = input;
  const forStaff = [...staffBookingFields.keyof().options, 'noName'] as const;
  if (
    clientProfileId !== actor.clientProfileId ||
    forStaff.some((name) => input[name] !== undefined)
  ) {
    throw new Refusal('forbidden');
  }
  return { ...input, clientProfileId };
}

interface Order {
  clientProfileId: string | null;
  service: ServiceRow;
  membership: MembershipRow | null;
  start: number;
}

/** A sold membership is honoured even by a closed salon, and for a retired service. */
function checkOnOffer({ salon, now }: SalonChange, order: Order) {
  const { clientProfileId, service, membership, start } = order;
  if (!membership) {
    if (salon.closedAt) throw new Refusal('salon_closed');
    if (!service.active) throw new Refusal('service_unavailable');
  } else if (
    membership.clientProfileId !== clientProfileId ||
    !covers(membership, { serviceId: service.id, start }, now)
  ) {
    throw new Refusal('membership_not_valid');
  }
}
