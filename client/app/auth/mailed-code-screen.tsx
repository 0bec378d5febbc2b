import { codeInput } from '@barbershop/core';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { SubmitButton } from '@/components/form-sheet';
import { inputKinds } from '@/components/input-kinds';
import { Stack } from '@/components/layout';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import {
  FormField,
  TextField,
  type FormFieldProps,
} from '@/components/text-field';
import { useToast } from '@/components/toast';
import { useApiForm } from '@/hooks/use-api-form';
import { useAttempt } from '@/hooks/use-attempt';
import { accountsApi } from '@/store/api/accounts';

interface Props {
  title: string;
  intro: string;
  email?: string;
  /** The form that takes the code, once one has been mailed to this address. */
  children: (email: string, resendButton: ReactNode) => ReactNode;
}

/** The start of sign-up and of a password reset: asks for an address and mails it a code. */
export function MailedCodeScreen({
  title,
  intro,
  email = '',
  children,
}: Props) {
  const { t } = useTranslation(['auth', 'common']);
  const toast = useToast();
  const [sentTo, setSentTo] = useState<string>();
  const [sendCode] = accountsApi.useSendCodeMutation();
  const form = useApiForm(codeInput, { email });
  const submit = form.submit(async (body) => {
    await sendCode({ body }).unwrap();
    setSentTo(body.email);
  });
  const [resend, resending] = useAttempt(async (address: string) => {
    await sendCode({ body: { email: address } }).unwrap();
    toast({ text: t('code.resent') });
  });

  if (!sentTo) {
    return (
      <Screen title={title} pushed>
        <Stack role="form" gap="lg">
          <Text>{intro}</Text>
          <FormField
            {...inputKinds.email}
            {...form.field('email', submit)}
            label={t('fields.email')}
            autoComplete="email"
            autoFocus
            enterKeyHint="send"
          />
          <SubmitButton
            form={form}
            submitLabel={t('code.send')}
            onSubmit={submit}
          />
        </Stack>
      </Screen>
    );
  }
  const resendButton = (
    <Button
      label={t('code.resend')}
      kind="plain"
      compact
      busy={resending}
      needsConnection
      onPress={() => resend(sentTo)}
    />
  );
  const changeAddress = () => setSentTo(undefined);
  return (
    <Screen title={title} pushed onBack={changeAddress}>
      <Stack role="form" gap="lg">
        {/* A field, so that a password manager files the password under it. */}
        <TextField
          label={t('code.sentTo')}
          value={sentTo}
          readOnly
          autoComplete="username"
          trailing={
            <Button
              label={t('common:actions.change')}
              kind="plain"
              compact
              onPress={changeAddress}
            />
          }
        />
        {children(sentTo, resendButton)}
      </Stack>
    </Screen>
  );
}

export function CodeField<Values extends FieldValues, Output>(
  props: Omit<FormFieldProps<Values, Output>, 'label'>,
) {
  const { t } = useTranslation('auth');
  return (
    <FormField
      {...props}
      label={t('fields.code')}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
    />
  );
}
