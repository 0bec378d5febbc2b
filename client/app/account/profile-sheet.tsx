import { profileInput } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/form-sheet';
import { inputKinds } from '@/components/input-kinds';
import { FormField } from '@/components/text-field';
import { useToast } from '@/components/toast';
import { useUser } from '@/hooks/use-account';
import { useApiForm } from '@/hooks/use-api-form';
import { shownPhone } from '@/i18n/shown-phone';
import { accountsApi } from '@/store/api/accounts';

const profileForm = profileInput.pick({ displayName: true, phone: true });

export function ProfileSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['account', 'common']);
  const toast = useToast();
  const { displayName, phone, role } = useUser();
  const [update] = accountsApi.useUpdateMeMutation();
  const form = useApiForm(profileForm, {
    displayName,
    phone: shownPhone(phone) ?? '',
  });
  const onSubmit = form.submit(async (body) => {
    await update({ body }).unwrap();
    onClose();
    toast({ text: t('common:saved') });
  });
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
