import type { Membership, MembershipStatus, VisitState } from '../api/records';
import { shiftWallDays } from '../time/zone';

type Counts = Pick<Membership, 'visitsTotal' | 'visitsUsed' | 'visitsReserved'>;
type Balance = Counts & Pick<Membership, 'status' | 'expiresAt'>;
type Coverage = Balance & Pick<Membership, 'planSnapshot'>;

export const visitsLeft = (membership: Counts) =>
  membership.visitsTotal - membership.visitsUsed - membership.visitsReserved;

const expiryOf = ({ expiresAt }: Balance) =>
  expiresAt === null ? Infinity : Date.parse(expiresAt);

/** The status by the counts and the clock, whether or not a job has stored it. */
export function membershipStatusAt(
  membership: Balance,
  now: number,
): MembershipStatus {
  const { status, visitsUsed, visitsTotal } = membership;
  if (status === 'pending_payment' || status === 'refunded') return status;
  if (visitsUsed >= visitsTotal) return 'exhausted';
  return now >= expiryOf(membership) ? 'expired' : 'active';
}

export const outlasts = (membership: Balance, start: number) =>
  expiryOf(membership) > start;

export function covers(
  membership: Coverage,
  booking: { serviceId: string; start: number },
  now: number,
): boolean {
  return (
    membershipStatusAt(membership, now) === 'active' &&
    membership.planSnapshot.serviceIds.includes(booking.serviceId) &&
    visitsLeft(membership) >= 1 &&
    outlasts(membership, booking.start)
  );
}

/** The first of the result, which expires first, is the one to preselect. */
export function coveringMemberships<M extends Coverage>(
  memberships: readonly M[],
  booking: { serviceId: string; start: number },
  now: number,
): M[] {
  return memberships
    .filter((membership) => covers(membership, booking, now))
    .sort((a, b) => expiryOf(a) - expiryOf(b));
}

/** The membership once one booking's visit has gone from one state to another. */
export function moveVisit<M extends Balance>(
  membership: M,
  from: VisitState | null,
  to: VisitState | null,
  now: number,
): M {
  const change = (state: VisitState) =>
    Number(to === state) - Number(from === state);
  const moved = {
    ...membership,
    visitsReserved: membership.visitsReserved + change('reserved'),
    visitsUsed: membership.visitsUsed + change('used'),
  };
  return { ...moved, status: membershipStatusAt(moved, now) };
}

export const membershipExpiry = (
  startsAt: number,
  validityDays: number,
  zone: string,
) => shiftWallDays(startsAt, validityDays, zone);

/** The proposed refund. Reserved visits count as unused: a refund cancels them. */
export function unusedShare(
  membership: Counts & Pick<Membership, 'planSnapshot'>,
): number {
  const { visitsTotal, visitsUsed, planSnapshot } = membership;
  return Math.round(
    (planSnapshot.priceMinor * (visitsTotal - visitsUsed)) / visitsTotal,
  );
}
