import { randomUUID } from 'node:crypto';
import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import type { Db } from '../context';
import { schemaVersionOf } from '../models/migrate';
import { listTables } from './catalog';
import { FORMAT } from './format';
import { saveWhole } from './save-whole';

/** Writing JSON takes most of the time, so it is left until a row is fetched. */
const DEFINE_NEXT_ROWS = sql`
  create or replace function pg_temp.next_rows(source refcursor)
  returns setof text language plpgsql as $$
  declare fetched record;
  begin
    for n in 1..200 loop
      fetch source into fetched;
      exit when not found;
      return next row_to_json(fetched)::text;
    end loop;
  end $$`;

/** A cursor on each table. They keep their rows past the end of `tx`. */
async function takeSnapshot(tx: Db) {
  const schemaVersion = await schemaVersionOf(tx);
  await tx.execute(DEFINE_NEXT_ROWS);
  const tables = (await listTables(tx)).map((table) => ({
    ...table,
    cursor: randomUUID(),
  }));
  for (const { name, columns, cursor } of tables) {
    await tx.execute(
      sql`declare ${sql.identifier(cursor)} cursor with hold for
        select ${sql.raw(columns)} from ${sql.identifier(name)}`,
    );
  }
  const { rows } = await tx.execute<{ sequences: unknown }>(sql`
    select coalesce(json_object_agg(sequencename, last_value), '{}') as sequences
    from pg_sequences where schemaname = 'public' and last_value is not null`);
  return { schemaVersion, tables, sequences: rows[0]?.sequences };
}

type Snapshot = Awaited<ReturnType<typeof takeSnapshot>>;

/** Newer versions of Node's readline end a line at these two. */
const escapeSeparators = (json: string) =>
  json.replaceAll('\u2028', '\\u2028').replaceAll('\u2029', '\\u2029');

async function* linesOf(
  db: Db,
  { schemaVersion, tables, sequences }: Snapshot,
) {
  yield `${JSON.stringify({ format: FORMAT, schemaVersion })}\n`;
  for (const { name, cursor } of tables) {
    for (;;) {
      const { rows } = await db.execute<{ batch: string | null }>(
        sql`select string_agg(line, ',') as batch from pg_temp.next_rows(${cursor}) line`,
      );
      const batch = rows[0]?.batch;
      if (!batch) break;
      yield `{"table":${JSON.stringify(name)},"rows":[${escapeSeparators(batch)}]}\n`;
    }
  }
  yield `${JSON.stringify({ sequences })}\n`;
}

/** `db` must be the connection that took the snapshot. */
async function writeSnapshot(db: Db, snapshot: Snapshot, output: Writable) {
  try {
    await pipeline(linesOf(db, snapshot), createGzip({ level: 3 }), output);
  } finally {
    for (const { cursor } of snapshot.tables)
      await db.execute(sql`close ${sql.identifier(cursor)}`);
  }
}

/** For either database. It keeps one connection to itself throughout. */
export const writeBackup = (db: Db, file: string) =>
  saveWhole(file, (draft) =>
    db.transaction(
      async (tx) => writeSnapshot(tx, await takeSnapshot(tx), draft),
      { isolationLevel: 'repeatable read' },
    ),
  );

/** For a server on the embedded database, whose requests need its one connection too. */
export const streamBackup = async (db: Db, output: Writable) =>
  writeSnapshot(db, await db.transaction(takeSnapshot), output);
