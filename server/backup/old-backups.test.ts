import { fileURLToPath } from 'node:url';
import { expect, it, onTestFinished } from 'vitest';
import { openDatabase } from '../adapters/database';
import { createLog } from '../adapters/log';
import { startStandIn } from '../modes/stand-in';
import { createApi } from '../test/api';
import { PASSWORD, succeeds } from '../test/fixtures';
import { POSTGRES_URL } from '../test/postgres';
import { scratchDatabaseUrl } from '../test/scratch';
import { START_OF_TESTS } from '../test/stand-in';
import { restoreBackup } from './restore';

it('opens a backup made by version 0.1.0', async () => {
  const file = new URL('./fixtures/0.1.0.jsonl.gz', import.meta.url);
  const log = createLog('error');
  const location = POSTGRES_URL && (await scratchDatabaseUrl());
  const database = await openDatabase(location, log);
  onTestFinished(database.close);
  await restoreBackup(database.db, fileURLToPath(file));
  const now = Date.parse(START_OF_TESTS);
  const server = await startStandIn(database, { port: 0, log, now });
  onTestFinished(server.stop);

  const api = createApi(server.url);
  const { token } = await succeeds(
    api.post('/auth/login', {
      email: 'celina@example.com',
      password: PASSWORD,
    }),
  );
  const list = async (path) => (await succeeds(api.as(token).get(path))).items;
  expect(await list('/me/memberships')).toMatchObject([{ visitsLeft: 4 }]);
  expect(await list('/me/appointments')).toMatchObject([
    { startAt: '2027-02-09T09:00:00.000Z', status: 'pending' },
  ]);
  const owner = await succeeds(
    api.post('/auth/login', {
      email: 'owner-37fe1289@example.com',
      password: PASSWORD,
    }),
  );
  expect(
    await succeeds(api.as(owner.token).get('/me/notifications')),
  ).toMatchObject({
    items: [{ body: 'Celina Client: Cut with A, Tue 9 Feb, 10:00.' }],
  });
});
