import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { toIso } from '@barbershop/core';
import { isPostgresUrl } from '../adapters/database';
import { codeOf } from '../adapters/database/failures';
import { createLog } from '../adapters/log';
import { withDatabase } from '../modes/run';
import { locationOf, readSettings, storageSettings } from '../settings';
import { FolderInUse, SetupError } from '../setup-error';
import { writeBackup } from './dump';
import { fetchBackup } from './handover';
import { restoreBackup } from './restore';

interface Options {
  trial?: boolean;
}

const UNDEFINED_TABLE = '42P01';

const log = createLog('warn');

const locate = ({ trial }: Options) =>
  locationOf(trial ? 'trial' : 'live', readSettings(storageSettings));

const datedName = () =>
  `barbershop-${toIso(Date.now()).slice(0, 19).replaceAll(':', '')}.jsonl.gz`;

export async function backUp(name: string | undefined, options: Options) {
  const file = resolve(name ?? datedName());
  const location = locate(options);
  if (!isPostgresUrl(location) && !existsSync(location))
    throw new SetupError(
      `There is no data in ${location}. Check DATA_DIR, or add --trial for trial mode's data.`,
    );
  try {
    await withDatabase(location, log, ({ db }) => writeBackup(db, file));
  } catch (error) {
    if (codeOf(error) === UNDEFINED_TABLE)
      throw new SetupError(
        'This database holds no barbershop data. Check DATABASE_URL and DATA_DIR.',
      );
    if (!(error instanceof FolderInUse)) throw error;
    await fetchBackup(location, file);
  }
  console.log(`Saved ${file}`);
}

export async function restore(file: string, options: Options) {
  if (!existsSync(file)) throw new SetupError(`${file} does not exist.`);
  await withDatabase(locate(options), log, ({ db }) => restoreBackup(db, file));
  console.log(`Restored ${file}`);
}
