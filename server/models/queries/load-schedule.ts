import {
  Schedule,
  dateAt,
  rangeOfDates,
  toIso,
  type Barber,
  type BookingWindow,
  type BusyTime,
  type HoursOfDate,
  type Salon,
} from '@barbershop/core';
import { eq, sql, type SQL } from 'drizzle-orm';
import { appointments, blocks, datedHours, salons, staffMembers } from '..';
import type { Db } from '../../context';
import { found } from '../../errors';
import { IS_OPEN, overlapping } from './appointments';
import { BLOCKS_IN_RANGE } from './blocks';
import { inColumn, jsonList, jsonObject, millisOf } from './json-rows';
import { prepared } from './prepared';

type SalonHours = Pick<Salon, 'id' | 'timeZone' | 'openingHours'>;

interface Scope {
  from: string;
  to: string;
  /** One barber's column; all of them without it. */
  staffId?: string;
  /** Now, to load the finished bookings too. Only a flush start needs them. */
  finishedBy?: number;
}

const salonId = sql.placeholder('salonId');

/** For `jsonList`: one barber or all, in team order. */
export const TEAM = sql`${staffMembers}
  where ${staffMembers.salonId} = ${salonId} and ${inColumn(staffMembers.id)}
  order by ${staffMembers.position}`;

/** For `jsonList`: the appointments of one column, or all, in a stretch of time. */
export const BOOKED_IN_RANGE = sql`${appointments.salonId} = ${salonId}
  and ${overlapping(sql.placeholder('start'), sql.placeholder('end'))}
  and ${inColumn(appointments.staffId)}`;

/** For `jsonList`: the dated hours that bear on one column, or all, between two dates. */
export const HOURS_IN_RANGE = sql`${datedHours}
  where ${datedHours.salonId} = ${salonId}
    and ${datedHours.date} between ${sql.placeholder('from')} and ${sql.placeholder('to')}
    and (${datedHours.staffId} is null or ${inColumn(datedHours.staffId)})`;

const busyFields = (
  table: typeof appointments | typeof blocks,
  kind: BusyTime['kind'],
) => ({
  id: table.id,
  staffId: table.staffId,
  start: millisOf(table.startAt),
  end: millisOf(table.endAt),
  kind: JSON.stringify(kind),
});

const BLOCKED = jsonObject({
  ...busyFields(blocks, 'block'),
  revision: blocks.salonRevision,
});

const bookedWhere = (condition: SQL) =>
  jsonList(
    jsonObject(busyFields(appointments, 'appointment')),
    sql`${appointments} where ${BOOKED_IN_RANGE} and ${condition}`,
  );

const scheduleQuery = prepared((db) => {
  const { id, active, serviceIds, workingHours } = staffMembers;
  const { staffId, date, ranges } = datedHours;
  return db
    .select({
      staff: jsonList(
        jsonObject({ id, active, serviceIds, workingHours }),
        TEAM,
      ),
      booked: bookedWhere(IS_OPEN),
      finished: bookedWhere(
        sql`${appointments.startAt} <= ${sql.placeholder('finishedBy')}
          and ${appointments.status} in ('completed', 'no_show')`,
      ),
      dated: jsonList(jsonObject({ staffId, date, ranges }), HOURS_IN_RANGE),
      blocked: jsonList(BLOCKED, BLOCKS_IN_RANGE),
    })
    .from(salons)
    .where(eq(salons.id, salonId))
    .prepare('schedule');
});

/** The values of the placeholders that the lists above share. */
export function valuesOf(
  salon: Pick<Salon, 'id' | 'timeZone'>,
  { from, to, staffId, finishedBy }: Scope,
) {
  const { start, end } = rangeOfDates(from, to, salon.timeZone);
  return {
    salonId: salon.id,
    from,
    to,
    start: toIso(start),
    end: toIso(end),
    staffId: staffId ?? null,
    finishedBy: finishedBy ? toIso(finishedBy) : null,
  };
}

export async function loadSchedule(db: Db, salon: SalonHours, scope: Scope) {
  const lists = found(await scheduleQuery(db).execute(valuesOf(salon, scope)));
  const staff: Barber[] = JSON.parse(lists.staff);
  // A barber who is not on this team belongs to another salon, or to none.
  if (scope.staffId) found(staff);
  const blocked: BusyTime[] = JSON.parse(lists.blocked);
  const busyTimes = blocked.concat(JSON.parse(lists.booked));
  const dated: HoursOfDate[] = JSON.parse(lists.dated);
  const finished: BusyTime[] = JSON.parse(lists.finished);
  return new Schedule({ salon, staff, busyTimes, datedHours: dated, finished });
}

export const datesOf = (window: BookingWindow, { timeZone }: SalonHours) => ({
  from: dateAt(window.earliest, timeZone),
  to: dateAt(window.latest, timeZone),
});
