import { eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { salons } from '../models';
import { loadLargeSample } from './large';
import { loadSmallSample } from './small';

const LOADERS = { small: loadSmallSample, large: loadLargeSample };

/** One transaction, so that a start that is cut short leaves no half of a salon. */
export async function loadSample(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  size: keyof typeof LOADERS,
): Promise<void> {
  const isNew = await db.transaction(async (tx) => {
    // Two processes may start together on one PostgreSQL.
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('sample'))`);
    if (await tx.$count(salons, eq(salons.isSample, true))) return false;
    await LOADERS[size](tx, clock.now());
    return true;
  });
  if (!isNew) return;
  await db.execute(sql`vacuum analyze`);
  // Frees the embedded database's log. PostgreSQL needs none, and may refuse it.
  await db.execute(sql`checkpoint`).catch(() => {});
}
