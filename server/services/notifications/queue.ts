import { toIso, type Notification } from '@barbershop/core';
import { sql } from 'drizzle-orm';
import type { Db } from '../../context';
import { CHANNELS, type NotificationTopic } from '../../models';
import { preparedSql } from '../../models/queries/prepared';
import type { SalonChange } from '../salon-change';

interface Notice {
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

const insertRows = preparedSql(
  'queue_notices',
  sql`with queued as (
      insert into notifications (user_id, salon_id, kind, topic, ref_id, start_at, send_at)
      select *, ${sql.placeholder('now')}::timestamptz
      from json_to_recordset(${sql.placeholder('rows')}::text::json) as notice (
        "userId" uuid, "salonId" uuid, kind text, topic text, "refId" uuid, "startAt" timestamptz
      )
      on conflict do nothing
      returning id, user_id, position
    )
    insert into deliveries (notification_id, user_id, position, channel)
    select id, user_id, position, unnest(${sql.param(CHANNELS)}::text[]) from queued`,
);

/** A reminder that has been queued before is left out. */
export async function insertNotices(
  db: Db,
  notices: readonly (Notice & { salonId: string })[],
  now: number,
): Promise<void> {
  if (notices.length === 0) return;
  const rows = notices.map((notice) => ({
    ...notice,
    kind: kindOf(notice.topic),
  }));
  await insertRows(db, { rows: JSON.stringify(rows), now: toIso(now) });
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
