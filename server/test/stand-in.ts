import { sql } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, beforeEach } from 'vitest';
import { openDatabase, type Database } from '../adapters/database';
import { createLog } from '../adapters/log';
import { migrate } from '../models/migrate';
import { startStandIn, type StandInOptions } from '../modes/stand-in';
import { createApi } from './api';
import { POSTGRES_URL, scratchPostgres } from './postgres';

export const START_OF_TESTS = '2027-02-01T09:00:00.000Z';

const log = createLog('error');

async function openMigrated(location?: string) {
  const database = await openDatabase(location, log);
  await migrate(database.db);
  return database;
}

// Making an embedded database takes seconds, so a worker's files share one.
const worker = globalThis as { embedded?: Promise<Database> };

async function openForFile(): Promise<Database> {
  if (!POSTGRES_URL) {
    const shared = await (worker.embedded ??= openMigrated());
    return { ...shared, close: async () => {} };
  }
  const scratch = await scratchPostgres();
  const database = await openMigrated(scratch.url);
  const close = async () => {
    await database.close();
    await scratch.drop();
  };
  return { ...database, close };
}

const EMPTY_TABLES = sql`do $$ begin
  execute (select 'truncate ' || string_agg(quote_ident(tablename), ', ') || ' restart identity'
    from pg_tables where schemaname = 'public');
end $$`;

/**
 * Gives each test a new stand-in on an empty database, with its clock stopped.
 * Read `api` and `context` inside a test or its `beforeEach`.
 */
export function useStandIn(options: Partial<StandInOptions> = {}) {
  let database: Database;
  let server: Awaited<ReturnType<typeof startStandIn>>;

  beforeAll(async () => {
    database = await openForFile();
  });
  beforeEach(async () => {
    await database.db.execute(EMPTY_TABLES);
    server = await startStandIn(database, {
      port: 0,
      log,
      now: Date.parse(START_OF_TESTS),
      ...options,
    });
  });
  afterEach(() => server?.stop());
  afterAll(() => database?.close());

  return {
    get api() {
      return createApi(server.url);
    },
    get context() {
      return server.context;
    },
  };
}
