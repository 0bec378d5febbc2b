import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { inputKinds } from '@/components/input-kinds';
import { NumberField } from '@/components/number-field';
import { FormField } from '@/components/text-field';
import { HoursField } from '../hours/hours-field';
import type { useDetailsForm, useHoursForm, useRulesForm } from './salon-forms';
import { TimeZonePicker } from './time-zone-picker';

export function DetailsFields({
  form,
}: {
  form: ReturnType<typeof useDetailsForm>;
}) {
  const { t } = useTranslation('salon');
  return (
    <>
      <FormField
        {...inputKinds.name}
        control={form.control}
        name="name"
        label={t('details.name')}
        autoComplete="organization"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('city')}
      />
      <FormField
        {...inputKinds.name}
        control={form.control}
        name="city"
        label={t('details.city')}
      />
      <Controller
        control={form.control}
        name="timeZone"
        render={({ field, fieldState }) => (
          <TimeZonePicker
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </>
  );
}

export function OpeningHoursFields({
  form,
}: {
  form: ReturnType<typeof useHoursForm>;
}) {
  const { t } = useTranslation('salon');
  return (
    <HoursField
      control={form.control}
      name="openingHours"
      offLabel={t('hours.closed')}
    />
  );
}

export function RulesFields({
  form: { control },
}: {
  form: ReturnType<typeof useRulesForm>;
}) {
  const { t } = useTranslation('salon');
  return (
    <>
      <FormField
        {...inputKinds.code}
        control={control}
        name="currency"
        label={t('rules.currency')}
        hint={t('rules.currencyHint')}
      />
      <FormField
        {...inputKinds.code}
        control={control}
        name="country"
        label={t('rules.country')}
        hint={t('rules.countryHint')}
      />
      <NumberField
        control={control}
        name="cancelCutoffHours"
        label={t('rules.cutoff')}
        hint={t('rules.cutoffHint')}
        unit={t('rules.hoursBefore')}
      />
      <NumberField
        control={control}
        name="reminderHoursBefore"
        label={t('rules.reminder')}
        hint={t('rules.reminderHint')}
        unit={t('rules.hoursBefore')}
      />
    </>
  );
}
