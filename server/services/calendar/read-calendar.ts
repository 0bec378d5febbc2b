import { ownColumn, records, toIso, views } from '@barbershop/core';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { found } from '../../errors';
import { RawJson } from '../../http/route';
import {
  appointments,
  blocks,
  clientProfiles,
  salons,
  services,
  staffMembers,
} from '../../models';
import { ITS_CLIENT, calendarColumns } from '../../models/queries/appointments';
import { BLOCKS_IN_RANGE } from '../../models/queries/blocks';
import { asBytes, jsonList, jsonRecord } from '../../models/queries/json-rows';
import {
  BOOKED_IN_RANGE,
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
    ...calendarColumns(sql.placeholder('now')),
    serviceName: sql`${serviceNames} ->> ${appointments.serviceId}::text`,
  }),
  sql`${appointments}
    join ${clientProfiles} on ${ITS_CLIENT}
    where ${BOOKED_IN_RANGE}
    order by ${appointments.startAt}, ${appointments.id}`,
);

const blocked = jsonList(
  jsonRecord(records.block, blocks),
  sql`${BLOCKS_IN_RANGE} order by ${blocks.startAt}, ${blocks.id}`,
);

// One statement, so that the revision and the lists are of the same moment.
const calendarQuery = prepared((db) =>
  db
    .select({
      json: asBytes(
        sql`'{"revision":' || ${salons.revision} || ',"staff":' || ${team}
          || ',"blocks":' || ${blocked} || ',"appointments":' || ${booked} || '}'`,
      ),
    })
    .from(salons)
    .where(eq(salons.id, sql.placeholder('salonId')))
    .prepare('calendar'),
);

export async function readCalendar(
  { db, clock }: Context,
  actor: StaffActor,
  dates: { from: string; to: string },
): Promise<RawJson> {
  const salon = await readSalon(db, actor.salonId);
  const { json } = found(
    await calendarQuery(db).execute({
      ...valuesOf(salon, { ...dates, staffId: ownColumn(actor) }),
      now: toIso(clock.now()),
    }),
  );
  return new RawJson(json);
}
