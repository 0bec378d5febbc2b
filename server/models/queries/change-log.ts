import { and, eq, lte, sql } from 'drizzle-orm';
import { salonChanges } from '..';
import type { Db } from '../../context';
import { prepared } from './prepared';

/** A device that is further behind loads again. */
export const REVISIONS_KEPT = 500;
const PRUNE_EVERY = 10;

interface Revision {
  id: string;
  revision: number;
}

const pruneQuery = prepared((db) =>
  db
    .delete(salonChanges)
    .where(
      and(
        eq(salonChanges.salonId, sql.placeholder('id')),
        lte(salonChanges.revision, sql.placeholder('last')),
      ),
    )
    .prepare('prune_changes'),
);

export async function pruneChanges(tx: Db, { id, revision }: Revision) {
  if (revision % PRUNE_EVERY === 0)
    await pruneQuery(tx).execute({ id, last: revision - REVISIONS_KEPT });
}
