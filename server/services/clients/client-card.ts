import {
  LIMITS,
  type ClientCard,
  type NamedAppointment,
  type Page,
} from '@barbershop/core';
import { and, count, desc, eq, max, ne } from 'drizzle-orm';
import type { Context, Db } from '../../context';
import { appointments, memberships } from '../../models';
import { ownColumn, type StaffPlace } from '../access';
import {
  BY_START,
  namedAppointments,
  startKeyOf,
} from '../appointments/queries';
import { toMembership } from '../membership-record';
import { pageOf, pastTime } from '../paging';
import { findClient, toClientProfile } from './client-record';
import { visitRecordOf } from './visit-record';

/** The usual service is the commonest among this many of the latest bookings. */
const RECENT_BOOKINGS = 5;

export async function getClientCard(
  { db, clock }: Context,
  place: StaffPlace,
  itemId: string,
): Promise<ClientCard> {
  const client = await findClient(db, { salonId: place.salonId, itemId });
  const [record, usualServiceId, held, history] = await Promise.all([
    visitRecordOf(db, itemId),
    usualServiceOf(db, itemId),
    paidMembershipsOf(db, itemId),
    appointmentsOf(db, place, itemId),
  ]);
  return {
    ...toClientProfile(client),
    ...record,
    usualServiceId,
    memberships: held.map((row) => toMembership(row, clock.now())),
    appointments: history.items,
    appointmentsNext: history.next,
  };
}

export async function listClientAppointments(
  db: Db,
  place: StaffPlace,
  itemId: string,
  cursor?: string,
): Promise<Page<NamedAppointment>> {
  await findClient(db, { salonId: place.salonId, itemId });
  return appointmentsOf(db, place, itemId, cursor);
}

async function appointmentsOf(
  db: Db,
  place: StaffPlace,
  clientProfileId: string,
  cursor?: string,
) {
  const column = ownColumn(place);
  const rows = await namedAppointments(db)
    .where(
      and(
        eq(appointments.clientProfileId, clientProfileId),
        column ? eq(appointments.staffId, column) : undefined,
        pastTime(BY_START, '<', cursor),
      ),
    )
    .orderBy(...BY_START.map(desc))
    .limit(LIMITS.pageSize + 1);
  return pageOf(rows, LIMITS.pageSize, startKeyOf);
}

const paidMembershipsOf = (db: Db, clientProfileId: string) =>
  db
    .select()
    .from(memberships)
    .where(
      and(
        eq(memberships.clientProfileId, clientProfileId),
        ne(memberships.status, 'pending_payment'),
      ),
    )
    .orderBy(desc(memberships.position));

async function usualServiceOf(db: Db, clientProfileId: string) {
  const { serviceId, startAt, status } = appointments;
  const recent = db
    .select({ serviceId, startAt })
    .from(appointments)
    .where(
      and(
        eq(appointments.clientProfileId, clientProfileId),
        ne(status, 'cancelled'),
      ),
    )
    .orderBy(desc(startAt))
    .limit(RECENT_BOOKINGS)
    .as('recent');
  const [usual] = await db
    .select({ serviceId: recent.serviceId })
    .from(recent)
    .groupBy(recent.serviceId)
    .orderBy(desc(count()), desc(max(recent.startAt)))
    .limit(1);
  return usual?.serviceId ?? null;
}
