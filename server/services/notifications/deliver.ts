import { setImmediate as yieldToRequests } from 'node:timers/promises';
import {
  membershipStatusAt,
  visitsLeft,
  type Notification,
  type NotificationSettings,
} from '@barbershop/core';
import type { Context } from '../../context';
import { notifications, type Channel } from '../../models';
import { anyOf } from '../../models/queries/appointments';
import { pushTopic } from './inbox';
import { claim, endOfQueue, settle, type Outcome } from './outbox';
import { selectSubjects, type Subject } from './subjects';
import { toMail, toNotification } from './wording';

/** Small enough that a slow transport finishes a batch within its lease. */
const BATCH_SIZE = { push: 50, mail: 10 };

const TOGGLES = {
  booking_update: 'bookingUpdates',
  reminder: 'reminders',
  membership_expiring: 'memberships',
  membership_exhausted: 'memberships',
} satisfies Record<Notification['kind'], keyof NotificationSettings>;

const isWanted = ({ notification, recipient }: Subject, channel: Channel) =>
  recipient.settings[TOGGLES[notification.kind]] &&
  (channel === 'push' || recipient.settings.email);

/** Time passes between queueing and sending, most of all in an outage. */
function isStale({ notification, booking, membership }: Subject, now: number) {
  switch (notification.topic) {
    case 'reminder':
      return (
        booking?.status !== 'confirmed' ||
        booking.startAt !== notification.startAt ||
        Date.parse(booking.startAt) <= now
      );
    case 'membership_expiring':
      return (
        !membership ||
        membershipStatusAt(membership, now) !== 'active' ||
        visitsLeft(membership) === 0
      );
    case 'membership_exhausted':
      return !membership || membershipStatusAt(membership, now) !== 'exhausted';
    default:
      return false;
  }
}

function send({ mail, push }: Context, channel: Channel, subject: Subject) {
  if (channel === 'mail') return mail.send(toMail(subject));
  const { sendAt, sentAt, ...message } = toNotification(subject);
  return push.send({ ...message, tokens: subject.recipient.pushTokens });
}

/** Users are served side by side. Each gets theirs in order, up to the first failure. */
async function sendAll(
  context: Context,
  channel: Channel,
  subjects: Subject[],
) {
  const sent: string[] = [];
  const queues = new Map<string, Promise<void>>();
  for (const subject of subjects) {
    const { id, userId } = subject.notification;
    const earlier = queues.get(userId) ?? Promise.resolve();
    const sending = earlier.then(async () => {
      await send(context, channel, subject);
      sent.push(id);
    });
    queues.set(userId, sending);
  }
  await Promise.all(
    [...queues.values()].map((queue) =>
      queue.catch((err) =>
        context.log.warn({ err, channel }, 'A notification was not taken'),
      ),
    ),
  );
  return sent;
}

const idsOf = (subjects: Subject[]) =>
  subjects.map(({ notification }) => notification.id);

async function deliverBatch(
  context: Context,
  channel: Channel,
  claimed: string[],
): Promise<Outcome> {
  const subjects = await selectSubjects(
    context.db,
    anyOf(notifications.id, claimed),
  ).orderBy(notifications.position);
  const now = context.clock.now();
  const stale = subjects.filter((subject) => isStale(subject, now));
  const due = subjects.filter(
    (subject) => !stale.includes(subject) && isWanted(subject, channel),
  );
  await yieldToRequests();
  const sent = await sendAll(context, channel, due);
  const failed = idsOf(due).filter((id) => !sent.includes(id));
  const outcome = { claimed, sent, failed, stale: idsOf(stale) };
  await settle(context, channel, outcome);
  if (channel === 'push') {
    for (const userId of new Set(due.map((one) => one.notification.userId)))
      context.signals.publish(pushTopic(userId));
  }
  return outcome;
}

/** Sends all that is due on one channel. It stops early when the channel looks down. */
export async function deliver(
  context: Context,
  channel: Channel,
  stopping: AbortSignal,
): Promise<void> {
  const size = BATCH_SIZE[channel];
  // Chasing what is queued meanwhile would cost a whole batch for each booking.
  const upTo = await endOfQueue(context, channel);
  while (upTo !== null && !stopping.aborted) {
    const claimed = await claim(context, channel, { size, upTo });
    if (claimed.length === 0) return;
    await yieldToRequests();
    const { failed } = await deliverBatch(context, channel, claimed);
    if (failed.length === size) return;
    await yieldToRequests();
  }
}
