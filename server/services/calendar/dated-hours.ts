import {
  clocksOf,
  dateAt,
  hoursOn,
  mergeRanges,
  minutesOf,
  subtractRanges,
  type DatedHours,
  type DatedHoursInput,
} from '@barbershop/core';
import { and, eq, gte, isNull, or } from 'drizzle-orm';
import { isEqual } from 'es-toolkit/predicate';
import type { Context } from '../../context';
import { Refusal, invalidField } from '../../errors';
import { datedHours, staffMembers } from '../../models';
import { ofSalon } from '../../models/queries/of-salon';
import { readSalon } from '../../models/queries/read-salon';
import type { StaffActor } from '../access';
import { columnFor } from '../appointments/access';
import { NoChange, changeSalon, type SalonChange } from '../salon-change';
import { checkVersion } from '../writes/versions';

export async function listDatedHours(
  { db, clock }: Context,
  actor: StaffActor,
): Promise<DatedHours[]> {
  const { timeZone } = await readSalon(db, actor.salonId);
  const { salonId, staffId, date } = datedHours;
  const column = columnFor(actor);
  return db
    .select()
    .from(datedHours)
    .where(
      and(
        eq(salonId, actor.salonId),
        gte(date, dateAt(clock.now(), timeZone)),
        column ? or(eq(staffId, column), isNull(staffId)) : undefined,
      ),
    )
    .orderBy(date, staffId);
}

/** The version of a date that has its weekday's hours. */
const UNSET = 0;

export function setDatedHours(
  context: Context,
  actor: StaffActor,
  { staffId, date, ranges, openSalon, version }: DatedHoursInput,
) {
  return changeSalon(context, actor.salonId, async (change) => {
    const { tx, salon, now } = change;
    if (date < dateAt(now, salon.timeZone))
      throw invalidField('date', 'date_passed');
    const barber = staffId && ofSalon(staffMembers, salon.id, staffId);
    if (barber && !(await tx.$count(staffMembers, barber)))
      throw new Refusal('not_found');

    const ofDate = await tx
      .select()
      .from(datedHours)
      .where(and(eq(datedHours.salonId, salon.id), eq(datedHours.date, date)));
    const present = ofDate.find((hours) => hours.staffId === staffId);
    const open = hoursOn(salon, null, date, ofDate);
    const toOpen = openSalon
      ? subtractRanges(minutesOf(ranges ?? []), open)
      : [];
    const hours = { salonId: salon.id, staffId, date, ranges };
    const presentVersion = present?.version ?? UNSET;
    if (toOpen.length === 0 && isEqual(ranges, present?.ranges ?? null))
      return new NoChange({ ...hours, version: presentVersion });
    if (checkVersion({ version: presentVersion }, version))
      throw new Refusal('stale');

    if (staffId && toOpen.length > 0) {
      const widened = clocksOf(mergeRanges([...open, ...toOpen]));
      await save(change, { staffId: null, date, ranges: widened });
    }
    if (ranges) await save(change, { staffId, date, ranges });
    else if (present)
      await tx.delete(datedHours).where(eq(datedHours.id, present.id));
    return { ...hours, version: ranges ? salon.revision : UNSET };
  });
}

/** The salon's revision serves as the version, so that none returns after a restore of the weekday's. */
function save(
  { tx, salon }: SalonChange,
  hours: Pick<DatedHours, 'staffId' | 'date' | 'ranges'>,
) {
  const row = { ...hours, salonId: salon.id, version: salon.revision };
  const { salonId, date, staffId } = datedHours;
  return tx
    .insert(datedHours)
    .values(row)
    .onConflictDoUpdate({ target: [salonId, date, staffId], set: row });
}
