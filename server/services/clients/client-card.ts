import {
  LIMITS,
  ownColumn,
  type ClientCard,
  type NamedAppointment,
  type Page,
} from '@barbershop/core';
import { and, count, desc, eq, max, ne } from 'drizzle-orm';
import type { Context, Db } from '../../context';
import { appointments } from '../../models';
import {
  BY_START,
  namedAppointments,
  startKeyOf,
} from '../../models/queries/appointments';
import { attendanceOf } from '../../models/queries/attendance';
import { findClient } from '../../models/queries/clients';
import { correctionsOf } from '../../models/queries/corrections';
import {
  membershipsOf,
  ownedBy,
  toMembership,
} from '../../models/queries/memberships';
import type { StaffActor } from '../access';
import { pageOf, pastTime } from '../paging';

/** The usual service is the commonest among this many of the latest bookings. */
const RECENT_BOOKINGS = 5;

export async function getClientCard(
  { db, clock }: Context,
  actor: StaffActor,
  itemId: string,
): Promise<ClientCard> {
  const client = await findClient(db, { salonId: actor.salonId, itemId });
  const [record, usualServiceId, owned, history] = await Promise.all([
    attendanceOf(db, itemId),
    usualServiceOf(db, itemId),
    membershipsOf(db, itemId),
    appointmentsOf(db, actor, itemId),
  ]);
  return {
    ...client,
    ...record,
    usualServiceId,
    memberships: owned.map((row) => toMembership(row, clock.now())),
    corrections: await correctionsOf(db, ownedBy(itemId)),
    appointments: history.items,
    appointmentsNext: history.next,
  };
}

export async function listClientAppointments(
  db: Db,
  actor: StaffActor,
  itemId: string,
  cursor?: string,
): Promise<Page<NamedAppointment>> {
  await findClient(db, { salonId: actor.salonId, itemId });
  return appointmentsOf(db, actor, itemId, cursor);
}

async function appointmentsOf(
  db: Db,
  actor: StaffActor,
  clientProfileId: string,
  cursor?: string,
) {
  const column = ownColumn(actor);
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
