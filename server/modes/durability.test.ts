import { once } from 'node:events';
import { request } from 'node:http';
import { MINUTE, shiftDate, toIso } from '@barbershop/core';
import { describe, expect, it, onTestFinished } from 'vitest';
import { findPostgres, startPostgres } from '../../scripts/lib/postgres.js';
import { createLog } from '../adapters/log';
import { at } from '../test/bookings';
import {
  addClient,
  grantMembership,
  openSalon,
  succeeds,
} from '../test/fixtures';
import { brokenInvariants } from '../test/invariants';
import { POSTGRES_URL } from '../test/postgres';
import { runCommand, startCommand, startForTest } from '../test/processes';
import { duringTest, scratchFolder } from '../test/scratch';
import { withDatabase } from './run';

const KILL_ROUNDS = Number(process.env.KILL_ROUNDS ?? 8);

/** Books a day's slots in turn on one membership, cancelling every other one, until the server dies. */
async function keepWriting(api, { booking, date, onAnswer }) {
  for (let slot = 0; slot < 18; slot++) {
    const startAt = toIso(Date.parse(at('09:00', date)) + slot * 30 * MINUTE);
    const made = await succeeds(
      api.post('/appointments', { ...booking, startAt }),
    );
    onAnswer(made);
    if (slot % 2 === 0) continue;
    const cancel = { action: 'cancel', reason: 'Ill' };
    onAnswer(await succeeds(api.patch(`/appointments/${made.id}`, cancel)));
  }
}

describe.skipIf(POSTGRES_URL)('on the embedded database', () => {
  it(
    'keeps every acknowledged change through kill -9',
    { timeout: 600_000 },
    async () => {
      const database = scratchFolder();
      let server = await startForTest({ database });
      const shop = await openSalon(server.api);
      const clientProfileId = (await addClient(shop)).id;
      const acknowledged = new Map();

      for (let round = 0; round < KILL_ROUNDS; round++) {
        const api = server.api.as(shop.owner.token);
        const { id: membershipId } = await grantMembership(
          { ...shop, owner: { api } },
          clientProfileId,
          { visits: 50, validityDays: 90 },
        );
        let answersLeft = 3 + ((round * 7) % 20);
        const onAnswer = ({ id, version }) => {
          acknowledged.set(id, version);
          if (--answersLeft === 0) setTimeout(server.kill, round % 5);
        };
        const writers = [shop.a, shop.b].map((barber) =>
          keepWriting(api, {
            date: shiftDate('2027-02-02', round),
            onAnswer,
            booking: {
              salonId: shop.salon.id,
              serviceId: shop.cut.id,
              staffId: barber.id,
              clientProfileId,
              membershipId,
            },
          }).catch((error) => expect(error).toBeInstanceOf(TypeError)),
        );
        await Promise.all([...writers, server.exited]);
        server = await startForTest({ database });
      }

      const api = server.api.as(shop.owner.token);
      for (const [id, version] of acknowledged) {
        const kept = await succeeds(api.get(`/appointments/${id}`));
        expect(kept.version).toBeGreaterThanOrEqual(version);
      }
      await server.stop();
      await withDatabase(database, createLog('error'), async ({ db }) =>
        expect(await brokenInvariants(db)).toEqual([]),
      );
    },
  );

  it('refuses a second process, even while the first is frozen', async () => {
    const database = scratchFolder();
    const first = await startForTest({ database });
    process.kill(first.pid, 'SIGSTOP');
    const second = await runCommand(['stand-in', '--database', database]);
    process.kill(first.pid, 'SIGCONT');
    expect(second.code).toBe(1);
    expect(second.output).toContain('Another barbershop process is using');
    expect((await first.api.get('/health')).status).toBe(200);
  });

  it('finishes the requests under way on SIGTERM', async () => {
    const server = await startForTest({});
    const { salon, owner } = await openSalon(server.api);
    const changes = `/salons/${salon.id}/changes`;
    const { revision } = await succeeds(owner.api.get(changes));
    const held = owner.api.get(`${changes}?since=${revision}`);
    const unfinished = request(`${server.url}/api/me`, {
      method: 'PATCH',
      headers: {
        authorization: `Bearer ${owner.token}`,
        expect: '100-continue',
      },
    });
    await once(unfinished, 'continue');
    await succeeds(owner.api.get('/me'));

    const exited = server.stop();
    expect((await held).body).toMatchObject({ revision });
    unfinished.end('{"displayName":"Last"}');
    const [answer] = await once(unfinished, 'response');
    expect(answer.resume().statusCode).toBe(200);
    expect(await exited).toBe(0);
  });

  it.skipIf(process.platform === 'win32')(
    'stops when the npm that started it is stopped',
    async () => {
      const server = await duringTest(
        startCommand(['run', 'stand-in', '--', '--port', '0'], {
          command: [process.execPath, process.env.npm_execpath],
          env: { npm_config_update_notifier: 'false' },
        }),
      );
      // The server shares npm's output, so this never ends while it lives on.
      await server.stop();
    },
  );
});

describe.skipIf(!POSTGRES_URL || !findPostgres())('on PostgreSQL', () => {
  it('answers 503 through a restart, then recovers by itself', async () => {
    const postgres = await startPostgres();
    onTestFinished(postgres.remove);
    // Both migrate the new database at once.
    const [one, two] = await Promise.all(
      [1, 2].map(() => startForTest({ database: postgres.url })),
    );
    const shop = await openSalon(one.api);
    const changes = `/salons/${shop.salon.id}/changes`;
    const elsewhere = two.api.as(shop.owner.token);
    const addOne = () =>
      shop.owner.api.post(`/salons/${shop.salon.id}/clients`, { name: 'Ola' });

    for (let restart = 0; restart < 2; restart++) {
      const underWay = Array.from({ length: 60 }, addOne);
      await underWay[0];
      postgres.stop();
      for (const { status } of await Promise.all(underWay))
        expect(status).toBeOneOf([201, 503]);
      expect((await addOne()).body.error.code).toBe('unavailable');
      expect((await two.api.get('/health')).status).toBe(503);

      postgres.start();
      const { revision } = await succeeds(elsewhere.get(changes));
      const held = elsewhere.get(`${changes}?since=${revision}`);
      await succeeds(elsewhere.get('/me'));
      await succeeds(addOne());
      expect((await held).body).toMatchObject({ revision: revision + 1 });
    }
    // A connection that was never given back would keep the pool from closing.
    expect(await Promise.all([one.stop(), two.stop()])).toEqual([0, 0]);
  });
});
