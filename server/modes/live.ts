import { join } from 'node:path';
import { systemClock } from '../adapters/clock';
import { createLog } from '../adapters/log';
import { localPush } from '../adapters/push';
import { smtpMail } from '../adapters/smtp-mail';
import { startDailyBackups } from '../backup/daily';
import { offerBackups } from '../backup/handover';
import { startServer } from '../server';
import { liveSettings, locationOf, readSettings } from '../settings';
import { serveUntilSignal, withDatabase } from './run';

export async function runLive(webFolder: string): Promise<void> {
  const settings = readSettings(liveSettings);
  const log = createLog(settings.LOG_LEVEL ?? 'info');
  const location = locationOf('live', settings);
  const mail = smtpMail(settings.SMTP_URL, log, settings.MAIL_FROM);
  if (!settings.PUBLIC_URL)
    log.warn('PUBLIC_URL is not set, so mail has no links');
  await withDatabase(location, log, async (database) => {
    const server = await startServer(database, {
      address: { host: settings.HOST, port: settings.PORT },
      clock: systemClock,
      log,
      mail,
      publicUrl: settings.PUBLIC_URL,
      owners: settings.OWNERS,
      push: localPush(({ kind }) => log.debug({ kind }, 'Push')),
      live: true,
      rateLimits: true,
      scheduledJobs: true,
      http: {
        origins: settings.CORS_ORIGINS,
        trustProxy: settings.TRUST_PROXY,
        sentryDsn: settings.SENTRY_DSN,
        webFolder,
      },
    });
    // Not awaited: mail trouble must not keep the calendar from starting.
    void mail.check();
    const backupStops = settings.DATABASE_URL
      ? []
      : [
          await offerBackups(server.context, location),
          startDailyBackups(server.context, join(location, 'backups')),
        ];
    await serveUntilSignal(server, 'Live mode');
    await Promise.all(backupStops.map((stop) => stop()));
  });
}
