import {
  clientWindow,
  coveringMemberships,
  freeSlots,
  openDates,
  staffWindow,
  toIso,
  visitOfBooking,
  windowUntil,
  type Visit,
  type VisitQuery,
} from '@barbershop/core';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { found } from '../../errors';
import { memberships, salons, services } from '../../models';
import { asStaff, type Place } from '../access';
import { columnFor, findBooking } from '../appointments/access';
import { ofSalon } from '../of-salon';
import { prepared } from '../prepared';
import { datesOf, loadSchedule } from './load-schedule';
import { SALON_HOURS } from './read-salon';

export async function listSlots(
  context: Context,
  place: Place,
  query: VisitQuery & { date: string },
) {
  const { date } = query;
  const { salon, staffId, visit } = await findVisit(context, place, query);
  const scope = { from: date, to: date, staffId };
  const schedule = await loadSchedule(context.db, salon, scope);
  if (!visit) return [];
  return freeSlots(schedule.on(date), visit).map(({ start, staffIds }) => ({
    startAt: toIso(start),
    staffIds,
  }));
}

export async function listOpenDays(
  context: Context,
  place: Place,
  query: VisitQuery,
) {
  const { salon, staffId, visit } = await findVisit(context, place, query);
  if (!visit) return [];
  const scope = { ...datesOf(visit.window, salon), staffId };
  return openDates(await loadSchedule(context.db, salon, scope), visit);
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

/** The visit is undefined when the caller could book it at no time. */
async function findVisit(
  context: Context,
  place: Place,
  { serviceId, appointmentId, ...query }: VisitQuery,
) {
  const { db, clock } = context;
  const staffId = columnFor(place, query.staffId);
  const { salon, durationMin, active } = found(
    await offerQuery(db).execute({ serviceId, salonId: place.salonId }),
  );
  const now = clock.now();
  const isClient = place.role === 'client';
  const window = isClient ? clientWindow(now) : staffWindow(now);
  let visit: Visit | undefined = { serviceId, durationMin, window };
  if (appointmentId) {
    const booking = await findBooking(db, place, appointmentId);
    asStaff(place);
    visit = visitOfBooking(booking, window);
  } else if (isClient && (!active || salon.closedAt)) {
    visit = await whileCovered(context, place.clientProfileId, visit);
  }
  return { salon, staffId, visit };
}

/** Narrows a visit that only a membership can book to the life of the last one. */
async function whileCovered(
  { db, clock }: Context,
  clientProfileId: string,
  visit: Visit,
): Promise<Visit | undefined> {
  const held = await db
    .select()
    .from(memberships)
    .where(eq(memberships.clientProfileId, clientProfileId));
  const soonest = { serviceId: visit.serviceId, start: visit.window.earliest };
  const last = coveringMemberships(held, soonest, clock.now()).at(-1);
  return (
    last && { ...visit, window: windowUntil(visit.window, last.expiresAt) }
  );
}
