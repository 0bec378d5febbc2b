import {
  LIMITS,
  type FoundSalon,
  type JoinedSalon,
  type Page,
} from '@barbershop/core';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import type { Context, Db } from '../../context';
import { found } from '../../errors';
import { salons } from '../../models';
import { placeIn, salonIdsOf, type Caller, type Place } from '../access';
import { pageOf } from '../paging';
import { holds, pastCursor, wordsOf } from '../search';
import { acceptInvitations } from '../team/invitations';
import { toJoinedSalon } from './salon-record';

export async function getSalon(db: Db, place: Place): Promise<JoinedSalon> {
  const rows = await db
    .select()
    .from(salons)
    .where(eq(salons.id, place.salonId));
  return toJoinedSalon(found(rows), place);
}

/** The app asks for this as it opens, which is when a signed-in barber joins a new team. */
export async function listOwnSalons(
  context: Context,
  caller: Caller,
): Promise<Page<JoinedSalon>> {
  const joined = (await acceptInvitations(context, caller))
    .filter(({ active }) => active)
    .map(({ id, salonId, role }) => ({ staffId: id, salonId, role }));
  const member = { ...caller, places: [...caller.places, ...joined] };
  const rows = await context.db
    .select()
    .from(salons)
    .where(inArray(salons.id, salonIdsOf(member)))
    .orderBy(salons.searchText, salons.id);
  return {
    items: rows.map((row) => toJoinedSalon(row, placeIn(member, row.id))),
  };
}

export async function searchSalons(
  db: Db,
  query: string,
  cursor?: string,
): Promise<Page<FoundSalon>> {
  const { id, name, city, searchText, closedAt } = salons;
  const rows = await db
    .select({ id, name, city, searchText })
    .from(salons)
    .where(
      and(
        isNull(closedAt),
        pastCursor(searchText, id, cursor),
        ...wordsOf(query).map((word) => holds(searchText, word)),
      ),
    )
    .orderBy(searchText, id)
    .limit(LIMITS.pageSize + 1);
  const page = pageOf(rows, LIMITS.pageSize, (row) => [row.searchText, row.id]);
  return {
    ...page,
    items: page.items.map(({ searchText, ...salon }) => salon),
  };
}
