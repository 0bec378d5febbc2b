import { toIso, type Notification } from '@barbershop/core';
import { sql } from 'drizzle-orm';
import type { Db } from '../../context';
import {
  CHANNELS,
  deliveries,
  notifications,
  type NotificationTopic,
} from '../../models';
import type { SalonChange } from '../salon-change';

export interface Notice {
  userId: string;
  topic: NotificationTopic;
  refId: string;
  startAt?: string | null;
}

const kindOf = (topic: NotificationTopic): Notification['kind'] =>
  topic === 'reminder' ||
  topic === 'membership_expiring' ||
  topic === 'membership_exhausted'
    ? topic
    : 'booking_update';

/** One statement. A reminder that has been queued before is left out. */
export async function insertNotices(
  db: Db,
  notices: readonly (Notice & { salonId: string })[],
  now: number,
): Promise<void> {
  if (notices.length === 0) return;
  const { id, userId, position } = notifications;
  const queued = db
    .insert(notifications)
    .values(
      notices.map((notice) => ({
        ...notice,
        kind: kindOf(notice.topic),
        sendAt: toIso(now),
      })),
    )
    .onConflictDoNothing()
    .returning({ id, userId, position });
  await db.execute(sql`
    with queued as ${queued}
    insert into ${deliveries} (notification_id, user_id, position, channel)
    select id, user_id, position, unnest(${sql.param(CHANNELS)}::text[]) from queued
  `);
}

/** They are sent after the commit, so a failed send cannot fail the change. */
export const queueNotifications = (
  { tx, salon, now }: SalonChange,
  notices: readonly Notice[],
) =>
  insertNotices(
    tx,
    notices.map((notice) => ({ ...notice, salonId: salon.id })),
    now,
  );
