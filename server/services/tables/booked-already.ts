import { toIso } from '@barbershop/core';
import { and, eq, gte, inArray, isNotNull, isNull, or } from 'drizzle-orm';
import type { Db } from '../../context';
import { appointmentEvents, appointments, clientProfiles } from '../../models';
import { ITS_CLIENT, anyOf } from '../../models/queries/appointments';
import type { ImportRun } from './import-run';
import type { TableBooking } from './read-bookings';

interface Placed {
  startAt: string;
  staffId: string;
  serviceId: string;
}

const identityOf = (name: string | null | undefined, booking: Placed) =>
  [booking.startAt, booking.staffId, booking.serviceId, name].join();

/**
 * Tells of each row whether the salon has its booking. One that was moved or
 * cancelled since is `changed`: the same table must not bring it back.
 */
export async function findBookedAlready(
  { context, salon, clients }: ImportRun,
  db: Db,
  wanted: TableBooking[],
) {
  const { id, salonId, clientProfileId, startAt, staffId, serviceId, status } =
    appointments;
  const { nameKey } = clientProfiles;
  const starts = new Set(wanted.map(({ start }) => toIso(start)));
  const atTheseTimes = await db
    .select({ startAt, staffId, serviceId, status, nameKey })
    .from(appointments)
    .leftJoin(clientProfiles, ITS_CLIENT)
    .where(and(eq(salonId, salon.id), inArray(startAt, [...starts])));
  const clientIds = wanted.flatMap(({ client }) =>
    client ? clients.namesakesOf(client).map((known) => known.id) : [],
  );
  const unnamed = wanted.some(({ client }) => !client)
    ? and(eq(salonId, salon.id), isNull(clientProfileId))
    : undefined;
  const formerPlaces = await db
    .select({ before: appointmentEvents.before, nameKey })
    .from(appointments)
    .leftJoin(clientProfiles, ITS_CLIENT)
    .innerJoin(appointmentEvents, eq(appointmentEvents.appointmentId, id))
    .where(
      and(
        or(anyOf(clientProfileId, [...new Set(clientIds)]), unnamed),
        gte(startAt, toIso(context.clock.now())),
        isNotNull(appointmentEvents.before),
      ),
    );

  const states = new Map<string, 'there' | 'changed'>();
  for (const { before, nameKey } of formerPlaces)
    if (before) states.set(identityOf(nameKey, before), 'changed');
  for (const booking of atTheseTimes) {
    const identity = identityOf(booking.nameKey, booking);
    if (booking.status !== 'cancelled') states.set(identity, 'there');
    else if (!states.has(identity)) states.set(identity, 'changed');
  }
  return ({ client, start, staff, services }: TableBooking) =>
    states.get(
      identityOf(client?.nameKey, {
        startAt: toIso(start),
        staffId: staff.id,
        serviceId: services[0].id,
      }),
    );
}
