/** What a screen showed when the user agreed. A request whose terms no longer hold is refused. */
import { z } from 'zod';
import { LIMITS } from '../rules/limits';
import * as field from './fields';
import type { Plan } from './records';

const termsOf = <Shape extends z.ZodRawShape>(shape: Shape) =>
  z.object(shape).partial().optional();

const price = { priceMinor: z.int(), currency: z.string().max(3) };

/** The sums of the services' list prices and lengths. */
export const bookingTerms = termsOf({ ...price, durationMin: z.int() });

/** Whether the prepaid visit goes back to the membership. */
export const cancelTerms = termsOf({ visitReturns: z.boolean() });

export const planTerms = termsOf({
  ...price,
  visits: z.int(),
  validityDays: z.int(),
  serviceIds: field.ids(LIMITS.servicesPerSalon),
});

/** The unused share of the price. */
export const refundTerms = termsOf({ unusedMinor: z.int() });

export const termsOfPlan = (
  plan: Pick<Plan, 'priceMinor' | 'visits' | 'validityDays' | 'serviceIds'>,
  currency: string,
) => {
  const { priceMinor, visits, validityDays, serviceIds } = plan;
  return { priceMinor, currency, visits, validityDays, serviceIds };
};

export type PlanTerms = z.output<typeof planTerms>;
