import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Database } from '.';
import { SetupError } from '../../setup-error';
import { codeOf } from './failures';
import { PostgresSignals } from './postgres-signals';
import { watchForSilence } from './silence-watch';
import { STALL_MS } from './stall-guard';

const CASING = 'snake_case';

const sessionOf = async (client: pg.PoolClient) =>
  (await client.query<{ id: number }>('select pg_backend_pid() as id')).rows[0]
    ?.id;

/**
 * Listening and prepared statements need each connection to keep a session of its
 * own. A pooler in another mode gives two connections one, or one connection two.
 */
async function requireOwnSessions(pool: pg.Pool) {
  const clients: pg.PoolClient[] = [];
  try {
    while (clients.length < 2) clients.push(await pool.connect());
    const sessions = [];
    for (const client of clients)
      sessions.push(await sessionOf(client), await sessionOf(client));
    const [first, firstAgain, second] = sessions;
    if (first === firstAgain && first !== second) return;
    throw new SetupError(
      'DATABASE_URL leads to a pooler that shares sessions. Set pool_mode = session there, or connect to PostgreSQL directly.',
    );
  } finally {
    clients.forEach((client) => client.release());
  }
}

export async function openPostgres(
  url: string,
  log: Logger,
): Promise<Database> {
  const settings = {
    connectionString: url,
    application_name: 'barbershop',
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
  const { connection, stop: stopWatching } = watchForSilence(settings, log);
  const pool = new pg.Pool({
    ...connection,
    max: 10,
    // As a startup parameter, PgBouncer would refuse it.
    onConnect: (client) =>
      client.query(`set idle_in_transaction_session_timeout = ${STALL_MS}`),
  });
  pool.on('error', (err) => log.warn({ err }, 'Lost a database connection'));
  // Unheard, this ends the process. The query under way rejects with it anyway.
  pool.on('connect', (client) => client.on('error', () => {}));

  const db = drizzle({ client: pool, casing: CASING });
  // Drizzle never gives a connection back when BEGIN fails, as in a restart.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    try {
      return await drizzle({ client, casing: CASING }).transaction(
        work,
        config,
      );
    } finally {
      client.release();
    }
  };

  const signals = new PostgresSignals(connection, log);
  async function close() {
    await signals.close();
    await pool.end();
    await stopWatching();
  }
  try {
    await requireOwnSessions(pool);
    await signals.connect();
  } catch (error) {
    await close();
    if (error instanceof SetupError || !(error instanceof Error)) throw error;
    throw new SetupError(
      `Cannot connect to PostgreSQL (${error.message || codeOf(error)}). Check DATABASE_URL.`,
    );
  }
  return { db, signals, close };
}
