/** The `barbershop` command without a build, so that the stand-in starts quickly. */
import { install } from './lib/install.js';

install();
const { register } = await import('tsx/esm/api');
register();
await import('../server/cli.ts');
