import type { SalonInput } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/form-sheet';
import { Text } from '@/components/text';
import { useSalon } from '@/hooks/use-account';
import type { Steps } from '@/hooks/use-write';
import { salonsApi } from '@/store/api/salons';
import { DatedHoursList } from '../hours/dated-hours-list';
import { DetailsFields, OpeningHoursFields, RulesFields } from './salon-fields';
import { useDetailsForm, useHoursForm, useRulesForm } from './salon-forms';

interface Props {
  onClose: () => void;
}

function useSaveSalon(onSaved: () => void) {
  const { t } = useTranslation();
  const salonId = useSalon().id;
  const save = (body: Partial<SalonInput>, { edit }: Steps) =>
    edit(salonsApi.endpoints.updateSalon, { salonId, body });
  return [save, { done: () => t('saved'), onDone: onSaved }] as const;
}

export function DetailsSheet({ onClose }: Props) {
  const { t } = useTranslation('salon');
  const salon = useSalon();
  const form = useDetailsForm(salon, salon);
  const onSubmit = form.submit(...useSaveSalon(onClose));
  return (
    <FormSheet title={t('details.title')} {...{ form, onSubmit, onClose }}>
      <DetailsFields form={form} />
    </FormSheet>
  );
}

export function OpeningHoursSheet({ onClose }: Props) {
  const { t } = useTranslation('salon');
  const salon = useSalon();
  const form = useHoursForm(salon, salon);
  const onSubmit = form.submit(...useSaveSalon(onClose));
  return (
    <FormSheet title={t('hours.title')} {...{ form, onSubmit, onClose }}>
      <Text>{t('hours.barbersHint')}</Text>
      <DatedHoursList barber={null} />
      <OpeningHoursFields form={form} />
    </FormSheet>
  );
}

export function RulesSheet({ onClose }: Props) {
  const { t } = useTranslation('salon');
  const salon = useSalon();
  const form = useRulesForm(salon, salon);
  const onSubmit = form.submit(...useSaveSalon(onClose));
  return (
    <FormSheet title={t('rules.title')} {...{ form, onSubmit, onClose }}>
      <RulesFields form={form} />
    </FormSheet>
  );
}
