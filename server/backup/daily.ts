import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { MINUTE, toIso } from '@barbershop/core';
import type { Context } from '../context';
import { streamBackup } from './dump';
import { DRAFT_SUFFIX, saveWhole } from './save-whole';

const KEPT = 7;
const CHECK_EVERY = 10 * MINUTE;
const DAILY_NAME = /^daily-\d{4}-\d\d-\d\d\.jsonl\.gz$/;

/** Writes the backup of today (in UTC) unless it is there, and keeps the newest few. */
export async function keepDailyBackups(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  folder: string,
): Promise<void> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const today = `daily-${toIso(clock.now()).slice(0, 10)}.jsonl.gz`;
  const names = await readdir(folder);
  if (names.includes(today)) return;
  await saveWhole(join(folder, today), (draft) => streamBackup(db, draft));
  const older = names.filter((name) => DAILY_NAME.test(name)).sort();
  const leftByKills = names.filter(
    (name) => name.startsWith('daily-') && name.endsWith(DRAFT_SUFFIX),
  );
  for (const name of [...older.slice(0, 1 - KEPT), ...leftByKills])
    await rm(join(folder, name));
}

export function startDailyBackups(context: Context, folder: string) {
  const check = () =>
    keepDailyBackups(context, folder).catch((err) =>
      context.log.error({ err }, 'The daily backup failed'),
    );
  let running = check();
  const timer = setInterval(() => (running = running.then(check)), CHECK_EVERY);
  return () => {
    clearInterval(timer);
    return running;
  };
}
