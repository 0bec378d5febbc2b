/** Runs from source, so that tests need no build. */
import { install } from './lib/install.js';

install();
const { register } = await import('tsx/esm/api');
register();
process.argv.splice(2, 0, 'stand-in');
await import('../server/cli.ts');
