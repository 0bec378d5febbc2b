import { execFileSync } from 'node:child_process';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { PASSWORD, succeeds } from '../server/test/fixtures';
import { runCommand, startCommand } from '../server/test/launch';
import { duringTest, scratchFolder } from '../server/test/scratch';
import { ROOT } from './lib/shell.js';

const npm = (cwd, ...args) =>
  execFileSync(process.execPath, [process.env.npm_execpath, ...args], {
    cwd,
    stdio: 'pipe',
  });

it(
  'runs from its package, installed in an empty folder',
  { timeout: 900_000 },
  async () => {
    const cwd = scratchFolder();
    npm(ROOT, 'pack', '--pack-destination', cwd);
    const [tarball] = readdirSync(cwd);
    writeFileSync(join(cwd, 'package.json'), '{}');
    npm(cwd, 'install', '--prefer-offline', '--no-audit', `./${tarball}`);
    expect(
      String(npm(cwd, 'exec', '--no', '--', 'barbershop', '--help')),
    ).toContain('SMTP_URL');

    const cli = join(cwd, 'node_modules/barbershop-booking/dist/cli.js');
    const options = {
      cwd,
      command: [process.execPath, cli],
      env: { PORT: '0' },
    };
    const { api, url } = await duringTest(startCommand([], options));

    const { token } = await succeeds(api.post('/auth/demo', { role: 'owner' }));
    expect((await succeeds(api.as(token).get('/salons'))).items).toHaveLength(
      1,
    );
    // This reaches the password worker, which is a file of its own.
    const stranger = { email: 'nobody@example.com', password: PASSWORD };
    expect((await api.post('/auth/login', stranger)).status).toBe(401);

    const page = await (await fetch(`${url}/calendar`)).text();
    const script = await fetch(url + page.match(/src="(\/_expo[^"]+)"/)[1]);
    expect(script.headers.get('content-encoding')).toMatch(/br|gzip/);
    expect(await script.text()).not.toBe('');

    const backup = await runCommand(['backup', '--trial', 'salon.gz'], options);
    expect(backup).toMatchObject({ code: 0 });
    expect(readdirSync(join(cwd, 'data'))).toEqual(['trial']);
  },
);
