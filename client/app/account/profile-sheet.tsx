import { profileInput } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/form-sheet';
import { inputKinds } from '@/components/input-kinds';
import { FormField } from '@/components/text-field';
import { useUser } from '@/hooks/use-account';
import { useApiForm } from '@/hooks/use-api-form';
import { shownPhone } from '@/i18n/shown-phone';
import { accountsApi } from '@/store/api/accounts';

const profileForm = profileInput.pick({ displayName: true, phone: true });

export function ProfileSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['account', 'common']);
  const user = useUser();
  const { displayName, phone, role } = user;
  const form = useApiForm(
    profileForm,
    {
      displayName,
      phone: shownPhone(phone) ?? '',
    },
    { record: user, describe: { phone: shownPhone } },
  );
  const onSubmit = form.submit(
    (body, { edit }) => edit(accountsApi.endpoints.updateMe, { body }),
    { done: () => t('common:saved'), onDone: onClose },
  );
  return (
    <FormSheet title={t('profile.title')} {...{ form, onSubmit, onClose }}>
      <FormField
        {...inputKinds.name}
        {...form.field('displayName', 'phone')}
        label={t('profile.name')}
        hint={role === 'client' ? undefined : t('profile.staffNameHint')}
        autoComplete="name"
      />
      <FormField
        {...inputKinds.phone}
        {...form.field('phone', onSubmit)}
        label={t('profile.phone')}
        hint={role === 'client' ? t('profile.phoneHint') : undefined}
        autoComplete="tel"
      />
    </FormSheet>
  );
}
