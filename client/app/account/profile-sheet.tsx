import { profileInput } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/form-sheet';
import { inputKinds } from '@/components/input-kinds';
import { FormField } from '@/components/text-field';
import { useToast } from '@/components/toast';
import { useUser } from '@/hooks/use-account';
import { useApiForm } from '@/hooks/use-api-form';
import { accountsApi } from '@/store/api/accounts';

const profileForm = profileInput.pick({ displayName: true, phone: true });

export function ProfileSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('account');
  const toast = useToast();
  const { displayName, phone, role } = useUser();
  const [update] = accountsApi.useUpdateMeMutation();
  const form = useApiForm(profileForm, { displayName, phone: phone ?? '' });
  const onSubmit = form.submit(async (body) => {
    await update({ body }).unwrap();
    onClose();
    toast({ text: t('profile.saved') });
  });
  return (
    <FormSheet title={t('profile.title')} {...{ form, onSubmit, onClose }}>
      <FormField
        {...inputKinds.name}
        control={form.control}
        name="displayName"
        label={t('profile.name')}
        hint={role === 'client' ? undefined : t('profile.staffNameHint')}
        autoComplete="name"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormField
        {...inputKinds.phone}
        control={form.control}
        name="phone"
        label={t('profile.phone')}
        hint={role === 'client' ? t('profile.phoneHint') : undefined}
        autoComplete="tel"
        onSubmitEditing={onSubmit}
      />
    </FormSheet>
  );
}
