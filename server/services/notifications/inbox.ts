import { LIMITS, type Api, type QueryOf } from '@barbershop/core';
import { and, desc, eq, gt, isNotNull, lt, max } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { notifications } from '../../models';
import { isClient, type Caller } from '../access';
import { decodeCursor, pageOf } from '../paging';
import { salonTopic } from '../salon-change';
import { waitFor } from '../wait-for';
import { stampOfOwnRecords } from './own-records';
import { selectSubjects } from './subjects';
import { toNotification } from './wording';

export const pushTopic = (userId: string) => `push:${userId}`;

const isFor = (userId: string) => eq(notifications.userId, userId);

/** Everything, whatever the Settings toggles say. */
export async function listNotifications(
  { db }: Context,
  userId: string,
  cursor: string | undefined,
) {
  const before = decodeCursor(cursor, z.tuple([z.int()]));
  const rows = await selectSubjects(
    db,
    and(isFor(userId), before && lt(notifications.position, before[0])),
  )
    .orderBy(desc(notifications.position))
    .limit(LIMITS.pageSize + 1);
  const page = pageOf(rows, LIMITS.pageSize, ({ notification }) => [
    notification.position,
  ]);
  return { ...page, items: page.items.map(toNotification) };
}

/** All of them, oldest first, for a data export. */
export async function notificationsOf(
  { db }: Pick<Context, 'db'>,
  userId: string,
) {
  const rows = await selectSubjects(db, isFor(userId)).orderBy(
    notifications.position,
  );
  return rows.map(toNotification);
}

async function latestPush({ db }: Context, userId: string) {
  const [latest] = await db
    .select({ position: max(notifications.pushPosition) })
    .from(notifications)
    .where(and(isFor(userId), isNotNull(notifications.pushPosition)));
  return latest?.position ?? 0;
}

async function pushesAfter({ db }: Context, userId: string, since: number) {
  const rows = await selectSubjects(
    db,
    and(isFor(userId), gt(notifications.pushPosition, since)),
  )
    .orderBy(notifications.pushPosition)
    .limit(LIMITS.pageSize);
  const position = rows.at(-1)?.notification.pushPosition;
  if (!position) return undefined;
  rows.sort((a, b) => a.notification.position - b.notification.position);
  return { position, items: rows.map(toNotification) };
}

/** How an open app gets what the local transport has sent, and a client's app the changes that come with no push. */
export async function waitForPushes(
  context: Context,
  { id: userId, role, actors }: Caller,
  seen: QueryOf<Api['waitForPushes']>,
  signal: AbortSignal,
) {
  const salonTopics = actors
    .filter(isClient)
    .map(({ salonId }) => salonTopic(salonId));
  const readStamp = async () =>
    role === 'client' ? stampOfOwnRecords(context.db, userId) : undefined;
  const latest = await latestPush(context, userId);
  if (seen.since === undefined)
    return { position: latest, items: [], stamp: await readStamp() };

  // A position from before a restore may be ahead of every push to come.
  const noPush = { position: Math.min(seen.since, latest), items: [] };
  const news = await waitFor(
    context,
    [pushTopic(userId), ...salonTopics],
    signal,
    async () => {
      const pushes = await pushesAfter(context, userId, noPush.position);
      const stamp = seen.stamp && (await readStamp());
      if (pushes || stamp !== seen.stamp)
        return { ...(pushes ?? noPush), stamp };
    },
  );
  return news ?? { ...noPush, stamp: seen.stamp };
}
