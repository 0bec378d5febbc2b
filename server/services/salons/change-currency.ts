import { LIMITS, isCurrency, minorDigits } from '@barbershop/core';
import { and, eq, isNotNull, ne, or, sql, type SQLWrapper } from 'drizzle-orm';
import { Refusal, invalidField } from '../../errors';
import { appointments, payments, plans, services } from '../../models';
import type { SalonChange } from '../salon-change';

/** An unpaid purchase counts for as long as it can still be paid. */
async function requireNoSales({ tx, salon }: SalonChange) {
  const sales = await tx.$count(
    payments,
    and(
      eq(payments.salonId, salon.id),
      or(ne(payments.status, 'failed'), isNotNull(payments.membershipId)),
    ),
  );
  if (sales > 0) throw new Refusal('currency_locked');
}

async function requireRoom({ tx, salon }: SalonChange, factor: number) {
  const { priceMinor, toPayMinor } = appointments;
  for (const [table, amount] of [
    [services, services.priceMinor],
    [plans, plans.priceMinor],
    [appointments, sql`greatest(${priceMinor}, ${toPayMinor})`],
  ] as const) {
    const isTooHigh = sql`${amount} * ${factor}::numeric > ${LIMITS.priceMinor}`;
    if (await tx.$count(table, and(eq(table.salonId, salon.id), isTooHigh)))
      throw invalidField('currency', 'currency_prices_high');
  }
}

/** Keeps the face value of every price: 60.00 PLN becomes 60 JPY. */
export async function changeCurrency(change: SalonChange, currency: string) {
  const { tx, salon } = change;
  const addedDigits = minorDigits(currency) - minorDigits(salon.currency);
  // Old data can hold a mistyped code, whose correction changes no amount.
  if (addedDigits === 0 && !isCurrency(salon.currency)) {
    await tx
      .update(payments)
      .set({ currency })
      .where(eq(payments.salonId, salon.id));
    return;
  }
  await requireNoSales(change);
  if (addedDigits === 0) return;

  const factor = Number(`1e${addedDigits}`);
  await requireRoom(change, factor);
  // A price never rounds down to nothing.
  const converted = (minor: SQLWrapper) =>
    sql`greatest(round(${minor} * ${factor}::numeric), least(${minor}, 1))::int`;
  for (const table of [services, plans]) {
    await tx
      .update(table)
      .set({ priceMinor: converted(table.priceMinor) })
      .where(eq(table.salonId, salon.id));
  }
  await tx
    .update(appointments)
    .set({
      priceMinor: converted(appointments.priceMinor),
      toPayMinor: converted(appointments.toPayMinor),
      extras: sql`to_jsonb(array(
        select extra || jsonb_build_object('priceMinor', ${converted(sql`(extra ->> 'priceMinor')::int`)})
        from jsonb_array_elements(${appointments.extras}) extra))`,
    })
    .where(eq(appointments.salonId, salon.id));
}
