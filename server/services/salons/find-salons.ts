import {
  LIMITS,
  type PublicSalon,
  type JoinedSalon,
  type Page,
} from '@barbershop/core';
import { and, inArray, isNull } from 'drizzle-orm';
import type { Context, Db } from '../../context';
import { salons } from '../../models';
import { findSalon } from '../../models/queries/read-salon';
import { actorIn, salonIdsOf, type Caller, type Actor } from '../access';
import { callerOf } from '../auth/authenticate';
import { acceptInvitations } from '../auth/invitations';
import { pageOf } from '../paging';
import { containsText, pastCursor, wordsOf } from '../search';
import { toJoinedSalon } from './salon-record';

export async function getSalon(db: Db, actor: Actor): Promise<JoinedSalon> {
  return toJoinedSalon(await findSalon(db, actor.salonId), actor);
}

/** The app asks for this as it opens, which is when a signed-in barber joins a new team. */
export async function listOwnSalons(
  context: Context,
  caller: Caller,
): Promise<Page<JoinedSalon>> {
  const joined = await acceptInvitations(context, caller);
  const member =
    joined.length > 0 ? await callerOf(context.db, caller.sessionId) : caller;
  const rows = await context.db
    .select()
    .from(salons)
    .where(inArray(salons.id, salonIdsOf(member)))
    .orderBy(salons.searchText, salons.id);
  return {
    items: rows.map((row) => toJoinedSalon(row, actorIn(member, row.id))),
  };
}

export async function searchSalons(
  db: Db,
  query: string,
  cursor?: string,
): Promise<Page<PublicSalon>> {
  const { id, name, city, searchText, closedAt } = salons;
  const rows = await db
    .select({ id, name, city, searchText })
    .from(salons)
    .where(
      and(
        isNull(closedAt),
        pastCursor(searchText, id, cursor),
        ...wordsOf(query).map((word) => containsText(searchText, word)),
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
