import { field } from '@barbershop/core';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldError } from '@/components/field-frame';
import { NumberField, typedNumber } from '@/components/number-field';
import { useSalon } from '@/hooks/use-account';
import type { FieldBinding } from '@/hooks/use-api-form';
import { useToday } from '@/hooks/use-now';
import { DateField } from '../calendar/date-field';

export const balanceShape = (
  visitsLeft: Parameters<typeof typedNumber>[0],
) => ({
  visitsLeft: typedNumber(visitsLeft),
  lastDay: field.date,
});

interface Props<Values extends FieldValues, Output> {
  visitsLeft: FieldBinding<Values, Output>;
  lastDay: FieldBinding<Values, Output>;
  visitsHint?: string;
}

/** What is left of a membership. */
export function BalanceFields<Values extends FieldValues, Output>({
  visitsLeft,
  lastDay,
  visitsHint,
}: Props<Values, Output>) {
  const { t } = useTranslation('balances');
  const today = useToday(useSalon().timeZone);
  const { field: day, fieldState } = useController(lastDay);
  return (
    <>
      <NumberField {...visitsLeft} label={t('visitsLeft')} hint={visitsHint} />
      <DateField
        label={t('lastDay')}
        value={day.value}
        onChange={day.onChange}
        isEnabled={(date) => date >= today}
      />
      <FieldError message={fieldState.error?.message} />
    </>
  );
}
