import type { FieldValues } from 'react-hook-form';
import { z } from 'zod';
import { colors } from '@/theme/tokens';
import { inputKinds } from './input-kinds';
import { Text } from './text';
import { FormField, type FormFieldProps } from './text-field';

/** Reads the text of a `NumberField`, and leaves it to `range` to word what is wrong. */
export const typedNumber = (range: z.ZodType<number, number>) =>
  z
    .string()
    .transform((text) => (/^\s*\d+\s*$/.test(text) ? Number(text) : NaN))
    .pipe(range);

export function NumberField<Values extends FieldValues, Output>({
  unit,
  ...props
}: FormFieldProps<Values, Output> & { unit?: string }) {
  return (
    <FormField
      {...props}
      {...inputKinds.number}
      selectTextOnFocus
      trailing={unit ? <Text color={colors.secondary}>{unit}</Text> : null}
    />
  );
}
