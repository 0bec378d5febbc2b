import {
  LIMITS,
  datesInWindow,
  freeStretches,
  staffWindow,
  toIso,
  type FindTimeQuery,
  type FoundTimes,
  type SlotNeed,
} from '@barbershop/core';
import { and, eq, sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit/math';
import type { Context } from '../../context';
import { Refusal, found, invalidField } from '../../errors';
import { salons, services } from '../../models';
import { anyOf } from '../../models/queries/appointments';
import { loadSchedule } from '../../models/queries/load-schedule';
import { prepared } from '../../models/queries/prepared';
import { SALON_HOURS } from '../../models/queries/read-salon';
import type { StaffActor } from '../access';
import { columnFor, findBooking } from '../appointments/access';

/** Days that each read takes in. Most searches end with the first. */
const READS = [1, 8, 16, LIMITS.bookingWindowDays];

export async function findTime(
  context: Context,
  actor: StaffActor,
  query: FindTimeQuery,
): Promise<FoundTimes> {
  const staffId = columnFor(actor, query.staffId);
  const { salon, need } = await findNeed(context, actor, query);
  const { from: earliest = '' } = query;
  const left = datesInWindow(need.window, salon.timeZone).filter(
    (date) => date >= earliest,
  );
  for (const days of READS) {
    const dates = left.splice(0, days);
    const [from, to] = [dates.at(0), dates.at(-1)];
    if (!from || !to) break;
    const scope = { from, to, staffId, finishedBy: context.clock.now() };
    const schedule = await loadSchedule(context.db, salon, scope);
    for (const date of dates) {
      const items = freeStretches(schedule.on(date), need).map((gap) => ({
        staffId: gap.staffId,
        startAt: toIso(gap.start),
        freeUntil: toIso(gap.freeUntil),
        starts: gap.starts.map(toIso),
      }));
      if (items.length > 0) return { date, items };
    }
  }
  return { date: null, items: [] };
}

const servicesQuery = prepared((db) =>
  db
    .select({ salon: SALON_HOURS, durationMin: services.durationMin })
    .from(services)
    .innerJoin(salons, eq(salons.id, services.salonId))
    .where(
      and(
        eq(services.salonId, sql.placeholder('salonId')),
        anyOf(services.id, sql.placeholder('serviceIds')),
      ),
    )
    .prepare('services_to_place'),
);

async function findNeed(
  { db, clock }: Context,
  actor: StaffActor,
  { serviceIds, appointmentId, ...query }: FindTimeQuery,
) {
  const { salonId } = actor;
  const offers = await servicesQuery(db).execute({ salonId, serviceIds });
  if (offers.length < new Set(serviceIds).size) throw new Refusal('not_found');
  const moved = appointmentId
    ? await findBooking(db, actor, appointmentId)
    : undefined;
  const durationMin =
    query.durationMin ??
    moved?.durationMin ??
    sumBy(offers, (offer) => offer.durationMin);
  if (durationMin > LIMITS.longestBookingMin)
    throw invalidField('serviceIds', 'booking_too_long');
  const need: SlotNeed = {
    serviceId: found(serviceIds),
    extraServiceIds: serviceIds.slice(1),
    durationMin,
    appointmentId,
    window: staffWindow(clock.now()),
  };
  return { salon: found(offers).salon, need };
}
