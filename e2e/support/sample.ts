import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { openDatabase } from '../../server/adapters/database';
import { createLog } from '../../server/adapters/log';
import { startStandIn } from '../../server/modes/stand-in';
import { createApi } from '../../server/test/api';
import { chromiumPath, seedSession } from './browser';

/** A Tuesday morning, so that every run shows the same salon. */
export const SAMPLE_DAY = '2027-02-09';
const NOW = Date.parse(`${SAMPLE_DAY}T11:20:00+01:00`);

const WEB =
  process.env.WEB_DIR ??
  fileURLToPath(new URL('../../client/dist', import.meta.url));

/** Runs `work` with the sample salon's owner, and a function that opens the app as them. */
export async function withSampleCalendar(sample, work) {
  const log = createLog('error');
  const database = await openDatabase(undefined, log);
  const options = { port: 0, log, sample, web: WEB, now: NOW };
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
