import { and, eq } from 'drizzle-orm';
import type { Db } from '../../context';
import { Refusal, found } from '../../errors';
import { appointments } from '../../models';
import { ownColumn, type Place, type StaffPlace } from '../access';
import { ofSalon } from '../of-salon';

/** The column that a request is about: undefined for all of them. */
export function columnFor(place: Place, asked?: string): string | undefined {
  const named = asked === 'any' ? undefined : asked;
  if (place.role !== 'barber') return named;
  if (named && named !== place.staffId) throw new Refusal('forbidden');
  return place.staffId;
}

/** Why a booking of their salon is out of someone's reach, or null. */
export function checkReach(
  place: Place,
  booking: { staffId: string; clientProfileId: string },
): 'not_found' | 'forbidden' | null {
  if (place.role === 'client') {
    return booking.clientProfileId === place.clientProfileId
      ? null
      : 'not_found';
  }
  const isOwn = place.role === 'owner' || booking.staffId === place.staffId;
  return isOwn ? null : 'forbidden';
}

export function refuseIf(code: Refusal['code'] | null): void {
  if (code) throw new Refusal(code);
}

export async function findBooking(db: Db, place: Place, id: string) {
  const booking = found(
    await db
      .select()
      .from(appointments)
      .where(ofSalon(appointments, place.salonId, id)),
  );
  refuseIf(checkReach(place, booking));
  return booking;
}

/** The appointments that a member of staff may see. */
export function visibleTo(place: StaffPlace) {
  const column = ownColumn(place);
  return and(
    eq(appointments.salonId, place.salonId),
    column ? eq(appointments.staffId, column) : undefined,
  );
}
