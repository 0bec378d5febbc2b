import {
  Schedule,
  dateAt,
  rangeOfDates,
  toIso,
  type Barber,
  type BookingWindow,
  type Hold,
  type Salon,
} from '@barbershop/core';
import { eq, sql } from 'drizzle-orm';
import type { Db } from '../../context';
import { found } from '../../errors';
import { appointments, blocks, salons, staffMembers } from '../../models';
import { IS_OPEN, overlapping } from '../appointments/queries';
import { BLOCKS_IN_RANGE } from '../blocks/queries';
import { prepared } from '../prepared';
import {
  inColumn,
  jsonList,
  jsonObject,
  jsonTuple,
  millisOf,
} from './json-rows';

type SalonHours = Pick<Salon, 'id' | 'timeZone' | 'openingHours'>;

interface Scope {
  from: string;
  to: string;
  /** One barber's column; all of them without it. */
  staffId?: string;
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

/** Tuples, since two months of a busy salon are ten thousand of them. */
type Held = [
  id: string,
  staffId: string | null,
  start: number,
  end: number,
  revision?: number,
];

const heldFields = (table: typeof appointments | typeof blocks) => [
  table.id,
  table.staffId,
  millisOf(table.startAt),
  millisOf(table.endAt),
];

const holdsIn = (list: string, kind: Hold['kind']) =>
  (JSON.parse(list) as Held[]).map(
    ([id, staffId, start, end, revision]): Hold => ({
      id,
      staffId,
      start,
      end,
      kind,
      revision,
    }),
  );

const scheduleQuery = prepared((db) => {
  const { id, active, serviceIds, workingHours } = staffMembers;
  return db
    .select({
      staff: jsonList(
        jsonObject({ id, active, serviceIds, workingHours }),
        TEAM,
      ),
      booked: jsonList(
        jsonTuple(...heldFields(appointments)),
        sql`${appointments} where ${BOOKED_IN_RANGE} and ${IS_OPEN}`,
      ),
      blocked: jsonList(
        jsonTuple(...heldFields(blocks), blocks.salonRevision),
        BLOCKS_IN_RANGE,
      ),
    })
    .from(salons)
    .where(eq(salons.id, salonId))
    .prepare('schedule');
});

/** The values of the placeholders that the lists above share. */
export function valuesOf(
  salon: Pick<Salon, 'id' | 'timeZone'>,
  { from, to, staffId }: Scope,
) {
  const { start, end } = rangeOfDates(from, to, salon.timeZone);
  return {
    salonId: salon.id,
    start: toIso(start),
    end: toIso(end),
    staffId: staffId ?? null,
  };
}

export async function loadScheduleSource(
  db: Db,
  salon: SalonHours,
  scope: Scope,
) {
  const lists = found(await scheduleQuery(db).execute(valuesOf(salon, scope)));
  const staff: Barber[] = JSON.parse(lists.staff);
  // A barber who is not on this team belongs to another salon, or to none.
  if (scope.staffId) found(staff);
  const holds = holdsIn(lists.blocked, 'block').concat(
    holdsIn(lists.booked, 'appointment'),
  );
  return { salon, staff, holds };
}

export async function loadSchedule(db: Db, salon: SalonHours, scope: Scope) {
  return new Schedule(await loadScheduleSource(db, salon, scope));
}

export const datesOf = (window: BookingWindow, { timeZone }: SalonHours) => ({
  from: dateAt(window.earliest, timeZone),
  to: dateAt(window.latest, timeZone),
});
