import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import type { Db } from '../context';
import { schemaVersionOf } from '../models/migrate';
import { listTables, type Table } from './catalog';
import { FORMAT } from './format';

/** Newer versions of Node's readline end a line at these two. */
const escapeSeparators = (json: string) =>
  json.replaceAll('\u2028', '\\u2028').replaceAll('\u2029', '\\u2029');

async function* linesOfTable(tx: Db, { name }: Table) {
  await tx.execute(
    sql`declare batch cursor for select row_to_json(t)::text as row from ${sql.identifier(name)} t`,
  );
  for (;;) {
    const { rows } = await tx.execute<{ row: string }>(
      sql`fetch 1000 from batch`,
    );
    if (rows.length === 0) break;
    const batch = escapeSeparators(rows.map(({ row }) => row).join(','));
    yield `{"table":${JSON.stringify(name)},"rows":[${batch}]}\n`;
  }
  await tx.execute(sql`close batch`);
}

async function* linesOfBackup(tx: Db) {
  const schemaVersion = await schemaVersionOf(tx);
  yield `${JSON.stringify({ format: FORMAT, schemaVersion })}\n`;
  for (const table of await listTables(tx)) yield* linesOfTable(tx, table);
  const { rows } = await tx.execute<{ sequences: unknown }>(sql`
    select coalesce(json_object_agg(sequencename, last_value), '{}') as sequences
    from pg_sequences where schemaname = 'public' and last_value is not null`);
  yield `${JSON.stringify(rows[0])}\n`;
}

export const DRAFT_SUFFIX = '.partial';

/** The file appears whole or not at all, and only its owner can read it. */
export async function saveWhole(
  file: string,
  write: (draft: NodeJS.WritableStream) => Promise<void>,
): Promise<void> {
  const draft = `${file}.${randomUUID()}${DRAFT_SUFFIX}`;
  const stream = createWriteStream(draft, { mode: 0o600, flush: true });
  try {
    await once(stream, 'open');
    await write(stream);
    await rename(draft, file);
  } finally {
    stream.destroy();
    await rm(draft, { force: true });
  }
}

/** One snapshot. On the embedded database, requests wait until it is written. */
export const writeBackup = (db: Db, file: string) =>
  saveWhole(file, (draft) =>
    db.transaction(
      (tx) => pipeline(linesOfBackup(tx), createGzip({ level: 3 }), draft),
      { isolationLevel: 'repeatable read', accessMode: 'read only' },
    ),
  );
