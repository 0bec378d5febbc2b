import { resetInput } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '@/components/form-sheet';
import { useApiForm } from '@/hooks/use-api-form';
import { useAppDispatch } from '@/store';
import { accountsApi } from '@/store/api/accounts';
import { openSession } from '@/store/session-actions';
import { CodeField, MailedCodeScreen } from './mailed-code-screen';
import { PasswordField } from './password-field';
import type { AuthScreenProps } from './routes';

const resetForm = resetInput.omit({ email: true });

export function ResetPasswordScreen({
  route,
}: AuthScreenProps<'ResetPassword'>) {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const [reset] = accountsApi.useResetPasswordMutation();
  const form = useApiForm(resetForm, { code: '', password: '' });
  const submitFor = (email: string) =>
    form.submit(async (values) => {
      const body = { ...values, email };
      await dispatch(openSession(await reset({ body }).unwrap()));
    });

  return (
    <MailedCodeScreen
      title={t('reset.title')}
      intro={t('reset.intro')}
      email={route.params?.email}
    >
      {(email, resendButton) => (
        <>
          <CodeField
            {...form.field('code', 'password')}
            trailing={resendButton}
          />
          <PasswordField
            {...form.field('password', submitFor(email))}
            label={t('fields.newPassword')}
            isNew
          />
          <SubmitButton
            form={form}
            submitLabel={t('reset.submit')}
            onSubmit={submitFor(email)}
          />
        </>
      )}
    </MailedCodeScreen>
  );
}
