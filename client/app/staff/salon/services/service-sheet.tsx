import type { Service, StaffMember } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { ChoicesField } from '@/components/choices-field';
import { FormSheet } from '@/components/form-sheet';
import { ToggleField } from '@/components/toggle-field';
import { useSalon } from '@/hooks/use-account';
import { useAppDispatch } from '@/store';
import { salonsApi } from '@/store/api/salons';
import { takesClients, type Catalogue } from '../use-catalogue';
import { LookFields } from './look-fields';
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
  const dispatch = useAppDispatch();
  const salonId = useSalon().id;
  const team = staff.filter(({ active }) => active);
  const performs = ({ serviceIds }: StaffMember) =>
    serviceIds.some((id) => id === service?.id);
  const performers = service
    ? staff.filter(performs)
    : team.filter(
        (member) => team.length === 1 || takesClients(member, services),
      );
  const form = useServiceForm(
    service,
    performers.map(({ id }) => id),
  );

  const { listStaff, createService, updateService } = salonsApi.endpoints;

  /** They are kept in the team's records, which the service's version does not cover. */
  async function performersWith(chosen: string[] = []) {
    const isToggled = (id: string) =>
      chosen.includes(id) !==
      form.formState.defaultValues?.staffIds?.includes(id);
    if (!staff.some(({ id }) => isToggled(id))) return undefined;
    const { items } = await dispatch(
      listStaff.initiate({ salonId }, { forceRefetch: true, subscribe: false }),
    ).unwrap();
    return items
      .filter((member) =>
        isToggled(member.id) ? chosen.includes(member.id) : performs(member),
      )
      .map(({ id }) => id);
  }

  const onSubmit = form.submit(
    async (body, { send, edit }) =>
      service
        ? edit(updateService, {
            salonId,
            itemId: service.id,
            body: { ...body, staffIds: await performersWith(body.staffIds) },
          })
        : send(createService, { salonId, body }),
    { done: () => t('common:saved'), onDone: onClose },
  );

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
      <LookFields {...{ form, service, services }} />
      <ToggleField
        {...form.field('active')}
        label={t('services.active')}
        hint={t('services.activeHint')}
      />
    </FormSheet>
  );
}
