import { defineConfig } from '@playwright/test';
import { PHONE, chromiumPath } from './support/browser';

export default defineConfig({
  outputDir: process.env.E2E_OUTPUT ?? '../test-results',
  forbidOnly: Boolean(process.env.CI),
  // The report names a test that passes only the second time as flaky.
  retries: process.env.CI ? 1 : 0,
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath() },
  },
});
