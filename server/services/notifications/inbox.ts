import { LIMITS } from '@barbershop/core';
import { and, desc, eq, gt, isNotNull, lt, max } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { notifications } from '../../models';
import { decodeCursor, pageOf } from '../paging';
import { waitFor } from '../wait-for';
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

/** How an open app gets what the local transport has sent. */
export async function waitForPushes(
  context: Context,
  userId: string,
  since: number | undefined,
  signal: AbortSignal,
) {
  const latest = await latestPush(context, userId);
  if (since === undefined) return { position: latest, items: [] };
  // A position from before a restore may be ahead of every push to come.
  const position = Math.min(since, latest);
  const news = await waitFor(context, pushTopic(userId), signal, () =>
    pushesAfter(context, userId, position),
  );
  return news ?? { position, items: [] };
}
