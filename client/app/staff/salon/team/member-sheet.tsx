import { staffInput, type Service, type StaffMember } from '@barbershop/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ChoicesField, namesAmong } from '@/components/choices-field';
import { FormSheet } from '@/components/form-sheet';
import { inputKinds } from '@/components/input-kinds';
import { Stack } from '@/components/layout';
import { Text } from '@/components/text';
import { FormField } from '@/components/text-field';
import { ToggleField } from '@/components/toggle-field';
import { useSalon } from '@/hooks/use-account';
import { useApiForm } from '@/hooks/use-api-form';
import { currentLocale } from '@/i18n';
import { salonsApi } from '@/store/api/salons';
import { DatedHoursList } from '../hours/dated-hours-list';
import { HoursField } from '../hours/hours-field';
import { describeWeek } from '../hours/week';
import { takesClients } from '../use-catalogue';

const memberForm = staffInput
  .extend({ hasColumn: z.boolean() })
  .transform(({ hasColumn, ...member }) =>
    hasColumn ? member : { ...member, serviceIds: [] },
  );

function useMemberForm(member: StaffMember | undefined, services: Service[]) {
  const { openingHours } = useSalon();
  const hasColumn = !member || takesClients(member, services);
  const offered = services.filter(({ active }) => active).map(({ id }) => id);
  return useApiForm(
    memberForm,
    {
      name: member?.name ?? '',
      email: member?.email ?? '',
      serviceIds: member && hasColumn ? member.serviceIds : offered,
      workingHours: member?.workingHours ?? openingHours,
      active: member?.active ?? true,
      frontDesk: member?.frontDesk ?? false,
      hasColumn,
    },
    {
      record: member,
      describe: {
        serviceIds: namesAmong(services),
        workingHours: (hours) => describeWeek(hours, currentLocale()),
      },
    },
  );
}

interface Props {
  /** Left out for a new barber. */
  member?: StaffMember;
  services: Service[];
  onClose: () => void;
}

export function MemberSheet({ member, services, onClose }: Props) {
  const { t } = useTranslation(['salon', 'common', 'contact']);
  const salonId = useSalon().id;
  const form = useMemberForm(member, services);
  const hasColumn = useWatch({ control: form.control, name: 'hasColumn' });
  const hasAccount = Boolean(member?.userId);

  const { createStaff, updateStaff } = salonsApi.endpoints;
  const onSubmit = form.submit(
    (body, { send, edit }) =>
      member
        ? edit(updateStaff, { salonId, itemId: member.id, body })
        : send(createStaff, { salonId, body }),
    {
      done({ email, active, invitation }) {
        const wasInvited = member?.active && email === member.email;
        if (!active || !email || !invitation || hasAccount || wasInvited)
          return t('common:saved');
        if (invitation === 'sent') return t('team.invited', { email });
        const text = t(`contact:invitation.${invitation}`, { email });
        return { text, isError: invitation === 'refused' };
      },
      onDone: onClose,
    },
  );

  return (
    <FormSheet
      title={member ? member.name : t('team.new')}
      {...{ form, onSubmit, onClose }}
    >
      <FormField
        {...inputKinds.name}
        {...form.field('name')}
        label={t('team.name')}
        autoComplete="off"
      />
      {member?.role !== 'owner' && (
        <FormField
          {...inputKinds.email}
          {...form.field('email')}
          label={t('team.email')}
          hint={t(hasAccount ? 'team.emailLinked' : 'team.emailHint')}
          readOnly={hasAccount}
          autoComplete="off"
        />
      )}
      {member?.role === 'barber' && (
        <ToggleField
          {...form.field('active')}
          label={t('team.active')}
          hint={t('team.activeHint')}
        />
      )}
      {member?.role !== 'owner' && (
        <ToggleField
          {...form.field('frontDesk')}
          label={t('team.frontDesk')}
          hint={t('team.frontDeskHint')}
        />
      )}
      {services.length > 0 && (
        <ToggleField
          {...form.field('hasColumn')}
          label={t(
            member?.role === 'owner' ? 'team.hasOwnColumn' : 'team.hasColumn',
          )}
          hint={t('team.hasColumnHint')}
        />
      )}
      {hasColumn && services.length > 0 && (
        <ChoicesField
          {...form.field('serviceIds')}
          label={t('pages.Services')}
          options={services}
        />
      )}
      {hasColumn && (
        <Stack gap="xs">
          <Text variant="section">{t('team.hours')}</Text>
          <Text variant="caption">{t('team.hoursHint')}</Text>
          {member && <DatedHoursList barber={member} />}
          <HoursField
            {...form.field('workingHours')}
            offLabel={t('hours.dayOff')}
          />
        </Stack>
      )}
    </FormSheet>
  );
}
