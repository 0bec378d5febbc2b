import { waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { api, openSalon, renderApp } from '@/test';
import { reportCrash, startCrashReports } from './crash-reports';

const reports = [];
const collector = createServer(async (request, response) => {
  reports.push(await text(request));
  response.end();
});

beforeAll(() => once(collector.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => collector.close().closeAllConnections());

test('is off without a DSN', () => {
  const handler = ErrorUtils.getGlobalHandler();
  startCrashReports();
  reportCrash(new Error('Not sent'));
  expect(ErrorUtils.getGlobalHandler()).toBe(handler);
  expect(globalThis.__SENTRY__).toBeUndefined();
});

test('reports where the app failed, with no card number, name, phone or token', async () => {
  Constants.expoConfig.extra.sentryDsn = `http://key@127.0.0.1:${collector.address().port}/1`;
  Constants.expoConfig.version = '1.2.3';
  // On any other engine the SDK would replace `Promise`.
  globalThis.HermesInternal = {
    hasPromise: () => true,
    enablePromiseRejectionTracker() {},
  };
  ErrorUtils.setGlobalHandler(() => {});
  startCrashReports();
  const { owner } = await openSalon(api);
  await renderApp({ account: owner });
  const secrets = ['4242424242424242', 'Kowalska', '600100200', owner.token];
  const typed = secrets.join(' ');

  ErrorUtils.reportFatalError(
    new RangeError(`${typed}\n    at ${typed} (/${typed}:1:1)`, {
      cause: new Error(typed),
    }),
  );
  reportCrash({ status: 422, typed });
  await waitFor(() => expect(reports).toHaveLength(2));

  for (const secret of [...secrets, owner.user.displayName, owner.email])
    expect(reports.join()).not.toContain(secret);
  const fatal = reports
    .map((envelope) => JSON.parse(envelope.split('\n')[2]))
    .find(({ level }) => level === 'fatal');
  const [{ type, stacktrace }] = fatal.exception.values;
  expect(fatal.release).toBe('barbershop@1.2.3');
  expect(type).toBe('RangeError');
  expect(stacktrace.frames).not.toEqual([]);
});
