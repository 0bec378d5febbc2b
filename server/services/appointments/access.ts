import { canWorkColumn, ownColumn } from '@barbershop/core';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../../context';
import { Refusal, found } from '../../errors';
import { appointments } from '../../models';
import { ofSalon } from '../../models/queries/of-salon';
import {
  isClient,
  requireColumn,
  type Actor,
  type StaffActor,
} from '../access';

/** The column that a request is about: undefined for all of them. */
export function columnFor(actor: Actor, asked?: string): string | undefined {
  const named = asked === 'any' ? undefined : asked;
  if (isClient(actor)) return named;
  if (named) requireColumn(actor, named);
  return named ?? ownColumn(actor);
}

/** Why a booking of their salon is out of someone's reach, or null. */
export function checkReach(
  actor: Actor,
  booking: { staffId: string; clientProfileId: string | null },
): 'not_found' | 'forbidden' | null {
  if (isClient(actor)) {
    return booking.clientProfileId === actor.clientProfileId
      ? null
      : 'not_found';
  }
  return canWorkColumn(actor, booking.staffId) ? null : 'forbidden';
}

export function refuseIf(code: Refusal['code'] | null): void {
  if (code) throw new Refusal(code);
}

export async function findBooking(db: Db, actor: Actor, id: string) {
  const booking = found(
    await db
      .select()
      .from(appointments)
      .where(ofSalon(appointments, actor.salonId, id)),
  );
  refuseIf(checkReach(actor, booking));
  return booking;
}

export function inOwnColumn(actor: StaffActor) {
  const column = ownColumn(actor);
  return column ? eq(appointments.staffId, column) : undefined;
}

/** The appointments that a member of staff may see. */
export const visibleTo = (actor: StaffActor) =>
  and(eq(appointments.salonId, actor.salonId), inOwnColumn(actor));
