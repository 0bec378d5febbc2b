/** What operators put between the server and PostgreSQL. Each ends with the test. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, writeFileSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { freePort, unprivilegedUser } from '../../scripts/lib/postgres.js';
import { findProgram } from '../../scripts/lib/shell.js';
import { queryPostgres } from './postgres';
import { scratchFolder } from './scratch';

export const PGBOUNCER =
  findProgram('pgbouncer', ['/usr/sbin']) ?? findProgram('pgbouncer');

const throughPort = (url, port) =>
  Object.assign(new URL(url), { hostname: '127.0.0.1', port }).href;

/** While paused, it keeps its connections open and passes nothing on. */
export async function startRelay(url) {
  const { hostname, port } = new URL(url);
  const sockets = new Set();
  let isPaused = false;
  function pass(from, to) {
    sockets.add(from);
    from.on('data', (chunk) => isPaused || to.write(chunk));
    from.on('end', () => isPaused || to.end()).on('error', () => {});
  }
  const relay = createServer({ allowHalfOpen: true }, (near) => {
    const far = connect(Number(port || 5432), hostname);
    pass(near, far);
    pass(far, near);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const dropConnections = () => sockets.forEach((socket) => socket.destroy());
  onTestFinished(() => {
    dropConnections();
    relay.close();
  });
  return {
    url: throughPort(url, relay.address().port),
    pause: () => (isPaused = true),
    resume() {
      dropConnections();
      isPaused = false;
    },
  };
}

export async function startPgBouncer(url, poolMode) {
  const { hostname, port, username, password } = new URL(url);
  const folder = scratchFolder();
  chmodSync(folder, 0o755);
  const listenPort = await freePort();
  const settings = join(folder, 'pgbouncer.ini');
  writeFileSync(
    settings,
    `[databases]
* = host=${hostname} port=${port || 5432} user=${username} ${password && `password=${password}`}
[pgbouncer]
listen_addr = 127.0.0.1
listen_port = ${listenPort}
unix_socket_dir =
auth_type = any
pool_mode = ${poolMode}
`,
  );
  const pooler = spawn(PGBOUNCER, [settings], {
    ...unprivilegedUser(),
    cwd: folder,
    stdio: 'ignore',
  });
  onTestFinished(() => void pooler.kill('SIGKILL'));
  const pooled = throughPort(url, listenPort);
  await expect.poll(() => queryPostgres(pooled, 'select')).toHaveLength(1);
  return pooled;
}
