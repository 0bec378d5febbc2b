/**
 * A card refund is committed as owed and only then sent, so that a crash or an
 * outage in between delays the money and never loses or doubles it.
 */
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { found } from '../../errors';
import { payments } from '../../models';
import type { PaymentRow } from '../../models/queries/memberships';
import type { SalonChange } from '../salon-change';

export async function markRefunded(
  { tx }: SalonChange,
  payment: PaymentRow,
  refundedMinor: number,
): Promise<PaymentRow> {
  const refundOwed = payment.method === 'card' && refundedMinor > 0;
  return found(
    await tx
      .update(payments)
      .set({ status: 'refunded', refundedMinor, refundOwed })
      .where(eq(payments.id, payment.id))
      .returning(),
  );
}

/** A failure leaves the refund owed, for `settleOwedRefunds` to try again. */
export async function settleRefund(
  { db, processor, log }: Context,
  { id, refundOwed, processorIntentId, refundedMinor }: PaymentRow,
): Promise<void> {
  if (!refundOwed || !processor || !processorIntentId) return;
  try {
    await processor.refund(processorIntentId, refundedMinor);
    await db
      .update(payments)
      .set({ refundOwed: false })
      .where(eq(payments.id, id));
  } catch (err) {
    log.warn({ err, paymentId: id }, 'The processor did not take a refund');
  }
}

export async function settleOwedRefunds(context: Context): Promise<void> {
  const owed = await context.db
    .select()
    .from(payments)
    .where(sql`${payments.refundOwed}`);
  for (const payment of owed) await settleRefund(context, payment);
}
