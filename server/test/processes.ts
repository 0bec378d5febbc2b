import { describe } from 'vitest';
import { startServerProcess } from './launch';
import { POSTGRES_URL } from './postgres';
import { duringTest } from './scratch';
import { START_OF_TESTS } from './stand-in';

export * from './launch';
export { scratchPostgres } from './postgres';

export const describeWithPostgres = describe.skipIf(!POSTGRES_URL);

/** A stand-in process that ends with the test, with its clock stopped. */
export async function startForTest(options) {
  const server = await duringTest(startServerProcess(options));
  await server.api.setClock(START_OF_TESTS);
  return server;
}
