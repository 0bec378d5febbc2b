import { eq, sql } from 'drizzle-orm';
import type { Db } from '../../context';
import {
  appointments,
  clientProfiles,
  memberships,
  notifications,
  salons,
} from '../../models';
import { prepared } from '../../models/queries/prepared';

const stampQuery = prepared((db) =>
  db
    .select({
      stamp: sql<string>`md5(coalesce(string_agg(concat_ws(' ', ${clientProfiles.id}, ${salons.version}, ${salons.closedAt}, ${salons.payoutStatus},
        (select sum(version) from ${appointments} where client_profile_id = ${clientProfiles.id}),
        (select array_agg(version order by position)
          from ${memberships} where client_profile_id = ${clientProfiles.id}),
        (select max(position) from ${notifications} where user_id = ${clientProfiles.userId})
      ), ',' order by ${clientProfiles.id}), ''))`,
    })
    .from(clientProfiles)
    .innerJoin(salons, eq(salons.id, clientProfiles.salonId))
    .where(eq(clientProfiles.userId, sql.placeholder('userId')))
    .prepare('own_records_stamp'),
);

/** Changes whenever a client's salons, bookings, memberships or messages do. */
export async function stampOfOwnRecords(db: Db, userId: string) {
  const [row] = await stampQuery(db).execute({ userId });
  return row?.stamp;
}
