import Constants from 'expo-constants';
import type * as SentryModule from './sentry';

let sentry: typeof SentryModule | undefined;

export function startCrashReports() {
  const dsn: unknown = Constants.expoConfig?.extra?.sentryDsn;
  if (typeof dsn !== 'string') return;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Without a DSN, none of the SDK runs.
  sentry = require('./sentry');
  sentry?.start(dsn);
}

/** For an error that a boundary caught, which the global handlers never see. */
export const reportCrash = (error: unknown) => sentry?.report(error);
