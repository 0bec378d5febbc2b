import {
  createWriteStream,
  mkdirSync,
  readFileSync,
  readdirSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { DAY } from '@barbershop/core';
import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';
import { openDatabase } from '../adapters/database';
import { createLog } from '../adapters/log';
import { salons, services } from '../models';
import { migrate } from '../models/migrate';
import { loadSample } from '../sample';
import { addClient, openSalon } from '../test/fixtures';
import { POSTGRES_URL } from '../test/postgres';
import { scratchDatabaseUrl, scratchFolder } from '../test/scratch';
import { useStandIn } from '../test/stand-in';
import { readTables } from '../test/tables';
import { keepDailyBackups } from './daily';
import { streamBackup, writeBackup } from './dump';
import { restoreBackup } from './restore';

const standIn = useStandIn();

async function newDatabase(location?: string) {
  const { db, close } = await openDatabase(location, createLog('error'));
  onTestFinished(close);
  return db;
}

async function backUp(db = standIn.context.db) {
  const file = join(scratchFolder(), 'backup.gz');
  await writeBackup(db, file);
  return file;
}

/** Row by row as text, in an order that does not depend on the database. */
async function contentsOf(db) {
  await db.execute(sql`set time zone 'UTC'`);
  const tables = Object.entries(await readTables(db));
  return Object.fromEntries(
    tables.map(([name, rows]) => [name, rows.map(JSON.stringify).sort()]),
  );
}

it('carries every row through the embedded database and back', async () => {
  await loadSample(standIn.context, 'small');
  await addClient(await openSalon(standIn.api), {
    name: 'Żaneta "😀" \\ O\'Neil',
    notes: 'one\ntwo\u2028three',
  });
  await standIn.api.runJobs();
  const file = await backUp();
  const original = await contentsOf(standIn.context.db);

  const embedded = await newDatabase();
  await restoreBackup(embedded, file);
  const last = await newDatabase(POSTGRES_URL && (await scratchDatabaseUrl()));
  await restoreBackup(last, await backUp(embedded));
  expect(await contentsOf(last)).toEqual(original);

  const [{ id, position, ...service }, ...others] = await last
    .select()
    .from(services);
  const [added] = await last.insert(services).values(service).returning();
  expect(added.position).toBeGreaterThan(
    Math.max(position, ...others.map((other) => other.position)),
  );
});

it.skipIf(POSTGRES_URL)(
  'serves a request while it is written, and keeps to its snapshot',
  async () => {
    const { db } = standIn.context;
    const shop = await openSalon(standIn.api);
    await standIn.api.runJobs();
    const before = await contentsOf(db);
    let adding;
    const interrupted = {
      transaction: (work) => db.transaction(work),
      async execute(batch) {
        await (adding ??= addClient(shop));
        return db.execute(batch);
      },
    };
    const file = join(scratchFolder(), 'backup.gz');
    await streamBackup(interrupted, createWriteStream(file));
    expect((await contentsOf(db)).client_profiles).toHaveLength(1);
    expect(
      (await db.execute(sql`select from pg_cursors where is_holdable`)).rows,
    ).toEqual([]);

    const restored = await newDatabase();
    await restoreBackup(restored, file);
    expect(await contentsOf(restored)).toEqual(before);
  },
);

it('names a file that it cannot write, and leaves no draft', async () => {
  const folder = scratchFolder();
  mkdirSync(join(folder, 'a-folder'));
  for (const name of ['a-folder', 'missing/backup.gz']) {
    const file = join(folder, name);
    await expect(writeBackup(standIn.context.db, file)).rejects.toThrow(
      `Cannot write ${file}`,
    );
  }
  expect(readdirSync(folder)).toEqual(['a-folder']);
});

it('refuses a database that is in use, and leaves it as it was', async () => {
  const { db } = standIn.context;
  const file = await backUp();
  await openSalon(standIn.api);
  const before = await contentsOf(db);
  await expect(restoreBackup(db, file)).rejects.toThrow('in use already');
  expect(await contentsOf(db)).toEqual(before);
});

it('loads nothing from a backup that is damaged or too new', async () => {
  const { db } = standIn.context;
  await openSalon(standIn.api);
  const file = await backUp();
  const whole = readFileSync(file);
  const text = String(gunzipSync(whole));
  await db.execute(
    sql`truncate users, salons, salon_changes, mailed_codes, attempts cascade`,
  );

  for (const [content, message] of [
    [whole.subarray(0, -8), 'not a whole'],
    [gzipSync(text.replace(/.*\n$/, '')), 'not a whole'],
    ['A shopping list', 'not a whole'],
    [gzipSync(text.replace('"schemaVersion":', '$&9')), 'newest version'],
  ]) {
    writeFileSync(file, content);
    await expect(restoreBackup(db, file)).rejects.toThrow(message);
    expect(await db.$count(salons)).toBe(0);
  }
  writeFileSync(file, whole);
  await restoreBackup(db, file);
  expect(await db.$count(salons)).toBe(1);
});

it("keeps a week of daily backups, and leaves the operator's files alone", async () => {
  const folder = join(scratchFolder(), 'backups');
  mkdirSync(folder);
  const db = await newDatabase();
  await migrate(db);
  writeFileSync(join(folder, 'before-upgrade.jsonl.gz'), '');
  for (let halfDays = 0; halfDays < 20; halfDays++) {
    const now = () => Date.parse('2027-02-01') + (halfDays * DAY) / 2;
    await keepDailyBackups({ db, clock: { now } }, folder);
  }
  expect(readdirSync(folder).sort()).toEqual([
    'before-upgrade.jsonl.gz',
    ...['04', '05', '06', '07', '08', '09', '10'].map(
      (day) => `daily-2027-02-${day}.jsonl.gz`,
    ),
  ]);
});
