import { once } from 'node:events';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import type { Logger } from 'pino';
import { openDatabase, type Database } from '../adapters/database';
import type { RunningServer } from '../server';

export async function withDatabase<Result>(
  location: string | undefined,
  log: Logger,
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = await openDatabase(location, log);
  try {
    return await work(database);
  } finally {
    await database.close();
  }
}

/** A first start leaves over 100 MB of garbage, which an idle server would keep. */
function collectGarbage(): void {
  setFlagsFromString('--expose-gc');
  runInNewContext('gc(); gc()');
}

/** Says that the server is ready, and stops it on SIGTERM or Ctrl+C. */
export async function serveUntilSignal(server: RunningServer, name: string) {
  const signalled = new AbortController();
  // Heard for good: a terminal and npm each send Ctrl+C, and the second must not cut the work short.
  for (const signal of ['SIGTERM', 'SIGINT'])
    process.on(signal, () => signalled.abort());
  collectGarbage();
  console.log(`${name} is ready at ${server.url}`);
  await once(signalled.signal, 'abort');
  await server.stop();
}
