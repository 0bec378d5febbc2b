import type { Logger } from 'pino';
import type { Db } from '../../context';
import type { Signals } from '../signals';

export interface Database {
  db: Db;
  signals: Signals;
  close(): Promise<void>;
}

export const isPostgresUrl = (location: string) =>
  /^postgres(ql)?:\/\//.test(location);

/**
 * `location` is a PostgreSQL URL or a folder; without one the data stays in
 * memory. Only the driver in use is loaded.
 */
export async function openDatabase(
  location: string | undefined,
  log: Logger,
): Promise<Database> {
  if (location && isPostgresUrl(location)) {
    const { openPostgres } = await import('./postgres');
    return openPostgres(location, log);
  }
  const { openInFolder, openInMemory } = await import('./embedded');
  return location ? openInFolder(location, log) : openInMemory(log);
}
