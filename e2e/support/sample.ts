import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { chromium } from '@playwright/test';
import { createLog } from '../../server/adapters/log';
import { createApi } from '../../server/test/api';
import { chromiumPath, seedSession } from './browser';

/** A Tuesday morning, so that every run shows the same salon. */
export const SAMPLE_DAY = '2027-02-09';
const NOW = Date.parse(`${SAMPLE_DAY}T11:20:00+01:00`);

const THIS_CHECKOUT = fileURLToPath(new URL('../..', import.meta.url));

/** Runs `work` with the sample salon's owner, and a function that opens the app as them. */
export async function withSampleCalendar(
  sample,
  work,
  checkout = THIS_CHECKOUT,
) {
  const load = (path) => import(pathToFileURL(join(checkout, path)).href);
  const { openDatabase } = await load('server/adapters/database/index.ts');
  const { startStandIn } = await load('server/modes/stand-in.ts');
  const log = createLog('error');
  const database = await openDatabase(undefined, log);
  const web = join(checkout, 'client/dist');
  const options = { port: 0, log, sample, web, now: NOW };
  const server = await startStandIn(database, options);
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  try {
    const api = createApi(server.url);
    const { body: owner } = await api.post('/auth/demo', { role: 'owner' });
    async function open(device, path = '/') {
      const page = await browser.newPage({ ...device, baseURL: server.url });
      await seedSession(page, owner);
      await page.goto(path);
      await page.getByTestId('grid').waitFor();
      await page.evaluate('document.fonts.ready');
      return page;
    }
    return await work(open, api.as(owner.token));
  } finally {
    await browser.close();
    await server.stop();
    await database.close();
  }
}
