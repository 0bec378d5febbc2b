import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { FolderInUse, SetupError } from '../../setup-error';
import { codeOf } from './failures';

function openLockFile(folder: string) {
  try {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    return openSync(join(folder, 'lock'), 'a');
  } catch (error) {
    throw new SetupError(
      `Cannot write to ${folder} (${codeOf(error)}). Check DATA_DIR.`,
    );
  }
}

/**
 * The operating system holds the lock, so a busy process keeps it and a killed
 * one loses it at once. Gives the function that releases it.
 */
export function lockFolder(folder: string): () => void {
  const file = openLockFile(folder);
  if (tryLock(file)) return () => closeSync(file);
  closeSync(file);
  throw new FolderInUse(folder);
}
