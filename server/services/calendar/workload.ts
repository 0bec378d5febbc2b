import { dateAt, toIso, type Workload } from '@barbershop/core';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { countBy } from 'es-toolkit/array';
import type { Context } from '../../context';
import { found } from '../../errors';
import { appointments, salons } from '../../models';
import type { StaffPlace } from '../access';
import { visibleTo } from '../appointments/access';
import {
  hasStatus,
  isUnsettled,
  needsAttention,
} from '../appointments/queries';
import { jsonList, millisOf } from './json-rows';

export async function readWorkload(
  { db, clock }: Context,
  place: StaffPlace,
): Promise<Workload> {
  const now = clock.now();
  const matching = (condition: SQL) =>
    sql`${appointments} where ${and(visibleTo(place), condition)}`;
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
        stranded: countOf(needsAttention(toIso(now))),
        unsettled: countOf(isUnsettled(now)),
      })
      .from(salons)
      .where(eq(salons.id, place.salonId)),
  );
  const requests: number[] = JSON.parse(pending);
  return {
    requests: requests.length,
    requestsByDate: countBy(requests, (start) => dateAt(start, timeZone)),
    ...counts,
  };
}
