import {
  Schedule,
  dateAt,
  isStranded,
  staffWindow,
  type Range,
} from '@barbershop/core';
import { and, eq, sql } from 'drizzle-orm';
import { found } from '../../errors';
import { appointments, salons } from '../../models';
import { anyOf } from '../appointments/queries';
import { loadScheduleSource } from '../calendar/load-schedule';
import type { SalonChange } from '../salon-change';

const ALWAYS: Range = { start: -Infinity, end: Infinity };

/**
 * Flags the coming bookings that no longer fit, and clears those that fit again.
 * Call it after changing hours, the zone, a block or a barber; `within` spares
 * it the days that the change did not touch.
 */
export async function flagStranded(
  { tx, salon: { id: salonId }, now }: SalonChange,
  within = ALWAYS,
): Promise<void> {
  const salon = found(
    await tx.select().from(salons).where(eq(salons.id, salonId)),
  );
  const from = dateAt(Math.max(within.start, now), salon.timeZone);
  const to = dateAt(
    Math.min(within.end, staffWindow(now).latest),
    salon.timeZone,
  );
  if (from > to) return;

  const source = await loadScheduleSource(tx, salon, { from, to });
  const schedule = new Schedule(source);
  const bookings = source.holds.filter(({ kind }) => kind === 'appointment');
  const stranded = bookings.filter(
    (booking) =>
      booking.staffId &&
      isStranded(schedule.barberDayAt(booking.staffId, booking.start), booking),
  );

  const isListed = (list: typeof bookings) =>
    anyOf(
      appointments.id,
      list.map(({ id }) => id),
    );
  const { stranded: flag } = appointments;
  await tx
    .update(appointments)
    .set({ stranded: false })
    .where(
      and(
        eq(appointments.salonId, salonId),
        flag,
        isListed(bookings),
        sql`not ${isListed(stranded)}`,
      ),
    );
  await tx
    .update(appointments)
    .set({ stranded: true })
    .where(and(isListed(stranded), sql`not ${flag}`));
}
