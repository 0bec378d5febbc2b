import { dateAt, toIso, type Queue, type Workload } from '@barbershop/core';
import { eq, sql } from 'drizzle-orm';
import { countBy } from 'es-toolkit/array';
import type { Db } from '../../context';
import { found } from '../../errors';
import { appointments, salons } from '../../models';
import { jsonList, millisOf } from '../../models/queries/json-rows';
import { prepared } from '../../models/queries/prepared';
import { IN_QUEUE, IN_VIEW, viewOf } from '../../models/queries/queues';
import type { StaffActor } from '../access';

const rowsOf = (queue: Queue) =>
  sql`${appointments} where ${IN_VIEW} and ${IN_QUEUE[queue](sql.placeholder('now'))}`;

const countOf = (queue: Queue) =>
  sql<number>`(select count(*)::int from ${rowsOf(queue)})`;

const workloadQuery = prepared((db) =>
  db
    .select({
      timeZone: salons.timeZone,
      pending: jsonList(millisOf(appointments.startAt), rowsOf('requests')),
      stranded: countOf('stranded'),
      toCall: countOf('toCall'),
      unsettled: countOf('unsettled'),
    })
    .from(salons)
    .where(eq(salons.id, sql.placeholder('salonId')))
    .prepare('workload'),
);

export async function readWorkload(
  db: Db,
  actor: StaffActor,
  now: number,
): Promise<Workload> {
  const { timeZone, pending, ...counts } = found(
    await workloadQuery(db).execute({ ...viewOf(actor), now: toIso(now) }),
  );
  const requests: number[] = JSON.parse(pending);
  return {
    requests: requests.length,
    requestsByDate: countBy(requests, (start) => dateAt(start, timeZone)),
    ...counts,
  };
}
