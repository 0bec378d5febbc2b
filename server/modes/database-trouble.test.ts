import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { at } from '../test/bookings';
import { openSalon, signUp, succeeds } from '../test/fixtures';
import {
  PGBOUNCER,
  startPgBouncer,
  startRelay,
} from '../test/in-front-of-postgres';
import { POSTGRES_URL, queryPostgres } from '../test/postgres';
import {
  describeWithPostgres,
  runCommand,
  startForTest,
} from '../test/processes';
import { scratchDatabaseUrl, scratchFolder } from '../test/scratch';

const book = ({ owner, salon, cut, a }, time) =>
  owner.api.post('/appointments', {
    salonId: salon.id,
    serviceId: cut.id,
    staffId: a.id,
    startAt: at(time),
    newClient: { name: 'Ola Sekretna' },
  });

const health = async ({ api }) => (await api.get('/health')).status;

describe.skipIf(POSTGRES_URL)('on the embedded database', () => {
  async function startOnFailingDisk(path, code) {
    const database = scratchFolder();
    const flag = join(database, 'full');
    const env = {
      NODE_OPTIONS: `--import ${new URL('../test/full-disk.js', import.meta.url)}`,
      FULL_DISK_FLAG: flag,
      FULL_DISK_PATH: path,
      FULL_DISK_CODE: code,
    };
    return { database, flag, server: await startForTest({ database, env }) };
  }

  it('exits on a full disk, starts again, and refuses the files of another engine', async () => {
    const { database, flag, server } = await startOnFailingDisk(
      'pg_wal',
      'ENOSPC',
    );
    const { api, token } = await signUp(server.api, 'owner');
    writeFileSync(flag, '');
    await expect(api.patch('/me', { displayName: 'Lost' })).rejects.toThrow();
    expect(await server.exited).toBe(1);
    expect(server.output()).toContain('No space left');

    const again = await startForTest({ database });
    const me = await succeeds(again.api.as(token).get('/me'));
    expect(me.displayName).toBe('Olga Owner');
    await again.stop();

    writeFileSync(join(database, 'database', 'engine'), 'PGlite 0.5');
    const { output } = await runCommand(['stand-in', '--database', database]);
    expect(output).toMatch(/written by PGlite 0\.5.*barbershop backup/);
  });

  it('is unhealthy while a table cannot grow, and logs why', async () => {
    const { flag, server } = await startOnFailingDisk('base', 'EFBIG');
    const shop = await openSalon(server.api);
    writeFileSync(flag, '');
    expect((await book(shop, '10:00')).status).toBe(503);
    await succeeds(shop.owner.api.get('/me'));
    expect(await health(server)).toBe(503);
    await expect.poll(server.output).toContain('File too large');
    expect(server.output()).not.toContain('Sekretna');

    rmSync(flag);
    await succeeds(book(shop, '10:00'));
    expect(await health(server)).toBe(200);
  });
});

describeWithPostgres('on PostgreSQL', () => {
  it('answers 503 while the database is silent, recovers, and can be stopped', async () => {
    const relay = await startRelay(await scratchDatabaseUrl());
    const server = await startForTest({ database: relay.url });
    const shop = await openSalon(server.api);
    relay.pause();
    const bookings = Array.from({ length: 15 }, () => book(shop, '10:00'));
    expect(await health(server)).toBe(503);
    for (const { status } of await Promise.all(bookings))
      expect(status).toBe(503);

    relay.resume();
    await expect.poll(async () => (await book(shop, '10:00')).status).toBe(201);
    relay.pause();
    expect(await server.stop()).toBe(0);
  });

  it('lets a request wait for a database that is only busy', async () => {
    const database = await scratchDatabaseUrl();
    const shop = await openSalon((await startForTest({ database })).api);
    const busy = queryPostgres(
      database,
      'lock table salons; select pg_sleep(7)',
    );
    await expect
      .poll(() =>
        queryPostgres(
          database,
          `select from pg_stat_activity where wait_event = 'PgSleep' and datname = current_database()`,
        ),
      )
      .toHaveLength(1);
    expect((await book(shop, '10:00')).status).toBe(201);
    await busy;
  });

  describe.skipIf(!PGBOUNCER)('behind PgBouncer', () => {
    it('books, and wakes another process, in session mode', async () => {
      const database = await startPgBouncer(
        await scratchDatabaseUrl(),
        'session',
      );
      const [one, two] = await Promise.all(
        [1, 2].map(() => startForTest({ database })),
      );
      const shop = await openSalon(one.api);
      const elsewhere = two.api.as(shop.owner.token);
      const changes = `/salons/${shop.salon.id}/changes`;
      const { revision } = await succeeds(elsewhere.get(changes));
      const waiting = elsewhere.get(`${changes}?since=${revision}`);
      await Promise.all(
        ['10:00', '11:00', '12:00'].map((time) => succeeds(book(shop, time))),
      );
      expect((await waiting).body.revision).toBeGreaterThan(revision);
    });

    it.each(['transaction', 'statement'])(
      'refuses to start in %s mode',
      async (mode) => {
        const database = await startPgBouncer(await scratchDatabaseUrl(), mode);
        const { code, output } = await runCommand([
          'stand-in',
          '--port',
          '0',
          '--database',
          database,
        ]);
        expect(code).toBe(1);
        expect(output).toContain('pool_mode = session');
      },
    );
  });
});
