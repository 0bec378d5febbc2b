import type { SalonInput } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/form-sheet';
import { Text } from '@/components/text';
import { useToast } from '@/components/toast';
import { useSalon } from '@/hooks/use-account';
import { salonsApi } from '@/store/api/salons';
import { DetailsFields, OpeningHoursFields, RulesFields } from './salon-fields';
import { useDetailsForm, useHoursForm, useRulesForm } from './salon-forms';

interface Props {
  onClose: () => void;
}

function useSaveSalon(onSaved: () => void) {
  const { t } = useTranslation();
  const toast = useToast();
  const salonId = useSalon().id;
  const [update] = salonsApi.useUpdateSalonMutation();
  return async (body: Partial<SalonInput>) => {
    await update({ salonId, body }).unwrap();
    onSaved();
    toast({ text: t('saved') });
  };
}

export function DetailsSheet({ onClose }: Props) {
  const { t } = useTranslation('salon');
  const form = useDetailsForm(useSalon());
  const onSubmit = form.submit(useSaveSalon(onClose));
  return (
    <FormSheet title={t('details.title')} {...{ form, onSubmit, onClose }}>
      <DetailsFields form={form} />
    </FormSheet>
  );
}

export function OpeningHoursSheet({ onClose }: Props) {
  const { t } = useTranslation('salon');
  const form = useHoursForm(useSalon());
  const onSubmit = form.submit(useSaveSalon(onClose));
  return (
    <FormSheet title={t('hours.title')} {...{ form, onSubmit, onClose }}>
      <Text>{t('hours.barbersHint')}</Text>
      <OpeningHoursFields form={form} />
    </FormSheet>
  );
}

export function RulesSheet({ onClose }: Props) {
  const { t } = useTranslation('salon');
  const form = useRulesForm(useSalon());
  const onSubmit = form.submit(useSaveSalon(onClose));
  return (
    <FormSheet title={t('rules.title')} {...{ form, onSubmit, onClose }}>
      <RulesFields form={form} />
    </FormSheet>
  );
}
