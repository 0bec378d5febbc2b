import type { IncomingHttpHeaders } from 'node:http';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { found, Refusal } from '../../errors';
import { memberships, payments } from '../../models';
import type { PaymentRow } from '../../models/queries/memberships';
import { activatePayouts } from '../payments/payouts';
import { markRefunded, settleRefund } from '../payments/refunds';
import { changeSalon, type SalonChange } from '../salon-change';
import { activateSale, hasClient } from './sale';

/** A decline that arrives after the success must not undo it. */
async function recordDecline({ tx }: SalonChange, paymentId: string) {
  await tx
    .update(payments)
    .set({ status: 'failed' })
    .where(
      and(eq(payments.id, paymentId), eq(payments.status, 'requires_payment')),
    );
}

/** Money that can no longer buy a usable membership goes back in full. */
async function recordSuccess(
  change: SalonChange,
  paymentId: string,
): Promise<PaymentRow> {
  const { tx, salon } = change;
  const { payment, membership } = found(
    await tx
      .select({ payment: payments, membership: memberships })
      .from(payments)
      .leftJoin(memberships, eq(memberships.id, payments.membershipId))
      .where(eq(payments.id, paymentId)),
  );
  if (payment.status === 'succeeded' || payment.status === 'refunded')
    return payment;
  if (membership) {
    if (!salon.closedAt && (await hasClient(change, payment.clientProfileId)))
      return (await activateSale(change, { membership, payment })).payment;
    await tx
      .update(memberships)
      .set({ status: 'refunded' })
      .where(eq(memberships.id, membership.id));
  }
  return markRefunded(change, payment, payment.amountMinor);
}

/** Events may come twice, late or out of order, and about things unknown here. */
export async function takeProcessorEvent(
  context: Context,
  body: Buffer,
  headers: IncomingHttpHeaders,
): Promise<void> {
  if (!context.processor) throw new Refusal('not_found');
  const event = context.processor.readEvent(body, headers);
  if (event === 'unverified') throw new Refusal('forbidden');
  if (event === 'other') return;
  if (event.type === 'account_activated')
    return activatePayouts(context, event);

  const [known] = await context.db
    .select({ id: payments.id, salonId: payments.salonId })
    .from(payments)
    .where(eq(payments.processorIntentId, event.intentId));
  if (!known) return;
  if (event.type === 'payment_failed') {
    return changeSalon(context, known.salonId, (change) =>
      recordDecline(change, known.id),
    );
  }
  const payment = await changeSalon(context, known.salonId, (change) =>
    recordSuccess(change, known.id),
  );
  await settleRefund(context, payment);
}
