import { signInInput } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { SubmitButton } from '@/components/form-sheet';
import { inputKinds } from '@/components/input-kinds';
import { Stack } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { FormField } from '@/components/text-field';
import { useApiForm } from '@/hooks/use-api-form';
import { useAppDispatch, useAppSelector } from '@/store';
import { enter, signIn } from './enter';
import { PasswordField } from './password-field';
import type { AuthScreenProps } from './routes';

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>) {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const expired = useAppSelector((state) => state.session.expired);
  const form = useApiForm(signInInput, { email: '', password: '' });
  const submit = form.submit(async (body, steps) =>
    dispatch(enter(await signIn(steps, body))),
  );

  return (
    <Screen
      title={t('signIn.title')}
      pushed
      onBack={() => navigation.popTo('Welcome')}
    >
      {expired && <Notice tone="warning" message={t('signIn.expired')} />}
      <Stack role="form" gap="lg">
        <FormField
          {...inputKinds.email}
          {...form.field('email', 'password')}
          label={t('fields.email')}
          autoComplete="username"
        />
        <PasswordField
          {...form.field('password', submit)}
          label={t('fields.password')}
        />
        <SubmitButton
          form={form}
          submitLabel={t('signIn.title')}
          onSubmit={submit}
        />
      </Stack>
      <Button
        label={t('signIn.forgot')}
        kind="plain"
        compact
        onPress={() =>
          navigation.navigate('ResetPassword', {
            email: form.getValues('email'),
          })
        }
      />
    </Screen>
  );
}
