import type { Service } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { ChoicesField } from '@/components/choices-field';
import { FormSheet } from '@/components/form-sheet';
import { useToast } from '@/components/toast';
import { ToggleField } from '@/components/toggle-field';
import { useSalon } from '@/hooks/use-account';
import { salonsApi } from '@/store/api/salons';
import { takesClients, type Catalogue } from '../use-catalogue';
import { ServiceFields, useServiceForm } from './service-form';

interface Props {
  /** Left out for a new one. */
  service?: Service;
  catalogue: Catalogue;
  onClose: () => void;
}

export function ServiceSheet({
  service,
  catalogue: { services, staff },
  onClose,
}: Props) {
  const { t } = useTranslation(['salon', 'common']);
  const toast = useToast();
  const salonId = useSalon().id;
  const [create] = salonsApi.useCreateServiceMutation();
  const [update] = salonsApi.useUpdateServiceMutation();
  const team = staff.filter(({ active }) => active);
  const performers = service
    ? staff.filter(({ serviceIds }) => serviceIds.includes(service.id))
    : team.filter(
        (member) => team.length === 1 || takesClients(member, services),
      );
  const form = useServiceForm(
    service,
    performers.map(({ id }) => id),
  );

  const onSubmit = form.submit(async (body) => {
    await (
      service
        ? update({ salonId, itemId: service.id, body })
        : create({ salonId, body })
    ).unwrap();
    onClose();
    toast({ text: t('common:saved') });
  });

  return (
    <FormSheet
      title={t(service ? 'services.edit' : 'services.new')}
      {...{ form, onSubmit, onClose }}
    >
      <ServiceFields form={form} onSubmit={onSubmit} />
      <ChoicesField
        {...form.field('staffIds')}
        label={t('services.performers')}
        options={team}
      />
      <ToggleField
        {...form.field('active')}
        label={t('services.active')}
        hint={t('services.activeHint')}
      />
    </FormSheet>
  );
}
