import {
  clientWindow,
  coveringMemberships,
  datesInWindow,
  freeSlots,
  hasFreeSlot,
  staffWindow,
  toIso,
  needOfBooking,
  windowUntil,
  type SlotNeed,
  type SlotQuery,
} from '@barbershop/core';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { found } from '../../errors';
import { salons, services } from '../../models';
import { loadSchedule } from '../../models/queries/load-schedule';
import { membershipsOf } from '../../models/queries/memberships';
import { ofSalon } from '../../models/queries/of-salon';
import { prepared } from '../../models/queries/prepared';
import { SALON_HOURS } from '../../models/queries/read-salon';
import { isClient, permitted, type Actor } from '../access';
import { columnFor, findBooking } from '../appointments/access';
import { keptDays } from './kept-days';

export async function listSlots(
  context: Context,
  actor: Actor,
  query: SlotQuery & { date: string },
) {
  const { date } = query;
  const { salon, staffId, need } = await findNeed(context, actor, query);
  const scope = { from: date, to: date, staffId };
  const schedule = await loadSchedule(context.db, salon, scope);
  if (!need) return [];
  return freeSlots(schedule.on(date), need).map(({ start, staffIds }) => ({
    startAt: toIso(start),
    staffIds,
  }));
}

export async function listOpenDays(
  context: Context,
  actor: Actor,
  query: SlotQuery,
) {
  const { salon, staffId, need } = await findNeed(context, actor, query);
  if (!need) return [];
  const daysOn = await keptDays(context, salon, staffId);
  const open: string[] = [];
  for (const date of datesInWindow(need.window, salon.timeZone))
    if (hasFreeSlot(await daysOn(date), need)) open.push(date);
  return open;
}

const offerQuery = prepared((db) =>
  db
    .select({
      salon: SALON_HOURS,
      durationMin: services.durationMin,
      active: services.active,
    })
    .from(services)
    .innerJoin(salons, eq(salons.id, services.salonId))
    .where(
      ofSalon(
        services,
        sql.placeholder('salonId'),
        sql.placeholder('serviceId'),
      ),
    )
    .prepare('offer'),
);

/** The need is undefined when the caller could book it at no time. */
async function findNeed(
  context: Context,
  actor: Actor,
  { serviceId, appointmentId, ...query }: SlotQuery,
) {
  const { db, clock } = context;
  const staffId = columnFor(actor, query.staffId);
  const { salon, durationMin, active } = found(
    await offerQuery(db).execute({ serviceId, salonId: actor.salonId }),
  );
  const now = clock.now();
  const window = isClient(actor) ? clientWindow(now) : staffWindow(now);
  let need: SlotNeed | undefined = { serviceId, durationMin, window };
  if (appointmentId) {
    const booking = await findBooking(db, actor, appointmentId);
    permitted(actor, 'workCalendar');
    need = needOfBooking(booking, window);
  } else if (isClient(actor) && (!active || salon.closedAt)) {
    need = await whileCovered(context, actor.clientProfileId, need);
  }
  return { salon, staffId, need };
}

/** For a service that only a membership can book: the window ends when the last one expires. */
async function whileCovered(
  { db, clock }: Context,
  clientProfileId: string,
  need: SlotNeed,
): Promise<SlotNeed | undefined> {
  const owned = await membershipsOf(db, clientProfileId);
  const soonest = { serviceId: need.serviceId, start: need.window.earliest };
  const last = coveringMemberships(owned, soonest, clock.now()).at(-1);
  return last && { ...need, window: windowUntil(need.window, last.expiresAt) };
}
