/** Reads the log of a salon's changes from where a device left it. */
import { toIso, type ChangesQuery } from '@barbershop/core';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { found } from '../../errors';
import { appointments, salonChanges as log, salons } from '../../models';
import { prepared } from '../../models/queries/prepared';
import { changesQueueBetween } from '../../models/queries/queues';

/** One record may be in the log many times. */
const MOST_ENTRIES = 1500;

interface Entry {
  table: string;
  id: string | null;
  staffId: string | null;
}

export interface News {
  revision: number;
  mark: string;
  now: number;
  /** Null when the log cannot tell all that has happened. */
  entries: Entry[] | null;
}

/** A restored database can reach a revision that a device knows, with other contents. It has another epoch. */
const EPOCH = sql<string>`(select left(md5(date_part('epoch', pg_postmaster_start_time()) || '/' || oid || '/' || 'salons'::regclass::oid), 8)
  from pg_database where datname = current_database())`;

const newsQuery = prepared((db) => {
  const salonId = sql.placeholder('salonId');
  const since = sql`${sql.placeholder('since')}::bigint`;
  const logged = sql`(select table_name, record_id, staff_id from ${log}
    where salon_id = ${salonId} and revision > ${since} limit ${sql.raw(String(MOST_ENTRIES))})`;
  const requeued = changesQueueBetween(
    sql.placeholder('from'),
    sql.placeholder('until'),
  ).map(
    (condition) => sql`select 'appointments', id, staff_id from ${appointments}
      where salon_id = ${salonId} and ${condition}`,
  );
  return db
    .select({
      revision: salons.revision,
      epoch: EPOCH,
      reachesBack: sql<boolean>`exists (select from ${log}
        where salon_id = ${salonId} and revision <= ${since} + 1)`,
      entries: sql<Entry[]>`(select coalesce(json_agg(entry), '[]')
        from (${sql.join([logged, ...requeued], sql` union all `)}) entry("table", id, "staffId"))`,
    })
    .from(salons)
    .where(eq(salons.id, salonId))
    .prepare('salon_news');
});

export async function readNews(
  { db, clock }: Context,
  salonId: string,
  { since = -1, mark }: ChangesQuery,
): Promise<News> {
  const now = clock.now();
  const [knownEpoch, toldAt = now] = mark?.split('-') ?? [];
  // The clock may have been set back.
  const times = [Number(toldAt), now];
  const { revision, epoch, reachesBack, entries } = found(
    await newsQuery(db).execute({
      salonId,
      // Whoever only asks where the log ends needs none of it.
      since: since < 0 ? Number.MAX_SAFE_INTEGER : since,
      from: toIso(Math.min(...times)),
      until: toIso(Math.max(...times)),
    }),
  );
  const isWhole =
    (knownEpoch ?? epoch) === epoch &&
    (since === revision || (since >= 0 && since < revision && reachesBack)) &&
    entries.length < MOST_ENTRIES;
  return {
    revision,
    mark: `${epoch}-${now}`,
    now,
    entries: isWhole ? entries : null,
  };
}
