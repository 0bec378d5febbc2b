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

const OF_SALON = eq(salonChanges.salonId, sql.placeholder('id'));

const pruneQuery = prepared((db) =>
  db
    .delete(salonChanges)
    .where(and(OF_SALON, lte(salonChanges.revision, sql.placeholder('last'))))
    .prepare('prune_changes'),
);

export async function pruneChanges(tx: Db, { id, revision }: Revision) {
  if (revision % PRUNE_EVERY === 0)
    await pruneQuery(tx).execute({ id, last: revision - REVISIONS_KEPT });
}

const tablesQuery = prepared((db) =>
  db
    .selectDistinct({ name: salonChanges.tableName })
    .from(salonChanges)
    .where(
      and(OF_SALON, eq(salonChanges.revision, sql.placeholder('revision'))),
    )
    .prepare('tables_written'),
);

/** The tables that this revision has written so far. */
export async function tablesWritten(tx: Db, { id, revision }: Revision) {
  const rows = await tablesQuery(tx).execute({ id, revision });
  return rows.map(({ name }) => name);
}
