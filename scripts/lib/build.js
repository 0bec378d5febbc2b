import { buildServer } from './build-server.js';
import { buildWeb } from './build-web.js';
import { install } from './install.js';
import { fail } from './shell.js';

/** Each step is skipped when nothing that it depends on has changed. */
export async function build() {
  install();
  try {
    await buildServer();
    await buildWeb();
  } catch (error) {
    fail(error.message);
  }
}
