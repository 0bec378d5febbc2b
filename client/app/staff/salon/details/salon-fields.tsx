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
  const { t } = useTranslation(['salon', 'contact']);
  return (
    <>
      <FormField
        {...inputKinds.name}
        {...form.field('name', 'city')}
        label={t('details.name')}
        autoComplete="organization"
      />
      <FormField
        {...inputKinds.name}
        {...form.field('city', 'address')}
        label={t('details.city')}
      />
      <FormField
        {...inputKinds.name}
        {...form.field('address', 'phone')}
        label={t('contact:salon.address')}
        autoComplete="street-address"
      />
      <FormField
        {...inputKinds.phone}
        {...form.field('phone')}
        label={t('contact:salon.phone')}
        hint={t('contact:salon.hint')}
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
    <HoursField {...form.field('openingHours')} offLabel={t('hours.closed')} />
  );
}

export function RulesFields({
  form,
}: {
  form: ReturnType<typeof useRulesForm>;
}) {
  const { t } = useTranslation('salon');
  return (
    <>
      <FormField
        {...inputKinds.code}
        {...form.field('currency')}
        label={t('rules.currency')}
        hint={t('rules.currencyHint')}
      />
      <FormField
        {...inputKinds.code}
        {...form.field('country')}
        label={t('rules.country')}
        hint={t('rules.countryHint')}
      />
      <NumberField
        {...form.field('cancelCutoffHours')}
        label={t('rules.cutoff')}
        hint={t('rules.cutoffHint')}
        unit={t('rules.hoursBefore')}
      />
      <NumberField
        {...form.field('reminderHoursBefore')}
        label={t('rules.reminder')}
        hint={t('rules.reminderHint')}
        unit={t('rules.hoursBefore')}
      />
    </>
  );
}
