import { dateAt, type Workload } from '@barbershop/core';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { countBy } from 'es-toolkit/array';
import type { Context } from '../../context';
import { found } from '../../errors';
import { appointments, salons } from '../../models';
import {
  NEEDS_ATTENTION,
  hasStatus,
  isToCall,
  isUnsettled,
} from '../../models/queries/appointments';
import { jsonList, millisOf } from '../../models/queries/json-rows';
import type { StaffActor } from '../access';
import { visibleTo } from '../appointments/access';

export async function readWorkload(
  { db, clock }: Context,
  actor: StaffActor,
): Promise<Workload> {
  const now = clock.now();
  const matching = (condition: SQL) =>
    sql`${appointments} where ${and(visibleTo(actor), condition)}`;
  const countOf = (condition: SQL) =>
    sql<number>`(select count(*)::int from ${matching(condition)})`;
  const { timeZone, pending, ...counts } = found(
    await db
      .select({
        timeZone: salons.timeZone,
        pending: jsonList(
          millisOf(appointments.startAt),
          matching(hasStatus('pending')),
        ),
        stranded: countOf(NEEDS_ATTENTION),
        toCall: countOf(isToCall(now)),
        unsettled: countOf(isUnsettled(now)),
      })
      .from(salons)
      .where(eq(salons.id, actor.salonId)),
  );
  const requests: number[] = JSON.parse(pending);
  return {
    requests: requests.length,
    requestsByDate: countBy(requests, (start) => dateAt(start, timeZone)),
    ...counts,
  };
}
