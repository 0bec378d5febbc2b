import { toIso } from '@barbershop/core';
import { sql } from 'drizzle-orm';
import type { Db } from '../../context';
import {
  CHANNELS,
  clientProfiles,
  salons,
  type NotificationRow,
} from '../../models';
import { TAKES_MAIL } from '../../models/client-reach';
import { preparedSql } from '../../models/queries/prepared';
import { kindOf } from './topics';

interface Recipient {
  userId: string | null;
  /** Null when there is nobody to tell. */
  recipientId: string | null;
}

type Notice = Recipient &
  Pick<NotificationRow, 'salonId' | 'topic' | 'refId' | 'startAt' | 'facts'>;

export const CLIENT_AS_RECIPIENT = {
  userId: sql<string | null>`${clientProfiles.userId}`,
  recipientId: sql<
    string | null
  >`coalesce(${clientProfiles.userId}, case when ${TAKES_MAIL} then ${clientProfiles.id} end)`,
};

export const SALON_FACTS = {
  salon: salons.name,
  timeZone: salons.timeZone,
  currency: salons.currency,
};

const insertRows = preparedSql(
  'queue_notices',
  sql`with notice as materialized (
      select gen_random_uuid() as id, *
      from json_to_recordset(${sql.placeholder('rows')}::text::json) as given (
        "userId" uuid, "recipientId" uuid, "salonId" uuid, kind text, topic text,
        "refId" uuid, "startAt" timestamptz, facts jsonb
      )
    ), queued as (
      insert into notifications (id, user_id, salon_id, kind, topic, ref_id, start_at, facts, send_at)
      select id, "userId", "salonId", kind, topic, "refId", "startAt", facts, ${sql.placeholder('now')}::timestamptz
      from notice
      on conflict do nothing
      returning id, position
    )
    insert into deliveries (notification_id, recipient_id, channel)
    select id, "recipientId", channel
    from queued join notice using (id), unnest(${sql.param(CHANNELS)}::text[]) as channel
    where channel = 'mail' or ("userId" is not null and topic <> 'withdrawn')
    order by position`,
);

/**
 * They are sent after the commit, so a failed send cannot fail a change.
 * A reminder that has been queued before is left out.
 */
export async function queueNotices(
  db: Db,
  notices: readonly Notice[],
  now: number,
): Promise<void> {
  const rows = notices
    .filter(({ recipientId }) => recipientId)
    .map((notice) => ({ ...notice, kind: kindOf(notice.topic) }));
  if (rows.length === 0) return;
  await insertRows(db, { rows: JSON.stringify(rows), now: toIso(now) });
}
