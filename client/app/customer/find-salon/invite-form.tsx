import { field } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { SubmitButton } from '@/components/form-sheet';
import { inputKinds } from '@/components/input-kinds';
import { Stack } from '@/components/layout';
import { FormField } from '@/components/text-field';
import { useApiForm } from '@/hooks/use-api-form';
import { useJoin } from './use-join';

const invite = z.object({ inviteCode: field.inviteCode });

export function InviteForm() {
  const { t } = useTranslation('customer');
  const form = useApiForm(invite, { inviteCode: '' });
  const submit = form.submit(...useJoin());
  return (
    <Stack>
      <FormField
        {...inputKinds.code}
        {...form.field('inviteCode', submit)}
        icon="key"
        label={t('find.code')}
        hint={t('find.codeHint')}
        returnKeyType="join"
      />
      <SubmitButton
        form={form}
        submitLabel={t('find.join')}
        onSubmit={submit}
      />
    </Stack>
  );
}
