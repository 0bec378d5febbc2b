import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,scripts}/**/*.test.ts'],
    // A worker's files share its modules and its embedded database.
    isolate: false,
    setupFiles: ['core/test/seed.ts'],
    restoreMocks: true,
    unstubEnvs: true,
    // These only catch a hang; no test measures time.
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000, interval: 25 } },
  },
});
