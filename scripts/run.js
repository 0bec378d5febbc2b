/** The `barbershop` command, in a checkout. It runs in this process, so signals reach it. */
import { build } from './lib/build.js';

await build();
await import('../dist/cli.js');
