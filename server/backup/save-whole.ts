import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import type { Writable } from 'node:stream';
import { codeOf } from '../adapters/database/failures';
import { SetupError } from '../setup-error';

export const DRAFT_SUFFIX = '.partial';

/** The file appears whole or not at all, and only its owner can read it. */
export async function saveWhole(
  file: string,
  write: (draft: Writable) => Promise<void>,
): Promise<void> {
  const cannotWrite = (cause: unknown) => {
    throw new SetupError(`Cannot write ${file} (${codeOf(cause)}).`);
  };
  const draft = `${file}.${randomUUID()}${DRAFT_SUFFIX}`;
  const stream = createWriteStream(draft, { mode: 0o600, flush: true });
  await once(stream, 'open').catch(cannotWrite);
  try {
    await write(stream);
    await rename(draft, file).catch(cannotWrite);
  } finally {
    stream.destroy();
    await rm(draft, { force: true });
  }
}
