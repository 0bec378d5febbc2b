import { signUpInput } from '@barbershop/core';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { SubmitButton } from '@/components/form-sheet';
import { inputKinds } from '@/components/input-kinds';
import { FormField } from '@/components/text-field';
import { useApiForm } from '@/hooks/use-api-form';
import { useLocale } from '@/i18n';
import { useAppDispatch } from '@/store';
import { accountsApi } from '@/store/api/accounts';
import { AccentContext } from '@/theme/accent';
import { tones } from '@/theme/tokens';
import { Consent } from './consent';
import { asThisDevice, enter, spendCode } from './enter';
import { CodeField, MailedCodeScreen } from './mailed-code-screen';
import { PasswordField } from './password-field';
import type { AuthScreenProps } from './routes';

const signUpForm = signUpInput
  .pick({ code: true, displayName: true, password: true })
  .extend({ consent: z.boolean().pipe(signUpInput.shape.consent) });

export function SignUpScreen({ route }: AuthScreenProps<'SignUp'>) {
  const { role } = route.params;
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const form = useApiForm(signUpForm, {
    code: '',
    displayName: '',
    password: '',
    consent: false,
  });
  const submitFor = (email: string) =>
    form.submit(async (values, steps) => {
      const request = await asThisDevice({ ...values, email, role, locale });
      const signUp = () => steps.send(accountsApi.endpoints.signUp, request);
      await dispatch(enter(await spendCode(steps, request.body, signUp)));
    });

  return (
    <AccentContext value={role === 'client' ? tones.client : tones.staff}>
      <MailedCodeScreen title={t('signUp.title')} intro={t(`signUp.${role}`)}>
        {(email, resendButton) => (
          <>
            <CodeField
              {...form.field('code', 'displayName')}
              trailing={resendButton}
            />
            <FormField
              {...inputKinds.name}
              {...form.field('displayName', 'password')}
              label={t('fields.name')}
              autoComplete="name"
            />
            <PasswordField
              {...form.field('password', submitFor(email))}
              label={t('fields.password')}
              isNew
            />
            <Controller
              control={form.control}
              name="consent"
              render={({ field, fieldState }) => (
                <Consent
                  role={role}
                  given={field.value}
                  onChange={field.onChange}
                  error={fieldState.error?.message}
                />
              )}
            />
            <SubmitButton
              form={form}
              submitLabel={t('signUp.submit')}
              onSubmit={submitFor(email)}
            />
          </>
        )}
      </MailedCodeScreen>
    </AccentContext>
  );
}
