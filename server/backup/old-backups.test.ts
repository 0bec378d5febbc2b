import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';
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

const fixture = (name) =>
  fileURLToPath(new URL(`./fixtures/${name}`, import.meta.url));

/** Serves a backup, and gives the function that signs in to it. */
async function serveBackup(name) {
  const log = createLog('error');
  const location = POSTGRES_URL && (await scratchDatabaseUrl());
  const database = await openDatabase(location, log);
  onTestFinished(database.close);
  await restoreBackup(database.db, fixture(name));
  const now = Date.parse(START_OF_TESTS);
  const server = await startStandIn(database, { port: 0, log, now });
  onTestFinished(server.stop);

  const api = createApi(server.url);
  return async (email) =>
    api.as(
      (await succeeds(api.post('/auth/login', { email, password: PASSWORD })))
        .token,
    );
}

it('gives all that version 0.1.0 answered from the same data', async () => {
  const signIn = await serveBackup('0.1.0-busy.jsonl.gz');
  const answers = JSON.parse(
    gunzipSync(readFileSync(fixture('0.1.0-busy-answers.json.gz'))),
  );
  for (const [email, byPath] of Object.entries(answers)) {
    const api = await signIn(email);
    for (const [path, body] of Object.entries(byPath))
      expect.soft(await succeeds(api.get(path)), path).toMatchObject(body);
  }
});

it('opens a backup made by version 0.1.0', async () => {
  const signIn = await serveBackup('0.1.0.jsonl.gz');
  const api = await signIn('celina@example.com');
  const list = async (path) => (await succeeds(api.get(path))).items;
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
