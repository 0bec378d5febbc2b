import { resetInput } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '@/components/form-sheet';
import { useApiForm } from '@/hooks/use-api-form';
import { useAppDispatch } from '@/store';
import { accountsApi } from '@/store/api/accounts';
import { asThisDevice, enter, spendCode } from './enter';
import { CodeField, MailedCodeScreen } from './mailed-code-screen';
import { PasswordField } from './password-field';
import type { AuthScreenProps } from './routes';

const resetForm = resetInput.pick({ code: true, password: true });

export function ResetPasswordScreen({
  route,
}: AuthScreenProps<'ResetPassword'>) {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const { email: linked, code = '' } = route.params ?? {};
  const form = useApiForm(resetForm, { code, password: '' });
  const submitFor = (email: string) =>
    form.submit(async (values, steps) => {
      const request = await asThisDevice({ ...values, email });
      const reset = () =>
        steps.send(accountsApi.endpoints.resetPassword, request);
      await dispatch(enter(await spendCode(steps, request.body, reset)));
    });

  return (
    <MailedCodeScreen
      title={t('reset.title')}
      intro={t('reset.intro')}
      email={linked}
      hasCode={code !== ''}
      takesLongCode
    >
      {(email, resendButton) => (
        <>
          <CodeField
            {...form.field('code', 'password')}
            hint={t('reset.codeHint')}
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
