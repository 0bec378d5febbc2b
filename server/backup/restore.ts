import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import type { Db } from '../context';
import { secrets } from '../models';
import { migrate, schemaVersionOf } from '../models/migrate';
import { SetupError } from '../setup-error';
import { insertRows, listTables, type Table } from './catalog';
import { entry, header } from './format';

const damaged = (file: string) =>
  new SetupError(`${file} is not a whole barbershop backup.`);

const notEmpty = () =>
  new SetupError(
    'This database is in use already. Restore into a new DATA_DIR or a new PostgreSQL database.',
  );

async function* readLines(file: string): AsyncGenerator<unknown> {
  const input = pipeline(createReadStream(file), createGunzip(), () => {});
  try {
    for await (const line of createInterface({ input })) yield JSON.parse(line);
  } catch {
    throw damaged(file);
  } finally {
    input.destroy();
  }
}

/** A server that has only been started holds nothing but its own keys. */
async function claimEmptyTables(tx: Db, tables: Table[]) {
  await tx.delete(secrets);
  for (const { name } of tables) {
    const { rows } = await tx.execute(
      sql`select from ${sql.identifier(name)} limit 1`,
    );
    if (rows.length > 0) throw notEmpty();
  }
}

async function load(tx: Db, file: string, lines: AsyncGenerator<unknown>) {
  const { data: start } = header.safeParse((await lines.next()).value);
  if (!start) throw damaged(file);
  await migrate(tx, start.schemaVersion);
  if ((await schemaVersionOf(tx)) !== start.schemaVersion) throw notEmpty();
  const tables = await listTables(tx);
  await claimEmptyTables(tx, tables);

  let isWhole = false;
  for await (const line of lines) {
    const { data } = entry.safeParse(line);
    if (data && 'sequences' in data) {
      for (const [name, value] of Object.entries(data.sequences))
        await tx.execute(sql`select setval(quote_ident(${name}), ${value})`);
      isWhole = true;
      continue;
    }
    const table = tables.find(({ name }) => name === data?.table);
    if (!data || !table) throw damaged(file);
    await tx.execute(insertRows(table, data.rows));
  }
  if (!isWhole) throw damaged(file);
}

/** Builds the backup's own schema, fills it and migrates it forward: all of that, or nothing. */
export async function restoreBackup(db: Db, file: string): Promise<void> {
  const lines = readLines(file);
  try {
    await db.transaction(async (tx) => {
      await load(tx, file, lines);
      await migrate(tx);
    });
  } finally {
    await lines.return(undefined);
  }
  await db.execute(sql`analyze`);
}
