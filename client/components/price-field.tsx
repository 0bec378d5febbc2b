import { field, parsePrice } from '@barbershop/core';
import type { FieldValues } from 'react-hook-form';
import { z } from 'zod';
import { colors } from '@/theme/tokens';
import { Text } from './text';
import { FormField, type FormFieldProps } from './text-field';

/** Reads the text of a `PriceField` as minor units, and then checks it with `amount`. */
export const typedPrice = (
  currency: string,
  amount: z.ZodType<number, number> = field.priceMinor,
) =>
  z
    .string()
    .transform((text, context) => {
      const price = parsePrice(text, currency);
      if ('minor' in price) return price.minor;
      context.addIssue({ code: 'custom', message: price.problem });
      return z.NEVER;
    })
    .pipe(amount);

export function PriceField<Values extends FieldValues, Output>({
  currency,
  ...props
}: FormFieldProps<Values, Output> & { currency: string }) {
  return (
    <FormField
      {...props}
      inputMode="decimal"
      autoComplete="off"
      trailing={<Text color={colors.secondary}>{currency}</Text>}
    />
  );
}
