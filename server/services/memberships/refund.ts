import {
  toIso,
  type PaidMembership,
  type Api,
  type BodyOf,
} from '@barbershop/core';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { found, invalidField, Refusal } from '../../errors';
import { appointments, memberships } from '../../models';
import { toPaidMembership } from '../../models/queries/memberships';
import { permitted, type Caller } from '../access';
import { cancelBookings } from '../appointments/cancel-bookings';
import { queueMembershipNotices } from '../notifications/membership-notices';
import { markRefunded, settleRefund } from '../payments/refunds';
import { requireProcessor } from '../payments/require-processor';
import { changeSalon, type SalonChange } from '../salon-change';
import { requireTerms } from '../writes/terms';
import { findVisibleSale, proposedRefund } from './read';
import { selectSales, type RecordedSale } from './sale';

/** The bookings go last, since their notices say that the membership was refunded. */
async function endSale(
  change: SalonChange,
  { membership: { id, clientProfileId }, payment }: RecordedSale,
  amountMinor: number,
  actorStaffId: string,
): Promise<RecordedSale> {
  const { tx, now } = change;
  const isThis = eq(memberships.id, id);
  await tx.update(memberships).set({ status: 'refunded' }).where(isThis);
  await markRefunded(change, payment, amountMinor);
  await queueMembershipNotices(tx, 'membership_refunded', [id], now);
  // A booking that has started keeps its visit until staff settle it.
  await cancelBookings(
    change,
    sql`${appointments.clientProfileId} = ${clientProfileId}
      and ${appointments.membershipId} = ${id}
      and ${appointments.startAt} > ${toIso(now)}`,
    { cancelledBy: 'salon', actorStaffId, notify: true },
  );
  return found(await selectSales(tx).where(isThis));
}

/** A repeat changes nothing, whatever amount it names. */
export async function refundMembership(
  context: Context,
  caller: Caller,
  membershipId: string,
  { amountMinor, terms }: BodyOf<Api['refundMembership']>,
): Promise<PaidMembership> {
  const { actor } = await findVisibleSale(context, caller, membershipId);
  const owner = permitted(actor, 'manageMemberships');
  const refunded = await changeSalon(context, owner.salonId, async (change) => {
    const sale = found(
      await selectSales(change.tx).where(eq(memberships.id, membershipId)),
    );
    const { membership, payment } = sale;
    if (membership.status === 'refunded') return sale;
    if (membership.status === 'pending_payment')
      throw new Refusal('invalid_transition');
    const unusedMinor = await proposedRefund(change.tx, membership, change.now);
    requireTerms(terms, { unusedMinor });
    const amount = amountMinor ?? unusedMinor;
    if (amount > payment.amountMinor)
      throw invalidField('amountMinor', 'refund_too_large');
    if (payment.method === 'card' && amount > 0) requireProcessor(context);
    return endSale(change, sale, amount, owner.staffId);
  });
  await settleRefund(context, refunded.payment);
  return toPaidMembership(refunded, context.clock.now());
}
