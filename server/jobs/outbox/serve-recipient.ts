import { isRefusedForGood } from '../../adapters/mail';
import type { Context } from '../../context';
import {
  LEASE,
  MOST_ATTEMPTS,
  postpone,
  release,
  renewLease,
  type Delivery,
} from './deliveries';
import { invitationParcel } from './invitation-parcel';
import { noticeParcel } from './notice-parcel';
import type { Parcel } from './parcel';

export interface Shutdown {
  /** No further message is begun. */
  stopping: AbortSignal;
  /** The one under way is cut off. */
  cutting: AbortSignal;
}

const idsOf = (deliveries: Delivery[]) => deliveries.map(({ id }) => id);

async function attempt(
  { log }: Context,
  { id, channel, attempts }: Delivery,
  parcel: Parcel,
  signal: AbortSignal,
) {
  try {
    await parcel.send(signal);
    return 'sent';
  } catch (err) {
    const details = { err, channel, deliveryId: id };
    if (isRefusedForGood(err) || attempts + 1 >= MOST_ATTEMPTS) {
      log.warn(details, 'Gave up on a message');
      return 'refused';
    }
    log.warn(details, 'A message was not taken');
    return 'failed';
  }
}

/** Gives the function that stops renewing, and waits for a renewal under way. */
function keepLeased(context: Context, heldIds: () => string[]) {
  let renewal: Promise<void> | undefined;
  const timer = setInterval(() => {
    renewal = renewLease(context, heldIds()).catch((err) =>
      context.log.warn({ err }, 'A lease on the outbox was not renewed'),
    );
  }, LEASE / 3);
  return () => {
    clearInterval(timer);
    return renewal;
  };
}

/** Sends one recipient's messages in order, up to the first that has to wait. */
export async function serveRecipient(
  context: Context,
  claimed: Delivery[],
  { stopping, cutting }: Shutdown,
) {
  let waiting = claimed.toSorted((a, b) => a.position - b.position);
  let failed: Delivery | undefined;
  let startsBurst = false;
  const stopRenewing = keepLeased(context, () => idsOf(waiting));
  try {
    for (let next = waiting[0]; next && !stopping.aborted; next = waiting[0]) {
      const parcel = next.notificationId
        ? await noticeParcel(context, idsOf(waiting))
        : await invitationParcel(context, next);
      const outcome = parcel && (await attempt(context, next, parcel, cutting));
      if (outcome === 'failed') {
        failed = next;
        break;
      }
      await parcel?.finish({ wasSent: outcome === 'sent' });
      if (parcel?.startsBurst) startsBurst = true;
      const done = parcel?.ids ?? [next.id];
      waiting = waiting.filter(({ id }) => !done.includes(id));
    }
  } finally {
    await stopRenewing();
  }
  if (failed) await postpone(context, idsOf(waiting), failed.attempts + 1);
  else if (waiting.length > 0) await release(context, idsOf(waiting));
  return { startsBurst };
}
