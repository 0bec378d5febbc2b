import { chromium } from '@playwright/test';
import { startServerProcess } from '../../server/test/launch';
import { chromiumPath, seedSession } from './browser';

/** Runs `work` with a function that opens a sample salon's calendar as its owner. */
export async function withSampleCalendar(sample, work) {
  const server = await startServerProcess({ sample, web: process.env.WEB_DIR });
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  try {
    const { body: owner } = await server.api.post('/auth/demo', {
      role: 'owner',
    });
    await work(async (device, path = '/') => {
      const page = await browser.newPage({ ...device, baseURL: server.url });
      await seedSession(page, owner);
      await page.goto(path);
      await page.getByTestId('grid').waitFor();
      await page.evaluate('document.fonts.ready');
      return page;
    });
  } finally {
    await browser.close();
    await server.kill();
  }
}
