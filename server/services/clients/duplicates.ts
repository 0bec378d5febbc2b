import {
  LIMITS,
  type Api,
  type Page,
  type PossibleDuplicate,
  type QueryOf,
} from '@barbershop/core';
import { and, desc, eq, isNull, lt, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { Context, Db } from '../../context';
import { found } from '../../errors';
import { clientProfiles, possibleDuplicates } from '../../models';
import {
  NOT_ERASED,
  namedInSalon,
  type ClientRow,
} from '../../models/queries/clients';
import { ofSalon } from '../../models/queries/of-salon';
import { decodeCursor, pageOf } from '../paging';
import { changeSalon, type SalonChange } from '../salon-change';

const { id, salonId, joinedId, otherId, position } = possibleDuplicates;
const joined = alias(clientProfiles, 'joined');
const other = alias(clientProfiles, 'other');

/** A salon may have many walk-ins with one first name. */
const MOST_FOR_A_CLIENT = 5;

const involving = (clientId: string) =>
  or(eq(joinedId, clientId), eq(otherId, clientId));

/** Pairs a record that a join has made with those that have no account and look like it. */
export async function markDuplicates({ tx }: SalonChange, client: ClientRow) {
  const { phone, email, userId, createdAt } = clientProfiles;
  const sharesContact = sql`(${phone} = ${client.phone} or ${email} = ${client.email})`;
  const alike = await tx
    .select({ otherId: clientProfiles.id, salonId: clientProfiles.salonId })
    .from(clientProfiles)
    .where(
      and(
        eq(clientProfiles.salonId, client.salonId),
        or(sharesContact, namedInSalon(client.salonId, client.nameKey)),
        isNull(userId),
        NOT_ERASED,
      ),
    )
    .orderBy(sql`${sharesContact} is not true`, desc(createdAt))
    .limit(MOST_FOR_A_CLIENT);
  await insertPairs(
    tx,
    alike.map((pair) => ({ ...pair, joinedId: client.id })),
  );
}

/** What may have been one person with `fromId` now may be with `keptId`. */
export async function passOnDuplicates(tx: Db, fromId: string, keptId: string) {
  const pairs = await tx
    .select({ salonId, joinedId, otherId })
    .from(possibleDuplicates)
    .where(involving(fromId));
  const merged = (clientId: string) =>
    clientId === fromId ? keptId : clientId;
  const passed = pairs.map((pair) => ({
    ...pair,
    joinedId: merged(pair.joinedId),
    otherId: merged(pair.otherId),
  }));
  await insertPairs(
    tx,
    passed.filter((pair) => pair.joinedId !== pair.otherId),
  );
}

async function insertPairs(
  tx: Db,
  pairs: (typeof possibleDuplicates.$inferInsert)[],
) {
  if (pairs.length > 0)
    await tx.insert(possibleDuplicates).values(pairs).onConflictDoNothing();
}

export async function listDuplicates(
  db: Db,
  ofSalonId: string,
  { clientId, cursor }: QueryOf<Api['listDuplicates']>,
): Promise<Page<PossibleDuplicate>> {
  const before = decodeCursor(cursor, z.tuple([z.int()]));
  const rows = await db
    .select({ id, position, joined, other })
    .from(possibleDuplicates)
    .innerJoin(joined, eq(joined.id, joinedId))
    .innerJoin(other, eq(other.id, otherId))
    .where(
      and(
        eq(salonId, ofSalonId),
        isNull(joined.erasedAt),
        isNull(other.erasedAt),
        or(isNull(joined.userId), isNull(other.userId)),
        clientId ? involving(clientId) : undefined,
        before && lt(position, before[0]),
      ),
    )
    .orderBy(desc(position))
    .limit(LIMITS.pageSize + 1);
  return pageOf(rows, LIMITS.pageSize, (row) => [row.position]);
}

export const dismissDuplicate = (
  context: Context,
  pair: { salonId: string; itemId: string },
) =>
  changeSalon(context, pair.salonId, async ({ tx }) => {
    found(
      await tx
        .delete(possibleDuplicates)
        .where(ofSalon(possibleDuplicates, pair.salonId, pair.itemId))
        .returning({ id }),
    );
  });
