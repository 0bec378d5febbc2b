import { systemClock } from '../adapters/clock';
import { createLog } from '../adapters/log';
import { localMail } from '../adapters/mail';
import { localPush } from '../adapters/push';
import { offerBackups } from '../backup/handover';
import { LOOPBACK_ORIGIN } from '../http/guards';
import { startServer } from '../server';
import { locationOf, readSettings, trialSettings } from '../settings';
import { serveUntilSignal, withDatabase } from './run';

const printedMail = localMail(({ to, subject, text }) =>
  console.log(`\nMail to ${to}: ${subject}\n${text}\n`),
);

const printedPush = localPush(({ title, body }) =>
  console.log(`Push: ${title}: ${body}`),
);

export async function runTrial(webFolder: string): Promise<void> {
  const settings = readSettings(trialSettings);
  const log = createLog(settings.LOG_LEVEL ?? 'warn');
  const folder = locationOf('trial', settings);
  console.log(`Opening the sample salon in ${folder} ...`);
  await withDatabase(folder, log, async (database) => {
    const server = await startServer(database, {
      address: { host: settings.HOST, port: settings.PORT },
      clock: systemClock,
      log,
      mail: printedMail,
      push: printedPush,
      publicUrl: settings.PUBLIC_URL,
      owners: 'anyone',
      live: false,
      sample: 'small',
      rateLimits: true,
      scheduledJobs: true,
      http: {
        origins: [LOOPBACK_ORIGIN],
        trustProxy: settings.TRUST_PROXY,
        sentryDsn: settings.SENTRY_DSN,
        webFolder,
      },
    });
    const stopOffering = await offerBackups(server.context, folder);
    console.log('Mail and push are printed here, and only test cards work.');
    await serveUntilSignal(server, 'Trial mode');
    await stopOffering();
  });
}
