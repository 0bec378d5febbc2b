import {
  countsLeaving,
  expiryAfter,
  lastDayOf,
  membershipStatusAt,
  toIso,
  visitsLeft,
  type Api,
  type BodyOf,
} from '@barbershop/core';
import { and, eq, gte, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { Refusal, found, invalidField } from '../../errors';
import { appointments, membershipCorrections, memberships } from '../../models';
import type { MembershipRow } from '../../models/queries/memberships';
import { permitted, type Caller } from '../access';
import { NoChange, changeSalon, type SalonChange } from '../salon-change';
import { findVisibleSale, withCorrections } from './read';
import { hasClient, selectSales } from './sale';

type Correction = BodyOf<Api['correctMembership']>;

export function expiryOn({ salon, now }: SalonChange, lastDay: string) {
  const expiry = expiryAfter(lastDay, salon.timeZone);
  if (expiry <= now) throw invalidField('lastDay', 'last_day_past');
  return toIso(expiry);
}

async function corrected(
  change: SalonChange,
  before: MembershipRow,
  input: Correction,
) {
  const countBookings = (state: 'used' | 'reserved', when?: SQL) =>
    change.tx.$count(
      appointments,
      and(
        eq(appointments.membershipId, before.id),
        eq(appointments.visitState, state),
        when,
      ),
    );
  const counts = countsLeaving(
    before,
    input.visitsLeft ?? visitsLeft(before),
    await countBookings('used'),
  );
  if (!input.lastDay) return counts;
  const expiresAt = expiryOn(change, input.lastDay);
  if (await countBookings('reserved', gte(appointments.startAt, expiresAt))) {
    throw new Refusal('membership_not_valid', {
      fields: { lastDay: 'last_day_booked' },
    });
  }
  return { ...counts, expiresAt };
}

export async function correctMembership(
  context: Context,
  caller: Caller,
  membershipId: string,
  input: Correction,
) {
  const { actor } = await findVisibleSale(context, caller, membershipId);
  const owner = permitted(actor, 'manageMemberships');
  if (input.visitsLeft === undefined && !input.lastDay)
    throw invalidField('visitsLeft', 'correction_needed');
  const isThis = eq(memberships.id, membershipId);

  return changeSalon(context, owner.salonId, async (change) => {
    const { tx, salon, now } = change;
    const sale = found(await selectSales(tx).where(isThis));
    const { status, expiresAt, clientProfileId } = sale.membership;
    if (
      status === 'refunded' ||
      !expiresAt ||
      !(await hasClient(change, clientProfileId))
    )
      throw new Refusal('invalid_transition');

    const before = { ...sale.membership, expiresAt };
    const changes = await corrected(change, before, input);
    const after = { ...before, ...changes };
    if (
      visitsLeft(after) === visitsLeft(before) &&
      after.expiresAt === expiresAt
    )
      return new NoChange(await withCorrections(tx, sale, now));

    await tx.insert(membershipCorrections).values({
      membershipId,
      actorStaffId: owner.staffId,
      visitsLeftBefore: visitsLeft(before),
      visitsLeft: visitsLeft(after),
      lastDayBefore: lastDayOf(before.expiresAt, salon.timeZone),
      lastDay: lastDayOf(after.expiresAt, salon.timeZone),
      reason: input.reason,
      at: toIso(now),
    });
    const membership = found(
      await tx
        .update(memberships)
        .set({ ...changes, status: membershipStatusAt(after, now) })
        .where(isThis)
        .returning(),
    );
    return withCorrections(tx, { ...sale, membership }, now);
  });
}
