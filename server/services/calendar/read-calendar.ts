import { toIso } from '@barbershop/core';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { found } from '../../errors';
import { JsonText } from '../../http/route';
import {
  appointments,
  blocks,
  clientProfiles,
  salons,
  services,
  staffMembers,
} from '../../models';
import { ownColumn, type StaffPlace } from '../access';
import {
  ITS_CLIENT,
  ITS_SERVICE,
  calendarColumns,
} from '../appointments/queries';
import { BLOCKS_IN_RANGE, publicBlockFields } from '../blocks/queries';
import { prepared } from '../prepared';
import { jsonRows } from './json-rows';
import { BOOKED_IN_RANGE, TEAM, valuesOf } from './load-schedule';
import { readSalon } from './read-salon';

const { id, salonId, userId, role, name, serviceIds, workingHours, active } =
  staffMembers;

const shown = calendarColumns(sql.placeholder('now'));

// One statement, so that the revision and the lists are of the same moment.
const calendarQuery = prepared((db) =>
  db
    .select({
      revision: salons.revision,
      staff: jsonRows(
        { id, salonId, userId, role, name, serviceIds, workingHours, active },
        TEAM,
      ),
      appointments: jsonRows(
        { ...shown, needsAttention: sql`${shown.needsAttention}::text` },
        sql`${appointments}
          join ${clientProfiles} on ${ITS_CLIENT}
          join ${services} on ${ITS_SERVICE}
          where ${BOOKED_IN_RANGE}
          order by ${appointments.startAt}, ${appointments.id}`,
      ),
      blocks: jsonRows(
        publicBlockFields(getTableColumns(blocks)),
        sql`${BLOCKS_IN_RANGE} order by ${blocks.startAt}, ${blocks.id}`,
      ),
    })
    .from(salons)
    .where(eq(salons.id, sql.placeholder('salonId')))
    .prepare('calendar'),
);

export async function readCalendar(
  { db, clock }: Context,
  place: StaffPlace,
  dates: { from: string; to: string },
): Promise<JsonText> {
  const salon = await readSalon(db, place.salonId);
  const parts = found(
    await calendarQuery(db).execute({
      ...valuesOf(salon, { ...dates, staffId: ownColumn(place) }),
      now: toIso(clock.now()),
    }),
  );
  return new JsonText(
    `{"revision":${parts.revision},"staff":${parts.staff},"appointments":${parts.appointments},"blocks":${parts.blocks}}`,
  );
}
