/**
 * Only one process can open the embedded database, so `barbershop backup` asks
 * that process. Its address and password are in a file in the data folder:
 * whoever can read that could read the database anyway.
 */
import { randomUUID, timingSafeEqual } from 'node:crypto';
import { once } from 'node:events';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { get, type RequestListener } from 'node:http';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { Context } from '../context';
import { listen } from '../http/listen';
import { SetupError } from '../setup-error';
import { streamBackup } from './dump';
import { saveWhole } from './save-whole';

const addressFile = (folder: string) => join(folder, 'backup-address');

const isSame = (given: Buffer, secret: Buffer) =>
  given.length === secret.length && timingSafeEqual(given, secret);

export async function offerBackups({ db, log }: Context, folder: string) {
  const secretPath = `/${randomUUID()}`;
  const send: RequestListener = async (request, response) => {
    if (!isSame(Buffer.from(request.url ?? ''), Buffer.from(secretPath)))
      return void response.writeHead(404).end();
    await streamBackup(db, response).catch((err) => {
      log.error({ err }, 'A backup failed');
      response.destroy();
    });
  };
  const listener = await listen({ host: '127.0.0.1', port: 0 }, () => send);
  await writeFile(addressFile(folder), listener.url + secretPath, {
    mode: 0o600,
  });
  return async () => {
    await rm(addressFile(folder), { force: true });
    await listener.close();
  };
}

export const fetchBackup = (folder: string, file: string) =>
  saveWhole(file, async (draft) => {
    try {
      const url = await readFile(addressFile(folder), 'utf8');
      const [response] = await once(get(url, { agent: false }), 'response');
      if (response.statusCode !== 200) throw new Error('Refused');
      await pipeline(response, draft);
    } catch {
      throw new SetupError(
        `The process that is using ${folder} gave no backup. If it is starting, try again; otherwise see its log.`,
      );
    }
  });
