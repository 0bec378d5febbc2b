import type { ActorRole } from '@barbershop/core';
import { Refusal } from '../errors';
import type { users } from '../models';

/** A user's place in one salon. A deactivated barber has none. */
export type Place =
  | { salonId: string; role: 'owner' | 'barber'; staffId: string }
  | { salonId: string; role: 'client'; clientProfileId: string };

export type StaffPlace = Extract<Place, { staffId: string }>;

/** The signed-in user behind a request. */
export interface Caller extends Pick<
  typeof users.$inferSelect,
  'id' | 'role' | 'locale'
> {
  sessionId: string;
  places: Place[];
}

/** Outsiders get "not found", so that they cannot tell what exists. */
export function placeIn(caller: Caller, salonId: string): Place {
  const place = caller.places.find(
    (candidate) => candidate.salonId === salonId,
  );
  if (!place) throw new Refusal('not_found');
  return place;
}

function asRole(place: Place, roles: ActorRole[]): StaffPlace {
  if (place.role === 'client' || !roles.includes(place.role))
    throw new Refusal('forbidden');
  return place;
}

export const asStaff = (place: Place) => asRole(place, ['owner', 'barber']);
export const asOwner = (place: Place) => asRole(place, ['owner']);

/** The one column that a barber is limited to; undefined for the owner. */
export const ownColumn = (place: StaffPlace) =>
  place.role === 'barber' ? place.staffId : undefined;

export const salonIdsOf = (caller: Caller) =>
  caller.places.map((place) => place.salonId);

/** For what an account's role decides, outside any one salon. */
export function requireRole(caller: Caller, role: Caller['role']): void {
  if (caller.role !== role) throw new Refusal('forbidden');
}
