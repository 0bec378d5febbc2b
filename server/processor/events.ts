import { eq } from 'drizzle-orm';
import type { ProcessorEvent } from '../adapters/payment-processor';
import type { Context, Db } from '../context';
import { Worker } from '../jobs/worker';
import { processorEvents } from '../models';
import { sign, SIGNATURE_HEADER } from './signature';

export type ProcessorOptions = Pick<Context, 'db' | 'signingKey' | 'log'>;

/** A real processor's event follows its answer, so this one's does too. */
const SEND_DELAY_MS = 400;
const LONGEST_RETRY_MS = 60_000;
const WEBHOOK_TIMEOUT_MS = 10_000;

/** Call it in the transaction of the change that it tells of. */
export async function recordEvent(tx: Db, event: ProcessorEvent) {
  await tx.insert(processorEvents).values({ body: JSON.stringify(event) });
}

/** Posts each recorded event to the webhook until it is taken. */
export function eventSender({ db, signingKey, log }: ProcessorOptions) {
  let webhookUrl: string | undefined;
  let failedRounds = 0;

  const isTaken = (url: string, body: string) =>
    fetch(url, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        [SIGNATURE_HEADER]: sign(body, signingKey),
      },
      body,
      signal: AbortSignal.timeout(WEBHOOK_TIMEOUT_MS),
    }).then(
      async (response) => {
        await response.body?.cancel();
        return response.ok;
      },
      () => false,
    );

  function retryLater(err?: unknown) {
    failedRounds += 1;
    log.warn({ err, failedRounds }, 'The webhook did not take an event');
    worker.wake(Math.min(SEND_DELAY_MS * 2 ** failedRounds, LONGEST_RETRY_MS));
  }

  async function sendAll(stopping: AbortSignal) {
    if (!webhookUrl) return;
    const events = await db
      .select()
      .from(processorEvents)
      .orderBy(processorEvents.position);
    let left = events.length;
    for (const { position, body } of events) {
      if (stopping.aborted) return;
      if (!(await isTaken(webhookUrl, body))) continue;
      await db
        .delete(processorEvents)
        .where(eq(processorEvents.position, position));
      left -= 1;
    }
    if (left > 0) retryLater();
    else failedRounds = 0;
  }

  const worker = new Worker(sendAll, retryLater);
  const sendSoon = () => worker.wake(SEND_DELAY_MS);
  return {
    sendSoon,
    sendNow: () => worker.run(),
    start(url: string) {
      webhookUrl = url;
      sendSoon();
    },
    stop: () => worker.stop(),
  };
}
