import { LIMITS, isCurrency, minorDigits } from '@barbershop/core';
import {
  and,
  eq,
  inArray,
  isNotNull,
  ne,
  or,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';
import { Refusal, invalidField } from '../../errors';
import { appointments, payments, plans, services } from '../../models';
import type { Conversion, Converted } from '../../models/conversions';
import type { SalonChange } from '../salon-change';
import { ROWS_PER_STEP, bookingsPast, lastOfStep } from './step';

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

async function requirePricesInRange(
  { tx, salon }: SalonChange,
  factor: number,
) {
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

/** A price never rounds down to nothing. */
const scaled = (minor: SQLWrapper, factor: number) =>
  sql`greatest(round(${minor} * ${factor}::numeric), least(${minor}, 1))::int`;

/** Keeps the face value of every price: 60.00 PLN becomes 60 JPY. Gives the work that is left for later steps. */
export async function changeCurrency(
  change: SalonChange,
  currency: string,
): Promise<Conversion[]> {
  const { tx, salon } = change;
  if (currency === salon.currency) return [];
  const factor = Number(
    `1e${minorDigits(currency) - minorDigits(salon.currency)}`,
  );
  // Old data can hold a mistyped code, whose correction changes no amount.
  if (factor === 1 && !isCurrency(salon.currency)) {
    await tx
      .update(payments)
      .set({ currency })
      .where(eq(payments.salonId, salon.id));
    return [];
  }
  await requireNoSales(change);
  if (factor === 1) return [];
  if (factor > 1) await requirePricesInRange(change, factor);
  for (const table of [services, plans]) {
    await tx
      .update(table)
      .set({ priceMinor: scaled(table.priceMinor, factor) })
      .where(eq(table.salonId, salon.id));
  }
  return [{ of: 'bookingPrices', factor }];
}

export async function repriceBookings(
  { tx, salon }: SalonChange,
  factor: number,
  after?: Converted,
) {
  const { id, salonId, startAt, priceMinor, toPayMinor, extras } = appointments;
  const { where, order } = bookingsPast(after, true);
  const bookings = await tx
    .select({ id, startAt })
    .from(appointments)
    .where(and(eq(salonId, salon.id), where))
    .orderBy(...order)
    .limit(ROWS_PER_STEP);
  await tx
    .update(appointments)
    .set({
      priceMinor: scaled(priceMinor, factor),
      toPayMinor: scaled(toPayMinor, factor),
      version: sql`${appointments.version} + 1`,
      extras: sql`to_jsonb(array(
        select extra || jsonb_build_object('priceMinor', ${scaled(sql`(extra ->> 'priceMinor')::int`, factor)})
        from jsonb_array_elements(${extras}) extra))`,
    })
    .where(
      inArray(
        id,
        bookings.map((booking) => booking.id),
      ),
    );
  return lastOfStep(bookings);
}
