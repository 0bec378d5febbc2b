import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { createLog } from '../adapters/log';
import { scratchPostgres } from './postgres';

/** A folder that is removed after the test. */
export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'barbershop-'));
  onTestFinished(() => rmSync(folder, { recursive: true, maxRetries: 5 }));
  return folder;
}

/** The URL of a PostgreSQL database that is dropped after the test. */
export async function scratchDatabaseUrl() {
  const { url, drop } = await scratchPostgres();
  onTestFinished(async () => void (await drop()));
  return url;
}

/** Kills a server process after the test, if the test has not ended it. */
export async function duringTest(starting) {
  const server = await starting;
  onTestFinished(() => server.kill());
  return server;
}

/** The server's own log, kept as lines. */
export function recordedLog(level = 'info' as const) {
  const lines: string[] = [];
  return {
    lines,
    log: createLog(level, { write: (line) => lines.push(line) }),
  };
}
