import {
  membershipStatusAt,
  visitsLeft,
  type Membership,
} from '@barbershop/core';
import type { memberships } from '../models';

export type MembershipRow = typeof memberships.$inferSelect;

export function toMembership(row: MembershipRow, now: number): Membership {
  const { requestKey, position, ...record } = row;
  return {
    ...record,
    status: membershipStatusAt(row, now),
    visitsLeft: visitsLeft(row),
  };
}
