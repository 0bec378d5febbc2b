import { ownColumn, records, views } from '@barbershop/core';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { found } from '../../errors';
import { RawJson } from '../../http/route';
import {
  appointments,
  blocks,
  clientProfiles,
  datedHours,
  salons,
  services,
  staffMembers,
} from '../../models';
import { ITS_CLIENT, calendarColumns } from '../../models/queries/appointments';
import { BLOCKS_IN_RANGE } from '../../models/queries/blocks';
import { asBytes, jsonList, jsonRecord } from '../../models/queries/json-rows';
import {
  BOOKED_IN_RANGE,
  HOURS_IN_RANGE,
  TEAM,
  valuesOf,
} from '../../models/queries/load-schedule';
import { prepared } from '../../models/queries/prepared';
import { readSalon } from '../../models/queries/read-salon';
import type { StaffActor } from '../access';

const team = jsonList(jsonRecord(views.publicStaffMember, staffMembers), TEAM);

// Read once. With a join, a small salon's plan reads every service for each booking.
const serviceNames = sql`(select jsonb_object_agg(${services.id}, ${services.name})
  from ${services} where ${services.salonId} = ${sql.placeholder('salonId')})`;

const booked = jsonList(
  jsonRecord(views.calendarAppointment, {
    ...calendarColumns,
    serviceName: sql`${serviceNames} ->> ${appointments.serviceId}::text`,
  }),
  sql`${appointments}
    left join ${clientProfiles} on ${ITS_CLIENT}
    where ${BOOKED_IN_RANGE}
    order by ${appointments.startAt}, ${appointments.id}`,
);

const blocked = jsonList(
  jsonRecord(records.block, blocks),
  sql`${BLOCKS_IN_RANGE} order by ${blocks.startAt}, ${blocks.id}`,
);

const dated = jsonList(
  jsonRecord(records.datedHours, datedHours),
  sql`${HOURS_IN_RANGE} order by ${datedHours.date}, ${datedHours.staffId}`,
);

// One statement, so that the revision and the lists are of the same moment.
const calendarQuery = prepared((db) =>
  db
    .select({
      json: asBytes(
        sql`'{"revision":' || ${salons.revision} || ',"staff":' || ${team}
          || ',"datedHours":' || ${dated}
          || ',"blocks":' || ${blocked} || ',"appointments":' || ${booked} || '}'`,
      ),
    })
    .from(salons)
    .where(eq(salons.id, sql.placeholder('salonId')))
    .prepare('calendar'),
);

export async function readCalendar(
  { db }: Context,
  actor: StaffActor,
  dates: { from: string; to: string },
): Promise<RawJson> {
  const salon = await readSalon(db, actor.salonId);
  const { json } = found(
    await calendarQuery(db).execute(
      valuesOf(salon, { ...dates, staffId: ownColumn(actor) }),
    ),
  );
  return new RawJson(json);
}
