import { toIso } from '@barbershop/core';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { mapValues } from 'es-toolkit/object';
import { isUnreachable } from '../../adapters/database/failures';
import type { Context, Db } from '../../context';
import { Refusal } from '../../errors';
import { requestKeys } from '../../models';
import { prepared } from '../../models/queries/prepared';
import type { Conditions, RequestKey } from './conditions';

const insertKey = prepared((db) =>
  db
    .insert(requestKeys)
    .values(
      mapValues(getTableColumns(requestKeys), (_column, name) =>
        sql.placeholder(name),
      ),
    )
    .prepare('insert_request_key'),
);

/**
 * A transaction that takes on the request's conditions, if it is the first to commit.
 * A repeat of the request gets its result again, which must therefore be plain JSON.
 */
export async function transactOnce<Result>(
  { db, clock, conditions = {} }: Context,
  salonId: string | null,
  work: (tx: Db, seen: Conditions['seen']) => Promise<Result>,
): Promise<Result> {
  const { requestKey, seen } = conditions;
  const outcome = await db
    .transaction(async (tx) => {
      const result = await work(tx, seen);
      // Repeats are rare, so they are not looked for: one fails here at the latest.
      if (requestKey) {
        await insertKey(tx).execute({
          ...requestKey,
          salonId,
          result: JSON.stringify(result ?? null),
          createdAt: toIso(clock.now()),
        });
      }
      return result;
    })
    .catch((failure: unknown) => {
      if (!requestKey || isUnreachable(failure)) throw failure;
      return firstResult<Result>(db, requestKey, failure);
    });
  conditions.requestKey = conditions.seen = undefined;
  return outcome;
}

async function firstResult<Result>(
  db: Db,
  { key, fingerprint }: RequestKey,
  failure: unknown,
): Promise<Result> {
  const [first] = await db
    .select()
    .from(requestKeys)
    .where(eq(requestKeys.key, key));
  if (!first) throw failure;
  if (first.fingerprint !== fingerprint) throw new Refusal('key_reused');
  if (first.result === null) throw new Refusal('already_done');
  return JSON.parse(first.result);
}
