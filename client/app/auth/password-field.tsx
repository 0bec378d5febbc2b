import { LIMITS } from '@barbershop/core';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '@/components/round-button';
import { FormField, type FormFieldProps } from '@/components/text-field';

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...props
}: FormFieldProps<Values, Output> & { isNew?: boolean }) {
  const { t } = useTranslation('auth');
  const [shown, setShown] = useState(false);
  return (
    <FormField
      {...props}
      hint={
        isNew
          ? t('fields.passwordHint', { minimum: LIMITS.passwordMinLength })
          : undefined
      }
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      enterKeyHint="go"
      trailing={
        <RoundButton
          icon={shown ? 'eye-off' : 'eye'}
          kind="plain"
          tone="neutral"
          label={t(shown ? 'fields.hidePassword' : 'fields.showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
    />
  );
}
