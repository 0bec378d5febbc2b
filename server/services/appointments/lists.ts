import {
  LIMITS,
  toIso,
  type ListedAppointment,
  type OwnAppointment,
  type Page,
  type Queue,
} from '@barbershop/core';
import { and, desc, eq, not, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Context, Db } from '../../context';
import {
  appointments,
  clientProfiles,
  memberships,
  services,
  staffMembers,
} from '../../models';
import {
  BY_START,
  IS_OPEN,
  ITS_BARBER,
  ITS_CLIENT,
  ITS_MEMBERSHIP,
  ITS_SERVICE,
  anyOf,
  calendarColumns,
  endsAfter,
  startKeyOf,
} from '../../models/queries/appointments';
import { IN_QUEUE } from '../../models/queries/queues';
import { ownProfileIds, type Caller, type StaffActor } from '../access';
import { pageOf, pastTime } from '../paging';
import type { SalonChange } from '../salon-change';
import { visibleTo } from './access';
import { ownAppointments } from './read';

/** Soonest first, with what staff need to decide without opening each one. */
export function selectListed<More extends Record<string, SQL>>(
  db: Db,
  more: More,
) {
  const past = alias(appointments, 'past');
  const countOf = (status: 'completed' | 'no_show') =>
    sql<number>`(count(*) filter (where ${eq(past.status, status)}))::int`;
  const record = db
    .select({
      visits: countOf('completed').as('visits'),
      noShows: countOf('no_show').as('no_shows'),
    })
    .from(past)
    .where(eq(past.clientProfileId, appointments.clientProfileId))
    .as('record');
  return db
    .select({
      ...calendarColumns,
      staffName: staffMembers.name,
      clientPhone: clientProfiles.phone,
      clientHasAccount: sql<boolean>`${clientProfiles.userId} is not null`,
      clientVisits: record.visits,
      clientNoShows: record.noShows,
      membershipName: sql<
        string | null
      >`${memberships.planSnapshot} ->> 'name'`,
      membershipExpiresAt: memberships.expiresAt,
      ...more,
    })
    .from(appointments)
    .leftJoin(clientProfiles, ITS_CLIENT)
    .innerJoin(services, ITS_SERVICE)
    .innerJoin(staffMembers, ITS_BARBER)
    .leftJoin(memberships, ITS_MEMBERSHIP)
    .crossJoinLateral(record)
    .orderBy(...BY_START);
}

export const listForStaff = (
  db: Db,
  where: SQL | undefined,
  limit: number,
): Promise<ListedAppointment[]> =>
  selectListed(db, {}).where(where).limit(limit);

const staffList =
  (queue: Queue) =>
  async ({ db, clock }: Context, actor: StaffActor, cursor?: string) => {
    const where = and(
      visibleTo(actor),
      IN_QUEUE[queue](toIso(clock.now())),
      pastTime(BY_START, '>', cursor),
    );
    const limit = LIMITS.batch + 1;
    const rows = await listForStaff(db, where, limit);
    return pageOf(rows, LIMITS.batch, startKeyOf);
  };

export const listRequests = staffList('requests');
export const listUnsettled = staffList('unsettled');
export const listToCall = staffList('toCall');
export const listFlagged = staffList('stranded');

/** In the order of `ids`. */
export async function listByIds({ tx }: SalonChange, ids: readonly string[]) {
  const rows = await listForStaff(tx, anyOf(appointments.id, ids), ids.length);
  return rows.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}

export async function listMyAppointments(
  { db, clock }: Context,
  caller: Caller,
  query: { when?: 'upcoming' | 'past'; salonId?: string; cursor?: string },
): Promise<Page<OwnAppointment>> {
  const { when, salonId, cursor } = query;
  const profileIds = ownProfileIds(
    caller.actors.filter((actor) => !salonId || actor.salonId === salonId),
  );
  const upcoming = sql`(${IS_OPEN} and ${endsAfter(toIso(clock.now()))})`;
  const isForward = when === 'upcoming';
  const rows = await ownAppointments(db)
    .where(
      and(
        anyOf(appointments.clientProfileId, profileIds),
        when && (isForward ? upcoming : not(upcoming)),
        pastTime(BY_START, isForward ? '>' : '<', cursor),
      ),
    )
    .orderBy(...(isForward ? BY_START : BY_START.map(desc)))
    .limit(LIMITS.pageSize + 1);
  return pageOf(rows, LIMITS.pageSize, startKeyOf);
}
