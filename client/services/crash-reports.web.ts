import { endpoints } from '@barbershop/core';
import { send } from './http';

/** The DSN is the server's setting, so one build of the web app serves every operator. */
async function loadSentry() {
  const endpoint = endpoints.getFeatures;
  const { data } = await send({ endpoint, request: {} }, undefined);
  const { sentryDsn } = endpoint.response.parse(data);
  if (!sentryDsn) return undefined;
  const sentry = await import('./sentry');
  sentry.start(sentryDsn);
  return sentry;
}

let loading: ReturnType<typeof loadSentry> | undefined;

export function startCrashReports() {
  // An app that starts offline goes without reports until its next start.
  loading = loadSentry().catch(() => undefined);
}

export const reportCrash = (error: unknown) =>
  void loading?.then((sentry) => sentry?.report(error));
