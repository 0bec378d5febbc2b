import type { ActorRole } from '@barbershop/core';
import { Refusal } from '../errors';
import type { users } from '../models';

/** Who a user is in one salon. A deactivated barber is nobody there. */
export type Actor =
  | { salonId: string; role: 'owner' | 'barber'; staffId: string }
  | { salonId: string; role: 'client'; clientProfileId: string };

export type StaffActor = Extract<Actor, { staffId: string }>;

/** The signed-in user behind a request. */
export interface Caller extends Pick<
  typeof users.$inferSelect,
  'id' | 'role' | 'locale'
> {
  sessionId: string;
  actors: Actor[];
}

/** Outsiders get "not found", so that they cannot tell what exists. */
export function actorIn(caller: Caller, salonId: string): Actor {
  const actor = caller.actors.find(
    (candidate) => candidate.salonId === salonId,
  );
  if (!actor) throw new Refusal('not_found');
  return actor;
}

function asRole(actor: Actor, roles: ActorRole[]): StaffActor {
  if (actor.role === 'client' || !roles.includes(actor.role))
    throw new Refusal('forbidden');
  return actor;
}

export const asStaff = (actor: Actor) => asRole(actor, ['owner', 'barber']);
export const asOwner = (actor: Actor) => asRole(actor, ['owner']);

/** The one column that a barber is limited to; undefined for the owner. */
export const ownColumn = (actor: StaffActor) =>
  actor.role === 'barber' ? actor.staffId : undefined;

export const salonIdsOf = (caller: Caller) =>
  caller.actors.map((actor) => actor.salonId);

/** For what an account's role decides, outside any one salon. */
export function requireRole(caller: Caller, role: Caller['role']): void {
  if (caller.role !== role) throw new Refusal('forbidden');
}
