/** The steps that a card purchase and a desk sale share. */
import { randomUUID } from 'node:crypto';
import {
  membershipExpiry,
  toIso,
  termsOfPlan,
  type PlanTerms,
} from '@barbershop/core';
import { eq, sql } from 'drizzle-orm';
import type { Db } from '../../context';
import { found, Refusal } from '../../errors';
import { memberships, payments, plans } from '../../models';
import { unerasedClient } from '../../models/queries/clients';
import type {
  MembershipRow,
  PaymentRow,
} from '../../models/queries/memberships';
import { findPlan } from '../../models/queries/plans';
import type { SalonChange } from '../salon-change';
import { requireTerms } from '../writes/terms';

export interface SaleRequest {
  clientProfileId: string;
  planId: string;
  terms?: PlanTerms;
}

export interface RecordedSale {
  membership: MembershipRow;
  payment: PaymentRow;
}

export const selectSales = (db: Db) =>
  db
    .select({ membership: memberships, payment: payments })
    .from(memberships)
    .innerJoin(payments, eq(payments.id, memberships.paymentId));

/** Gives the plan, once the salon and the client allow a sale. */
export async function planFor(change: SalonChange, request: SaleRequest) {
  const plan = await findPlan(change.tx, change.salon.id, request.planId);
  const client = found(
    await unerasedClient(change.tx, change.salon.id, request.clientProfileId),
  );
  if (client.blocked) throw new Refusal('client_blocked');
  if (change.salon.closedAt) throw new Refusal('salon_closed');
  requireTerms(request.terms, termsOfPlan(plan, change.salon.currency));
  return plan;
}

export async function planOnSale(change: SalonChange, request: SaleRequest) {
  const plan = await planFor(change, request);
  if (!plan.active) throw new Refusal('plan_unavailable');
  return plan;
}

/** An erased client does not count. */
export const hasClient = async (change: SalonChange, id: string) =>
  (await unerasedClient(change.tx, change.salon.id, id)).length > 0;

/** Records an unpaid membership on the plan's present terms, and its payment. */
export async function openSale(
  { tx, salon, now }: SalonChange,
  plan: typeof plans.$inferSelect,
  { clientProfileId }: SaleRequest,
  tender: Pick<PaymentRow, 'method' | 'recordedBy'>,
): Promise<RecordedSale> {
  const { name, serviceIds, visits, validityDays, priceMinor } = plan;
  const common = { salonId: salon.id, clientProfileId, createdAt: toIso(now) };
  const paymentId = randomUUID();
  const membership = found(
    await tx
      .insert(memberships)
      .values({
        ...common,
        planId: plan.id,
        planSnapshot: { name, serviceIds, visits, validityDays, priceMinor },
        visitsTotal: visits,
        status: 'pending_payment',
        paymentId,
      })
      .returning(),
  );
  const payment = found(
    await tx
      .insert(payments)
      .values({
        ...common,
        ...tender,
        id: paymentId,
        membershipId: membership.id,
        amountMinor: priceMinor,
        currency: salon.currency,
        status: 'requires_payment',
      })
      .returning(),
  );
  return { membership, payment };
}

/** Starts a paid membership now, and counts it as sold. */
export async function activateSale(
  { tx, salon, now }: SalonChange,
  sale: RecordedSale,
  balance: Partial<MembershipRow> = {},
): Promise<RecordedSale> {
  const { id, planId, planSnapshot } = sale.membership;
  const expiry = membershipExpiry(
    now,
    planSnapshot.validityDays,
    salon.timeZone,
  );
  const membership = found(
    await tx
      .update(memberships)
      .set({
        status: 'active',
        startsAt: toIso(now),
        expiresAt: toIso(expiry),
        ...balance,
      })
      .where(eq(memberships.id, id))
      .returning(),
  );
  const payment = found(
    await tx
      .update(payments)
      .set({ status: 'succeeded' })
      .where(eq(payments.id, sale.payment.id))
      .returning(),
  );
  await tx
    .update(plans)
    .set({ soldCount: sql`${plans.soldCount} + 1` })
    .where(eq(plans.id, planId));
  return { membership, payment };
}
