import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { SetupError } from '../../setup-error';

export class FolderInUse extends SetupError {
  constructor(folder: string) {
    super(
      `Another barbershop process is using ${folder}. Stop it, choose another DATA_DIR, or use PostgreSQL for several processes.`,
    );
  }
}

/**
 * The operating system holds the lock, so a busy process keeps it and a killed
 * one loses it at once. Gives the function that releases it.
 */
export function lockFolder(folder: string): () => void {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const file = openSync(join(folder, 'lock'), 'a');
  if (tryLock(file)) return () => closeSync(file);
  closeSync(file);
  throw new FolderInUse(folder);
}
