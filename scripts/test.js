/** Runs every suite that this machine can, and says which it could not. */
import { setTimeout } from 'node:timers/promises';
import { build } from './lib/build.js';
import { findPostgres, startPostgres } from './lib/postgres.js';
import { announce, findProgram, runNpm } from './lib/shell.js';

const { TEST_DATABASE_URL, CHROMIUM_PATH } = process.env;
const allowsSkips = !process.argv.includes('--no-skips');

const npx = (args, env) => runNpm(['exec', '--no', '--', ...args], { env });

async function onPostgres() {
  const own = TEST_DATABASE_URL ? undefined : await startPostgres();
  try {
    return npx(['vitest', 'run', 'server'], {
      TEST_DATABASE_URL: TEST_DATABASE_URL || own.url,
    });
  } finally {
    own?.remove();
  }
}

const SUITES = [
  {
    name: 'Rules and server, on the embedded database',
    run: () => npx(['vitest', 'run'], { TEST_DATABASE_URL: '' }),
  },
  { name: 'Screens', run: () => runNpm(['test', '--workspace', 'client']) },
  {
    name: 'Server on PostgreSQL, with the race and restart tests',
    run: onPostgres,
    isPossible: !!(findPostgres() || (allowsSkips && TEST_DATABASE_URL)),
    advice:
      'install PostgreSQL (apt install postgresql, or brew install postgresql), or set TEST_DATABASE_URL',
  },
  {
    name: 'Flows in Chromium',
    run: () => npx(['playwright', 'test', '-c', 'e2e']),
    isPossible: !!(CHROMIUM_PATH || findProgram('chromium')),
    advice:
      'install Chromium (apt install chromium), or set CHROMIUM_PATH to it or to Chrome',
  },
];

// Ctrl+C ends the suite under way; this process stays to remove its PostgreSQL.
process.on('SIGINT', () => process.exit(130));

await build();
const report = [];
for (const { name, run, isPossible = true, advice } of SUITES) {
  if (!isPossible) {
    report.push(`SKIPPED  ${name}: ${advice}`);
    if (!allowsSkips) process.exitCode = 1;
    continue;
  }
  announce(name);
  const passed = await run();
  report.push(`${passed ? 'passed ' : 'FAILED '}  ${name}`);
  if (!passed) process.exitCode = 1;
  // Lets a Ctrl+C be heard before the next suite starts.
  await setTimeout(10);
}
console.log(`\n${report.join('\n')}`);
