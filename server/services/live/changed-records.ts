import { QUEUES, toIso, type Queue } from '@barbershop/core';
import { and, eq, isNull, or, sql } from 'drizzle-orm';
import { difference, union, uniqBy } from 'es-toolkit/array';
import type { Db } from '../../context';
import { appointments, blocks } from '../../models';
import { anyOf } from '../../models/queries/appointments';
import { inColumn } from '../../models/queries/json-rows';
import { prepared } from '../../models/queries/prepared';
import { IN_QUEUE, IN_VIEW, viewOf } from '../../models/queries/queues';
import type { StaffActor } from '../access';
import { selectListed } from '../appointments/lists';

const THEIR_CLIENTS = sql`array(select client_profile_id from ${appointments}
  where id = any(${sql.placeholder('ids')}::uuid[]))`;

// `is true` keeps a condition from choosing the index: the ids must, or the plan reads the history.
const bookingsQuery = prepared((db) => {
  const isIn = (queue: Queue) =>
    sql`(${IN_QUEUE[queue](sql.placeholder('now'))})`;
  const queues = QUEUES.map(
    (queue) => sql`case when ${isIn(queue)} then ${sql.raw(`'${queue}'`)} end`,
  );
  // A row in a queue counts its client's visits, so their other rows change with it.
  const candidates = sql`${sql.placeholder('ids')}::uuid[] || array(select id from ${appointments}
    where client_profile_id = any(${sql.placeholder('clientIds')}::uuid[] || ${THEIR_CLIENTS})
    and (${or(...QUEUES.map(isIn))}) is true)`;
  return selectListed(db, {
    queues: sql<
      Queue[]
    >`to_json(array_remove(array[${sql.join(queues, sql`, `)}], null))`,
  })
    .where(
      sql`${appointments.id} = any(${candidates}) and (${IN_VIEW}) is true`,
    )
    .prepare('changed_bookings');
});

// Their visits and their next booking show beside the bookings that are in view.
const sharedClientsQuery = prepared((db) =>
  db
    .selectDistinct({ id: sql<string>`${appointments.clientProfileId}` })
    .from(appointments)
    .where(
      sql`client_profile_id = any(${THEIR_CLIENTS}) and (${IN_VIEW}) is true`,
    )
    .prepare('shared_clients'),
);

/** Those of `ids` that `actor` may see, and what the queues show beside them. */
export async function readBookings(
  db: Db,
  actor: StaffActor,
  { ids, clientIds, now }: { ids: string[]; clientIds: string[]; now: number },
) {
  const values = { ...viewOf(actor), ids, clientIds, now: toIso(now) };
  const isNone = ids.length + clientIds.length === 0;
  const rows = isNone ? [] : await bookingsQuery(db).execute(values);
  const queued = rows.filter(({ queues }) => queues.length > 0);
  const hasChanged = ({ id }: { id: string }) => ids.includes(id);
  const elsewhere = difference(
    ids,
    rows.map(({ id }) => id),
  );
  const shared =
    elsewhere.length > 0
      ? await sharedClientsQuery(db).execute({ ...values, ids: elsewhere })
      : [];
  return {
    clientIds: union(
      clientIds,
      shared.map(({ id }) => id),
    ),
    appointments: rows.filter(hasChanged),
    queued: queued.filter(hasChanged),
    queuedClients: uniqBy(queued, (row) => row.clientProfileId),
  };
}

const blocksQuery = prepared((db) =>
  db
    .select()
    .from(blocks)
    .where(
      and(
        anyOf(blocks.id, sql.placeholder('ids')),
        eq(blocks.salonId, sql.placeholder('salonId')),
        or(isNull(blocks.staffId), inColumn(blocks.staffId)),
      ),
    )
    .prepare('changed_blocks'),
);

export const readBlocks = async (db: Db, actor: StaffActor, ids: string[]) =>
  ids.length > 0 ? blocksQuery(db).execute({ ...viewOf(actor), ids }) : [];
