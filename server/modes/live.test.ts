import { readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { freePort } from '../../scripts/lib/postgres.js';
import { PASSWORD, succeeds } from '../test/fixtures';
import { POSTGRES_URL } from '../test/postgres';
import { runCommand, startCommand } from '../test/processes';
import { duringTest, scratchDatabaseUrl, scratchFolder } from '../test/scratch';
import { signUpByMail, startMailServer } from '../test/smtp';

const EMAIL = 'owner@example.com';

const serve = (cwd, env) =>
  duringTest(startCommand(['serve'], { cwd, env: { PORT: '0', ...env } }));

/** Nothing for the embedded database, which is the default. */
const databaseSetting = async () =>
  POSTGRES_URL ? { DATABASE_URL: await scratchDatabaseUrl() } : {};

it('stops with the name of a setting that is missing or wrong', async () => {
  const cwd = scratchFolder();
  expect(await runCommand(['serve'], { cwd })).toEqual({
    code: 1,
    output: expect.stringMatching(/^SMTP_URL must be set/),
  });
  expect(readdirSync(cwd)).toEqual([]);

  const DATABASE_URL = `postgres://shop:hunter2@127.0.0.1:${await freePort()}/shop`;
  writeFileSync(join(cwd, '.env'), 'SMTP_URL=smtp://127.0.0.1');
  const { output } = await runCommand(['serve'], {
    cwd,
    env: { DATABASE_URL },
  });
  expect(output).toContain('Check DATABASE_URL');
  expect(output).not.toContain('hunter2');
});

it('suggests the command that was meant', async () => {
  expect(await runCommand(['serv'])).toEqual({
    code: 1,
    output: expect.stringContaining('Did you mean serve?'),
  });
});

it.skipIf(!POSTGRES_URL)(
  'says when a PostgreSQL database is empty, or not its own',
  async () => {
    const cwd = scratchFolder();
    const env = { SMTP_URL: 'smtp://127.0.0.1', ...(await databaseSetting()) };
    const backup = await runCommand(['backup'], { cwd, env });
    expect(backup.output).toContain('holds no barbershop data');

    const asStranger = { ...env, PGOPTIONS: '-c role=pg_monitor' };
    const refused = await runCommand(['serve'], { cwd, env: asStranger });
    expect(refused.output).toContain('DATABASE_URL must own the database');
  },
);

it('has nothing of the trial, and outlives its mail server', async () => {
  const first = await startMailServer();
  const env = { SMTP_URL: first.url, ...(await databaseSetting()) };
  const { api, url, output } = await serve(scratchFolder(), env);

  const features = await succeeds(api.get('/features'));
  expect(features).toEqual({ demo: false, cardPayments: false });
  expect((await api.post('/auth/demo', { role: 'owner' })).status).toBe(404);
  expect((await api.post('/_test/jobs')).status).toBe(404);
  const confirm = await fetch(`${url}/processor/confirm`, { method: 'POST' });
  expect(confirm.status).toBe(404);

  await first.stop();
  expect((await api.post('/auth/code', { email: EMAIL })).status).toBe(503);
  const { token } = await signUpByMail(
    api,
    await startMailServer(first.port),
    'owner',
  );
  for (const secret of [EMAIL, PASSWORD, token])
    expect(output()).not.toContain(secret);
});

it('backs up an embedded database while it serves, and moves to a new database', async () => {
  const mailServer = await startMailServer();
  const [cwd, newHome] = [scratchFolder(), scratchFolder()];
  const running = await serve(cwd, { SMTP_URL: mailServer.url });
  const { token, user } = await signUpByMail(running.api, mailServer, 'owner');

  const file = join(newHome, 'salon.gz');
  expect(await runCommand(['backup', file], { cwd })).toMatchObject({
    code: 0,
  });
  expect(statSync(file).mode & 0o077).toBe(0);
  const refused = await runCommand(['restore', file], { cwd });
  expect(refused.output).toContain('Another barbershop process');
  expect(await running.stop()).toBe(0);
  expect(readdirSync(join(cwd, 'data/live/backups'))).toContainEqual(
    expect.stringMatching(/^daily-.*\.gz$/),
  );

  const env = { SMTP_URL: mailServer.url, ...(await databaseSetting()) };
  const restored = await runCommand(['restore', file], { cwd: newHome, env });
  expect(restored).toMatchObject({ code: 0 });
  const moved = await serve(newHome, env);
  expect(await succeeds(moved.api.as(token).get('/me'))).toEqual(user);
});
