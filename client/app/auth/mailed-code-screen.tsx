import { codeInput } from '@barbershop/core';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { SubmitButton } from '@/components/form-sheet';
import { inputKinds } from '@/components/input-kinds';
import { Stack } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import {
  FormField,
  TextField,
  type FormFieldProps,
} from '@/components/text-field';
import { useApiForm } from '@/hooks/use-api-form';
import { useWrite, type Steps } from '@/hooks/use-write';
import { asApiError } from '@/services/http';
import { accountsApi } from '@/store/api/accounts';
import { asThisDevice } from './enter';
import { useCodeStep } from './use-code-step';

const addressForm = codeInput.pick({ email: true });

type Outcome = 'sent' | 'unknown' | 'limited';

interface Props {
  title: string;
  intro: string;
  email?: string;
  /** A link in the mail has brought the code along. */
  hasCode?: boolean;
  /** That one is in the mailbox even when no more codes are sent. */
  takesLongCode?: boolean;
  /** The form that takes the code, once one has been mailed to this address. */
  children: (email: string, resendButton: ReactNode) => ReactNode;
}

/** The start of sign-up and of a password reset: asks for an address and mails it a code. */
export function MailedCodeScreen({
  title,
  intro,
  email = '',
  hasCode,
  takesLongCode,
  children,
}: Props) {
  const { t } = useTranslation(['auth', 'common']);
  const [sentTo, setSentTo] = useCodeStep(hasCode ? email : undefined);
  const [outcome, setOutcome] = useState<Outcome>('sent');
  const form = useApiForm(addressForm, { email });
  const resending = useWrite();

  async function askForCode(email: string, { send }: Steps) {
    const result = await send(
      accountsApi.endpoints.sendCode,
      await asThisDevice({ email }),
    ).then(
      (): Outcome => 'sent',
      (failure: unknown): Outcome => {
        const { code } = asApiError(failure);
        if (code === 'offline') return 'unknown';
        if (code === 'rate_limited' && takesLongCode) return 'limited';
        throw failure;
      },
    );
    setOutcome(result);
    setSentTo(email);
    return result;
  }
  const submit = form.submit(({ email }, steps) => askForCode(email, steps));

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
      busy={resending.busy}
      needsConnection
      onPress={() =>
        resending.run((steps) => askForCode(sentTo, steps), {
          done: (result) => (result === 'sent' ? t('code.resent') : undefined),
        })
      }
    />
  );
  const changeAddress = () => {
    form.setValue('email', sentTo);
    setSentTo(undefined);
  };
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
        {outcome !== 'sent' && (
          <Notice tone="warning" message={t(`code.${outcome}`)} />
        )}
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
