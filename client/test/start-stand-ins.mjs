import { tsImport } from 'tsx/esm/api';

/** One stand-in for each worker, since a test may set its clock or break it. */
export default async function startStandIns({ maxWorkers }) {
  const { startServerProcess } = await tsImport(
    '../../server/test/launch.ts',
    import.meta.url,
  );
  globalThis.standIns = await Promise.all(
    Array.from({ length: maxWorkers }, () => startServerProcess()),
  );
  process.env.STAND_IN_URLS = globalThis.standIns.map(({ url }) => url).join();
}
