import {
  Schedule,
  dateAt,
  isStranded,
  staffWindow,
  type Range,
} from '@barbershop/core';
import { and, eq, not } from 'drizzle-orm';
import { appointments } from '../../models';
import { anyOf } from '../../models/queries/appointments';
import { loadScheduleSource } from '../../models/queries/load-schedule';
import { readSalon } from '../../models/queries/read-salon';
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
  // The change may have been to the salon's own hours or zone.
  const salon = await readSalon(tx, salonId);
  const from = dateAt(Math.max(within.start, now), salon.timeZone);
  const to = dateAt(
    Math.min(within.end, staffWindow(now).latest),
    salon.timeZone,
  );
  if (from > to) return;

  const source = await loadScheduleSource(tx, salon, { from, to });
  const schedule = new Schedule(source);
  const rows = await tx
    .select({ id: appointments.id })
    .from(appointments)
    .where(and(eq(appointments.salonId, salonId), appointments.stranded));
  const flagged = new Set(rows.map(({ id }) => id));
  const wrong = source.busyTimes.filter(
    (busy) =>
      busy.kind === 'appointment' &&
      busy.staffId &&
      flagged.has(busy.id) !==
        isStranded(schedule.barberDayAt(busy.staffId, busy.start), busy),
  );
  if (wrong.length === 0) return;
  await tx
    .update(appointments)
    .set({ stranded: not(appointments.stranded) })
    .where(
      anyOf(
        appointments.id,
        wrong.map(({ id }) => id),
      ),
    );
}
