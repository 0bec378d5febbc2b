import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { PHONE, chromiumPath } from './support/browser';

export default defineConfig({
  outputDir: process.env.E2E_OUTPUT ?? '../test-results',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: Math.max(2, Math.min(availableParallelism() - 1, 4)),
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
