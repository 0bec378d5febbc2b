/** The state of the outbox. It is all in the database, so a restart loses nothing. */
import { LIMITS, MINUTE, toIso } from '@barbershop/core';
import { eq, inArray, max, sql } from 'drizzle-orm';
import type { Context, Db } from '../../context';
import { deliveries, pushPositions, type Channel } from '../../models';
import { anyOf } from '../../models/queries/appointments';
import { prepared, preparedSql } from '../../models/queries/prepared';
import { OUTBOX_LOCK } from '../../services/notifications/forget';

/** How long a process that has died while sending keeps others from its claim. A live one renews it. */
export const LEASE = 30_000;
export const FIRST_RETRY = 5000;
const LONGEST_RETRY = 10 * MINUTE;
/** About two days. */
export const MOST_ATTEMPTS = 300;

export type Delivery = typeof deliveries.$inferSelect;

const given = sql.placeholder;

const endQuery = prepared((db) =>
  db
    .select({ position: max(deliveries.position) })
    .from(deliveries)
    .where(eq(deliveries.channel, given('channel')))
    .prepare('end_of_outbox'),
);

/** The position of the newest delivery, or null when there is none. */
export async function endOfQueue({ db }: Context, channel: Channel) {
  const [end] = await endQuery(db).execute({ channel });
  return end?.position ?? null;
}

/** Whoever holds a recipient's oldest delivery holds the rest, or "confirmed" could follow "cancelled". */
const CLAIMABLE = sql`array(
  select theirs.id
  from (
    select recipient_id, channel from deliveries oldest
    where channel = ${given('channel')} and position <= ${given('upTo')}
      and (retry_at is null or retry_at <= ${given('now')})
      and recipient_id <> all(${given('except')}::uuid[])
      and not exists (
        select from deliveries earlier
        where earlier.recipient_id = oldest.recipient_id and earlier.channel = oldest.channel
          and earlier.position < oldest.position offset 0)
    order by position limit ${given('recipients')}
    for update skip locked
  ) due, lateral (
    select id from deliveries
    where recipient_id = due.recipient_id and channel = due.channel
    order by position limit ${LIMITS.batch}
    for update skip locked
  ) theirs)`;

const claimQuery = prepared((db) =>
  db
    .update(deliveries)
    .set({ retryAt: sql`${given('leaseEnd')}` })
    .where(sql`${deliveries.id} = any(${CLAIMABLE})`)
    .returning()
    .prepare('claim_deliveries'),
);

interface Wanted {
  channel: Channel;
  recipients: number;
  except: string[];
  upTo: number;
}

/** Leases the deliveries of the recipients who have waited longest. */
export const claim = ({ db, clock }: Context, wanted: Wanted) =>
  claimQuery(db).execute({
    ...wanted,
    now: toIso(clock.now()),
    leaseEnd: toIso(clock.now() + LEASE),
  });

/** Passes over rows that an erasure is deleting, since waiting for them could deadlock. */
async function updateEach(
  db: Db,
  ids: string[],
  values: Partial<typeof deliveries.$inferInsert>,
) {
  const free = db
    .select({ id: deliveries.id })
    .from(deliveries)
    .where(anyOf(deliveries.id, ids))
    .for('update', { skipLocked: true });
  await db.update(deliveries).set(values).where(inArray(deliveries.id, free));
}

export const renewLease = ({ db, clock }: Context, ids: string[]) =>
  updateEach(db, ids, { retryAt: toIso(clock.now() + LEASE) });

export const release = ({ db }: Context, ids: string[]) =>
  updateEach(db, ids, { retryAt: null });

export const bindAsDigest = ({ db }: Context, ids: string[]) =>
  updateEach(db, ids, { digestId: ids[0] });

/** The first of `ids` has failed for the `attempts`-th time, and the rest wait behind it. */
export async function postpone(
  { db, clock }: Context,
  ids: string[],
  attempts: number,
) {
  const delay = Math.min(FIRST_RETRY * 2 ** (attempts - 1), LONGEST_RETRY);
  const retryAt = toIso(clock.now() + delay);
  await updateEach(db, ids.slice(1), { retryAt: null });
  await updateEach(db, ids.slice(0, 1), { attempts, retryAt });
}

const settleRows = preparedSql(
  'settle_deliveries',
  sql`with alone as materialized (select pg_advisory_xact_lock(${OUTBOX_LOCK})),
    settled as (
      delete from deliveries where id = any(${given('ids')}::uuid[]) and exists (select from alone)
      returning notification_id, channel
    )
    update notifications
    set sent_at = coalesce(sent_at, ${given('now')}),
      push_position = case when channel = 'push' then nextval(${pushPositions.seqName}) else push_position end
    from settled where id = notification_id and ${given('wasSent')}`,
);

/** A crash between the send and this costs a repeat of that one message, never its loss. */
export const settle = (
  { db, clock }: Context,
  ids: string[],
  { wasSent }: { wasSent: boolean },
) => settleRows(db, { ids, wasSent, now: toIso(clock.now()) });
