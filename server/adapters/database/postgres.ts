import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Database } from '.';
import { SetupError } from '../../setup-error';
import { PostgresSignals } from './postgres-signals';
import { STALL_MS } from './stall-guard';

const CASING = 'snake_case';

export async function openPostgres(
  url: string,
  log: Logger,
): Promise<Database> {
  const connection = {
    connectionString: url,
    application_name: 'barbershop',
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
  const pool = new pg.Pool({
    ...connection,
    max: 10,
    idle_in_transaction_session_timeout: STALL_MS,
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
  await signals.connect().catch((error) => {
    throw new SetupError(
      `Cannot connect to PostgreSQL (${error.message || error.code}). Check DATABASE_URL.`,
    );
  });
  return {
    db,
    signals,
    async close() {
      await signals.close();
      await pool.end();
    },
  };
}
