import type { RequestHandler } from 'express';
import type { Database } from './adapters/database';
import { loadSigningKey } from './adapters/signing-key';
import type { Context } from './context';
import { createApp, type AppOptions } from './http/app';
import { listen, type Address } from './http/listen';
import { startJobs } from './jobs';
import { migrate } from './models/migrate';
import { localProcessor } from './processor';
import { PAYMENT_WEBHOOK_PATH } from './routes/payment-webhook';

/** All that sets the three modes apart. */
interface Mode extends Pick<
  Context,
  'clock' | 'log' | 'mail' | 'push' | 'rateLimits' | 'owners' | 'publicUrl'
> {
  address: Address;
  /** A live server has no test processor and no demo sign-in. */
  live: boolean;
  sample?: 'small' | 'large';
  scheduledJobs: boolean;
  http: Omit<AppOptions, 'controls' | 'processor'>;
  controls?: (context: Context) => RequestHandler;
}

export interface RunningServer {
  url: string;
  context: Context;
  /** Finishes the work under way, and leaves the database open. */
  stop(): Promise<void>;
}

export async function startServer(
  { db, signals }: Database,
  mode: Mode,
): Promise<RunningServer> {
  await migrate(db);
  const { clock, log, mail, push, rateLimits, owners, publicUrl } = mode;
  const signingKey = await loadSigningKey(db);
  const processor = mode.live ? null : localProcessor({ db, signingKey, log });
  const context: Context = {
    db,
    signals,
    clock,
    log,
    mail,
    push,
    rateLimits,
    owners,
    publicUrl,
    signingKey,
    processor,
    demo: !mode.live,
    sentryDsn: mode.http.sentryDsn,
  };
  if (mode.sample) {
    const { loadSample } = await import('./sample');
    await loadSample(context, mode.sample);
  }

  const listener = await listen(mode.address, (stopping) =>
    createApp(context, stopping, {
      ...mode.http,
      controls: mode.controls?.(context),
      processor: processor?.router,
    }),
  );
  // Only a live server's mail leaves this machine.
  if (!mode.live) context.publicUrl ??= listener.url;
  processor?.start(listener.url + PAYMENT_WEBHOOK_PATH);
  const stopJobs = startJobs(context, { scheduled: mode.scheduledJobs });

  return {
    url: listener.url,
    context,
    async stop() {
      await processor?.stop();
      await listener.close();
      await stopJobs();
    },
  };
}
