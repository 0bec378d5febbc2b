import {
  DAY,
  LONGEST_BOOKING,
  ownColumn,
  records,
  toIso,
  views,
} from '@barbershop/core';
import { eq, sql } from 'drizzle-orm';
import type { Context, Db } from '../../context';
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
import {
  asBytes,
  jsonItems,
  jsonList,
  jsonRecord,
  sparseJsonRecord,
} from '../../models/queries/json-rows';
import {
  HOURS_IN_RANGE,
  TEAM,
  valuesOf,
} from '../../models/queries/load-schedule';
import { prepared } from '../../models/queries/prepared';
import { IN_VIEW } from '../../models/queries/queues';
import { readSalon } from '../../models/queries/read-salon';
import type { StaffActor } from '../access';

const team = jsonList(jsonRecord(views.publicStaffMember, staffMembers), TEAM);

// Read once. With a join, a small salon's plan reads every service for each booking.
const serviceNames = sql`(select jsonb_object_agg(${services.id}, ${services.name})
  from ${services} where ${services.salonId} = ${sql.placeholder('salonId')})`;

const booked = jsonItems(
  sparseJsonRecord(views.calendarAppointment, ['clientProfileId'], {
    ...calendarColumns,
    serviceName: sql`${serviceNames} ->> ${appointments.serviceId}::text`,
  }),
  sql`${appointments}
    left join ${clientProfiles} on ${ITS_CLIENT}
    where ${IN_VIEW} and ${appointments.endAt} > ${sql.placeholder('start')}
      and ${appointments.startAt} >= ${sql.placeholder('startsFrom')}
      and ${appointments.startAt} < ${sql.placeholder('startsBefore')}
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
      revision: salons.revision,
      head: asBytes(
        sql`concat('{"revision":', ${salons.revision}, ',"staff":', ${team},
          ',"datedHours":', ${dated}, ',"blocks":', ${blocked}, ',"appointments":[')`,
      ),
      bookings: asBytes(booked),
    })
    .from(salons)
    .where(eq(salons.id, sql.placeholder('salonId')))
    .prepare('calendar'),
);

const laterQuery = prepared((db) =>
  db
    .select({ revision: salons.revision, bookings: asBytes(booked) })
    .from(salons)
    .where(eq(salons.id, sql.placeholder('salonId')))
    .prepare('calendar_later'),
);

/** Other salons' requests get their turn between two parts. A week is one, also with a clock change. */
const PART = 7.5 * DAY;

/** Undefined if the salon changed between two parts. */
async function readInParts(
  db: Db,
  values: ReturnType<typeof valuesOf>,
  part: number,
) {
  const [start, end] = [Date.parse(values.start), Date.parse(values.end)];
  const partFrom = (from: number) => ({
    ...values,
    startsFrom: toIso(from === start ? from - LONGEST_BOOKING : from),
    startsBefore: toIso(Math.min(from + part, end)),
  });
  const first = found(await calendarQuery(db).execute(partFrom(start)));
  const parts = [first.bookings];
  for (let from = start + part; from < end; from += part) {
    const later = found(await laterQuery(db).execute(partFrom(from)));
    if (later.revision !== first.revision) return undefined;
    parts.push(later.bookings);
  }
  const items = parts
    .filter(({ length }) => length > 0)
    .flatMap((bookings) => [Buffer.from(','), bookings])
    .slice(1);
  return Buffer.concat([first.head, ...items, Buffer.from(']}')]);
}

export async function readCalendar(
  { db }: Context,
  actor: StaffActor,
  dates: { from: string; to: string },
): Promise<RawJson> {
  const salon = await readSalon(db, actor.salonId);
  const values = valuesOf(salon, { ...dates, staffId: ownColumn(actor) });
  // In a salon that keeps changing, the parts grow until there is only one.
  for (let part = PART; ; part *= 1.5) {
    const json = await readInParts(db, values, part);
    if (json) return new RawJson(json);
  }
}
