import { useTranslation } from 'react-i18next';
import { useCall } from '@/hooks/use-call';
import { RoundButton } from './round-button';

export function CallButton({
  name,
  phone,
}: {
  name: string;
  phone: string | null;
}) {
  const { t } = useTranslation();
  const call = useCall();
  if (!phone) return null;
  return (
    <RoundButton
      icon="phone"
      label={t('actions.call', { name })}
      onPress={() => call(phone)}
    />
  );
}
