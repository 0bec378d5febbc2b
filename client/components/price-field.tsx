import { field, parsePrice, priceText } from '@barbershop/core';
import type { FieldValues } from 'react-hook-form';
import { z } from 'zod';
import { currentLocale } from '@/i18n';
import { colors } from '@/theme/tokens';
import { Text } from './text';
import { FormField, type FormFieldProps } from './text-field';

/** The text that a `PriceField` starts with. */
export const priceToEdit = (minor: number, currency: string) =>
  priceText(minor, currency).replace('.', currentLocale() === 'pl' ? ',' : '.');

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
