import type { Attendance } from '@barbershop/core';
import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import { appointments, services, staffMembers } from '..';
import type { Db } from '../../context';
import { ITS_BARBER, ITS_SERVICE } from './appointments';

const countOf = (status: 'completed' | 'no_show') =>
  sql<number>`(count(*) filter (where ${eq(appointments.status, status)}) over ())::int`;

export async function attendanceOf(
  db: Db,
  clientProfileId: string,
): Promise<Attendance> {
  const isAttended = eq(appointments.status, 'completed');
  const [latest] = await db
    .select({
      visits: countOf('completed'),
      noShows: countOf('no_show'),
      startAt: appointments.startAt,
      serviceName: services.name,
      staffName: staffMembers.name,
    })
    .from(appointments)
    .innerJoin(services, ITS_SERVICE)
    .innerJoin(staffMembers, ITS_BARBER)
    .where(
      and(
        eq(appointments.clientProfileId, clientProfileId),
        inArray(appointments.status, ['completed', 'no_show']),
      ),
    )
    .orderBy(desc(isAttended), desc(appointments.startAt))
    .limit(1);
  if (!latest) return { visits: 0, noShows: 0, lastVisit: null };
  const { visits, noShows, ...lastVisit } = latest;
  return { visits, noShows, lastVisit: visits > 0 ? lastVisit : null };
}
