import {
  can,
  canWorkColumn,
  type Permission,
  type RoleThatCan,
} from '@barbershop/core';
import { Refusal } from '../errors';
import type { users } from '../models';

/** Who a user is in one salon. A deactivated barber is nobody there. */
export type Actor =
  | { salonId: string; role: RoleThatCan<'workCalendar'>; staffId: string }
  | { salonId: string; role: 'client'; clientProfileId: string };

export type StaffActor = Extract<Actor, { staffId: string }>;

export const isClient = (actor: Actor) => actor.role === 'client';

/** The signed-in user behind a request. */
export interface Caller extends Pick<
  typeof users.$inferSelect,
  'id' | 'email' | 'role' | 'locale'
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

export type ActorWho<P extends Permission> = Actor & { role: RoleThatCan<P> };

export function permitted<P extends Permission>(actor: Actor, permission: P) {
  if (!can(actor.role, permission)) throw new Refusal('forbidden');
  return actor as ActorWho<P>;
}

export function requireColumn(actor: StaffActor, column: string | null): void {
  if (!canWorkColumn(actor, column)) throw new Refusal('forbidden');
}

export const ownProfileIds = (actors: Actor[]) =>
  actors.flatMap((actor) => (isClient(actor) ? [actor.clientProfileId] : []));

export const salonIdsOf = (caller: Caller) =>
  caller.actors.map((actor) => actor.salonId);

/** For what an account's role decides, outside any one salon. */
export function requireRole(caller: Caller, role: Caller['role']): void {
  if (caller.role !== role) throw new Refusal('forbidden');
}
