import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import {
  afterAll,
  afterEach,
  beforeAll,
  describe,
  expect,
  it,
  vi,
} from 'vitest';
import { openDatabase } from '.';
import manifest from '../../../package.json';
import { POSTGRES_URL } from '../../test/postgres';
import { recordedLog } from '../../test/scratch';
import { tmpdir } from 'node:os';
import { ENGINE } from './data-folder';
import { STALL_MS } from './stall-guard';
import { UPKEEP_EVERY } from './upkeep';

describe.skipIf(POSTGRES_URL)('the embedded database', () => {
  const { log, lines } = recordedLog();
  let folder;
  let database;
  const run = async (text) => (await database.db.execute(sql.raw(text))).rows;

  async function reopen() {
    await database?.close();
    database = await openDatabase(folder, log);
  }

  beforeAll(async () => {
    folder = fs.mkdtempSync(join(tmpdir(), 'barbershop-'));
    // What a start that was killed leaves behind.
    fs.mkdirSync(join(folder, 'new-database-old'));
    await reopen();
    await run('create table notes (id int primary key, text text)');
  });
  afterEach(() => {
    vi.useRealTimers();
    vi.restoreAllMocks();
    syncBuiltinESMExports();
  });
  afterAll(async () => {
    await database.close();
    fs.rmSync(folder, { recursive: true });
  });

  it('clears away a half-made database', () => {
    expect(fs.readdirSync(folder).sort()).toEqual(['database', 'lock']);
  });

  it('syncs to the disk at each commit', async () => {
    const fsync = vi.spyOn(fs, 'fsyncSync');
    syncBuiltinESMExports();
    for (let id = -20; id < 0; id++) {
      fsync.mockClear();
      await run(`insert into notes values (${id}, '')`);
      expect(fsync).toHaveBeenCalled();
    }
  });

  it('refuses a second opening of its folder', async () => {
    await expect(openDatabase(folder, log)).rejects.toThrow(
      `Another barbershop process is using ${folder}`,
    );
  });

  it('vacuums and checkpoints, so a table that is rewritten stops growing', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    await reopen();
    await run(
      `insert into notes select id, repeat('x', 200) from generate_series(1, 5000) id`,
    );
    const lastCheckpoint = async () =>
      (await run('select checkpoint_lsn from pg_control_checkpoint()'))[0];
    const sizes = [];
    for (let round = 0; round < 6; round++) {
      await run(`update notes set text = repeat('${round}', 200)`);
      const before = await lastCheckpoint();
      vi.advanceTimersByTime(UPKEEP_EVERY);
      await expect.poll(lastCheckpoint).not.toEqual(before);
      const [{ size }] = await run(
        `select pg_relation_size('notes')::int as size`,
      );
      sizes.push(size);
    }
    expect(sizes.at(-1)).toBeLessThan(sizes[0] * 1.1);
  });

  it('rolls back a transaction that waits on the database itself', async () => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const stuck = database.db.transaction(async (tx) => {
      await tx.execute(sql`insert into notes values (0, 'lost')`);
      setImmediate(() => vi.advanceTimersByTime(STALL_MS));
      await run('select 1');
    });
    await expect(stuck).rejects.toThrow();
    expect(await run('select from notes where id = 0')).toEqual([]);
  });

  it('does not take text that a user typed for a panic', async () => {
    await expect(run(`select 'x\nPANIC:  x'::int`)).rejects.toThrow();
    expect(lines).toEqual([]);
  });

  it('names the engine that is installed', () => {
    const pinned = manifest.dependencies['@electric-sql/pglite'];
    expect(`PGlite ${pinned}`).toMatch(new RegExp(`^${ENGINE}\\.\\d+$`));
  });
});
