import {
  canWorkColumn,
  rangeOfDates,
  toIso,
  type SameDayBooking,
} from '@barbershop/core';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { found } from '../../errors';
import { appointments } from '../../models';
import {
  BY_START,
  IS_OPEN,
  namedAppointments,
  overlapping,
} from '../../models/queries/appointments';
import { unerasedClient } from '../../models/queries/clients';
import { readSalon } from '../../models/queries/read-salon';
import type { StaffActor } from '../access';

/** Of a booking in a colleague's column, a barber learns only the time. */
export async function listSameDay(
  { db }: Context,
  actor: StaffActor,
  clientProfileId: string,
  date: string,
): Promise<SameDayBooking[]> {
  found(await unerasedClient(db, actor.salonId, clientProfileId));
  const { timeZone } = await readSalon(db, actor.salonId);
  const { start, end } = rangeOfDates(date, date, timeZone);
  const bookings = await namedAppointments(db)
    .where(
      and(
        eq(appointments.clientProfileId, clientProfileId),
        IS_OPEN,
        overlapping(toIso(start), toIso(end)),
      ),
    )
    .orderBy(...BY_START);
  return bookings.map(({ startAt, endAt, ...booking }) => {
    const seen = canWorkColumn(actor, booking.staffId) ? booking : null;
    return {
      id: seen?.id ?? null,
      startAt,
      endAt,
      staffName: seen?.staffName ?? null,
      serviceName: seen?.serviceName ?? null,
    };
  });
}
