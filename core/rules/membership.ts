import type { Membership, MembershipStatus, VisitState } from '../api/records';
import { shiftWallDays } from '../time/zone';

type Counts = Pick<Membership, 'visitsTotal' | 'visitsUsed' | 'visitsReserved'>;
type Validity = Pick<Membership, 'status' | 'expiresAt'>;
type Balance = Counts & Validity;
type Coverage = Balance & Pick<Membership, 'id' | 'planSnapshot'>;

export const visitsLeft = (membership: Counts) =>
  membership.visitsTotal - membership.visitsUsed - membership.visitsReserved;

const expiryOf = ({ expiresAt }: Validity) =>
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

const outlasts = (membership: Validity, start: number) =>
  expiryOf(membership) > start;

/** A refund leaves past bookings open, and moving one ahead would revive its visit. */
export const coversMoveTo = (membership: Validity, start: number) =>
  membership.status !== 'refunded' && outlasts(membership, start);

interface Payable {
  serviceId: string;
  start: number;
  /** Of a booking that exists: the membership whose visit it has reserved. */
  membershipId?: string | null;
}

export function covers(
  membership: Coverage,
  booking: Payable,
  now: number,
): boolean {
  if (!membership.planSnapshot.serviceIds.includes(booking.serviceId))
    return false;
  // The visit that it has already is good, also as the last one or after expiry.
  if (booking.membershipId && booking.membershipId === membership.id)
    return true;
  return (
    membershipStatusAt(membership, now) === 'active' &&
    visitsLeft(membership) >= 1 &&
    outlasts(membership, booking.start)
  );
}

/** The first of the result, which expires first, is the one to preselect. */
export function coveringMemberships<M extends Coverage>(
  memberships: readonly M[],
  booking: Payable,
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

/** The proposed refund. It cancels the reserved visits, but for those that have started. */
export function unusedShare(
  membership: Counts & Pick<Membership, 'planSnapshot'>,
  visitsStarted: number,
): number {
  const { visitsTotal, visitsUsed, planSnapshot } = membership;
  return Math.round(
    (planSnapshot.priceMinor * (visitsTotal - visitsUsed - visitsStarted)) /
      visitsTotal,
  );
}
