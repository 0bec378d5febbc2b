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
import { prepared } from '../../models/queries/prepared';
import { SALON_HOURS } from '../../models/queries/read-salon';
import type { StaffActor } from '../access';
import { columnFor, findBooking } from '../appointments/access';
import { keptDays } from './kept-days';

export async function findTime(
  context: Context,
  actor: StaffActor,
  query: FindTimeQuery,
): Promise<FoundTimes> {
  const staffId = columnFor(actor, query.staffId);
  const { salon, need } = await findNeed(context, actor, query);
  const daysOn = await keptDays(context, salon, staffId);
  for (const date of datesInWindow(need.window, salon.timeZone)) {
    if (query.from && date < query.from) continue;
    const items = freeStretches(await daysOn(date), need).map((gap) => ({
      staffId: gap.staffId,
      startAt: toIso(gap.start),
      freeUntil: toIso(gap.freeUntil),
      starts: gap.starts.map(toIso),
    }));
    if (items.length > 0) return { date, items };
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
