import { MINUTE } from '@barbershop/core';
import type { Context } from '../context';
import { CHANNELS } from '../models';
import { cancelOverdueRequests } from '../services/appointments/overdue';
import { deleteExpiredCredentials } from '../services/auth/expired-credentials';
import { URGENT_MAIL_TOPIC } from '../services/auth/invitation-mail';
import { settleOwedRefunds } from '../services/payments/refunds';
import { windUpSalons } from '../services/privacy/wind-up';
import { OUTBOX_TOPIC } from '../services/salon-change';
import { pruneRequestKeys } from '../services/writes/forget';
import {
  expireMemberships,
  pruneNotifications,
  removeUnpaidMemberships,
  resumeSteps,
} from './clean-up';
import { Courier } from './outbox/courier';
import { queueAppointmentReminders, queueExpiryReminders } from './reminders';
import { Worker } from './worker';

/** Delivery waits for a lull, since it shares the embedded database's one connection. */
const QUIET_MS = 250;
/** Sends retries, and bounds the wait for a lull. */
const OUTBOX_EVERY_MS = 5000;
const TIMED_JOBS_EVERY_MS = MINUTE / 2;

type Job = (context: Context) => Promise<unknown>;

/** Lanes run side by side, so that a dead processor delays only its own. */
const LANES: Job[][] = [
  [
    async ({ processor }) => processor?.resendEvents(),
    removeUnpaidMemberships,
    settleOwedRefunds,
  ],
  [
    expireMemberships,
    resumeSteps,
    cancelOverdueRequests,
    queueAppointmentReminders,
    queueExpiryReminders,
    pruneNotifications,
    pruneRequestKeys,
    deleteExpiredCredentials,
  ],
  [windUpSalons],
];

/** One job's failure does not keep the rest from running. */
async function runLane(context: Context, jobs: Job[], stopping: AbortSignal) {
  const failures: unknown[] = [];
  for (const job of jobs) {
    if (stopping.aborted) break;
    await job(context).catch((error) => failures.push(error));
  }
  if (failures.length > 0) throw failures[0];
}

function createWorkers(context: Context) {
  const report = (err: unknown) => context.log.error({ err }, 'A job failed');
  return {
    timed: LANES.map(
      (jobs) =>
        new Worker((stopping) => runLane(context, jobs, stopping), report),
    ),
    outbox: CHANNELS.map((channel) => new Courier(context, channel, report)),
  };
}

/** Shared, so that a run on request waits for a send that is under way. */
const started = new WeakMap<Context, ReturnType<typeof createWorkers>>();

/** Runs every job that is due, then delivers what is queued. */
export async function runDueJobs(context: Context): Promise<void> {
  const { timed, outbox } = started.get(context) ?? createWorkers(context);
  for (const worker of [...timed, ...outbox]) await worker.run();
}

/** Delivers after each change and, when `scheduled`, runs the timed jobs and retries. */
export function startJobs(
  context: Context,
  { scheduled }: { scheduled: boolean },
): () => Promise<void> {
  const workers = createWorkers(context);
  const { timed, outbox } = workers;
  started.set(context, workers);
  const deliver = () => outbox.forEach((courier) => courier.wake());
  const lull = setTimeout(deliver, QUIET_MS).unref();
  const subscriptions = [
    context.signals.subscribe(OUTBOX_TOPIC, () => lull.refresh()),
    context.signals.subscribe(URGENT_MAIL_TOPIC, deliver),
  ];
  const retries = scheduled
    ? setInterval(deliver, OUTBOX_EVERY_MS).unref()
    : undefined;
  if (scheduled) timed.forEach((worker) => worker.repeat(TIMED_JOBS_EVERY_MS));
  return async () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    clearInterval(retries);
    clearTimeout(lull);
    started.delete(context);
    await Promise.all([...timed, ...outbox].map((worker) => worker.stop()));
  };
}
