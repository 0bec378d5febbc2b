import { LIMITS, type Api, type QueryOf } from '@barbershop/core';
import {
  and,
  desc,
  eq,
  gt,
  isNotNull,
  isNull,
  lt,
  max,
  ne,
  notInArray,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import { z } from 'zod';
import type { Context, Db } from '../../context';
import { STAFF_TOPICS, notifications, staffMembers, users } from '../../models';
import { ownerLocale } from '../../models/queries/owner-locale';
import { isClient, type Caller } from '../access';
import { decodeCursor, pageOf } from '../paging';
import { salonTopic } from '../salon-change';
import { waitFor } from '../wait-for';
import { stampOfOwnRecords } from './own-records';
import { isAbout } from './subjects';
import { readPosition } from './unread';
import { toNotification } from './wording';

export const pushTopic = (userId: string) => `push:${userId}`;

/** A deactivated barber may no longer learn who booked what. */
export const MAY_BE_READ = and(
  isNull(users.deletedAt),
  or(
    notInArray(notifications.topic, [...STAFF_TOPICS]),
    sql`(select reader.active from ${staffMembers} reader
      where reader.user_id = ${notifications.userId} and reader.salon_id = ${notifications.salonId})`,
  ),
);

const selectListed = (db: Db, where: SQL | undefined) =>
  db
    .select({
      notification: notifications,
      userId: users.id,
      locale: users.locale,
    })
    .from(notifications)
    .innerJoin(users, eq(users.id, notifications.userId))
    .where(and(where, MAY_BE_READ, ne(notifications.topic, 'withdrawn')));

type Listed = Awaited<ReturnType<typeof selectListed>>[number];

const toEntry = ({ notification, userId, locale }: Listed) => ({
  ...toNotification(notification, locale),
  userId,
});

const isFor = (userId: string) => eq(notifications.userId, userId);

/** Everything, whatever the Settings toggles say. */
export async function listNotifications(
  { db }: Context,
  userId: string,
  cursor: string | undefined,
) {
  const before = decodeCursor(cursor, z.tuple([z.int()]));
  const rows = await selectListed(
    db,
    and(isFor(userId), before && lt(notifications.position, before[0])),
  )
    .orderBy(desc(notifications.position))
    .limit(LIMITS.pageSize + 1);
  const page = pageOf(rows, LIMITS.pageSize, ({ notification }) => [
    notification.position,
  ]);
  const read = await readPosition(db, userId);
  const items = page.items.map((row) => ({
    ...toEntry(row),
    unread: row.notification.position > read,
  }));
  return { ...page, items };
}

/** All of them, oldest first, for a data export. */
export async function notificationsOf(
  { db }: Pick<Context, 'db'>,
  userId: string,
) {
  const rows = await selectListed(db, isFor(userId)).orderBy(
    notifications.position,
  );
  return rows.map(toEntry);
}

/** What was mailed to clients while they had no account, for a data export. */
export async function guestMailTo(db: Db, clientIds: string[]) {
  if (clientIds.length === 0) return [];
  const rows = await db
    .select({
      notification: notifications,
      locale: ownerLocale(notifications.salonId),
    })
    .from(notifications)
    .where(and(isNull(notifications.userId), isAbout(clientIds)))
    .orderBy(notifications.position);
  return rows.map(({ notification, locale }) =>
    toNotification(notification, locale),
  );
}

async function latestPush({ db }: Context, userId: string) {
  const [latest] = await db
    .select({ position: max(notifications.pushPosition) })
    .from(notifications)
    .where(and(isFor(userId), isNotNull(notifications.pushPosition)));
  return latest?.position ?? 0;
}

async function pushesAfter({ db }: Context, userId: string, since: number) {
  const rows = await selectListed(
    db,
    and(isFor(userId), gt(notifications.pushPosition, since)),
  )
    .orderBy(notifications.pushPosition)
    .limit(LIMITS.pageSize);
  const position = rows.at(-1)?.notification.pushPosition;
  if (!position) return undefined;
  rows.sort((a, b) => a.notification.position - b.notification.position);
  return { position, items: rows.map(toEntry) };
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
