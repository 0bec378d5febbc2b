import type { User } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { Checkbox } from '@/components/checkbox';
import { FieldError } from '@/components/field-frame';
import { Stack } from '@/components/layout';
import { Text } from '@/components/text';

interface Props {
  role: User['role'];
  given: boolean;
  onChange: (given: boolean) => void;
  error: string | undefined;
}

export function Consent({ role, given, onChange, error }: Props) {
  const { t } = useTranslation('auth');
  return (
    <Card>
      <Stack gap="sm">
        <Text variant="label">{t('consent.title')}</Text>
        <Text>{t('consent.account')}</Text>
        <Text>{t(`consent.${role}`)}</Text>
        <Text>{t('consent.rights')}</Text>
      </Stack>
      <Checkbox
        label={t('consent.agree')}
        checked={given}
        onChange={onChange}
      />
      <FieldError message={error} />
    </Card>
  );
}
