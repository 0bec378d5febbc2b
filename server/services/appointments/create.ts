import {
  LIMITS,
  MINUTE,
  clientWindow,
  covers,
  staffWindow,
  toIso,
  walkInWindow,
  windowUntil,
  type Appointment,
  type BookingInput,
} from '@barbershop/core';
import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '../../context';
import { Refusal, found, invalidField } from '../../errors';
import { appointments } from '../../models';
import { hasStatus } from '../../models/queries/appointments';
import { unerasedClient } from '../../models/queries/clients';
import type { MembershipRow } from '../../models/queries/memberships';
import { actorIn, isClient, type Actor, type Caller } from '../access';
import { insertClient } from '../clients/create-client';
import { changeSalon, type SalonChange } from '../salon-change';
import { requireTerms } from '../writes/terms';
import { claimSlot } from './claim-slot';
import { insertBooking } from './insert';
import { findMembership, findService, type ServiceRow } from './look-ups';
import { authorOf, followUp } from './write';

export function createAppointment(
  context: Context,
  caller: Caller,
  input: BookingInput,
): Promise<Appointment> {
  const actor = actorIn(caller, input.salonId);
  return changeSalon(context, actor.salonId, (change) =>
    book(change, actor, input),
  );
}

export async function book(
  change: SalonChange,
  actor: Actor,
  input: BookingInput,
) {
  const { tx, salon, now } = change;
  const byClient = isClient(actor);
  const start = Date.parse(input.startAt);
  const { id: clientProfileId, userId } = await clientFor(change, actor, input);
  const service = await findService(change, input.serviceId);
  const membership = await findMembership(change, input.membershipId);
  const { priceMinor, durationMin } = service;
  requireTerms(input.terms, {
    priceMinor,
    durationMin,
    currency: salon.currency,
  });

  const listed = byClient ? clientWindow(now) : staffWindow(now);
  const staffId = await claimSlot(change, {
    actor,
    start,
    staffId: input.staffId,
    need: {
      serviceId: service.id,
      durationMin: service.durationMin,
      window: byClient ? listed : walkInWindow(now, salon.timeZone),
    },
    alternativesIn: windowUntil(listed, membership?.expiresAt),
  });
  checkTerms(change, { clientProfileId, service, membership, start });
  if (byClient && !membership) await checkPending(change, clientProfileId);

  const booking = found(
    await insertBooking(tx, {
      salonId: salon.id,
      clientProfileId,
      staffId,
      serviceId: service.id,
      startAt: input.startAt,
      endAt: toIso(start + service.durationMin * MINUTE),
      priceMinor: service.priceMinor,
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
    silent: !userId,
  });
  return booking;
}

/** A client added here is rolled back with the booking, should that be refused. */
async function clientFor(
  change: SalonChange,
  actor: Actor,
  { clientProfileId, newClient }: BookingInput,
) {
  const own = isClient(actor) ? actor.clientProfileId : undefined;
  const id = clientProfileId ?? own;
  if (own && (newClient || id !== own)) throw new Refusal('forbidden');
  if (newClient && !id) return insertClient(change, newClient, 'newClient.');
  if (newClient || !id) throw invalidField('clientProfileId', 'client_needed');
  return found(await unerasedClient(change.tx, actor.salonId, id));
}

interface Terms {
  clientProfileId: string;
  service: ServiceRow;
  membership: MembershipRow | null;
  start: number;
}

/** A sold membership is honoured even by a closed salon, and for a retired service. */
function checkTerms({ salon, now }: SalonChange, terms: Terms) {
  const { clientProfileId, service, membership, start } = terms;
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

async function checkPending({ tx }: SalonChange, clientProfileId: string) {
  const waiting = await tx.$count(
    appointments,
    and(
      eq(appointments.clientProfileId, clientProfileId),
      hasStatus('pending'),
      isNull(appointments.membershipId),
    ),
  );
  if (waiting >= LIMITS.uncoveredPendingPerClient) {
    throw new Refusal('too_many_pending');
  }
}
