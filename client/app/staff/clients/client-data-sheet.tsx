import type { ClientCard } from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Consequences } from '@/components/consequences';
import { ExportButton } from '@/components/export-button';
import { FinalButton } from '@/components/final-button';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useToast } from '@/components/toast';
import { useSalon } from '@/hooks/use-account';
import { useAttempt } from '@/hooks/use-attempt';
import { clientsApi } from '@/store/api/clients';

interface Props {
  client: ClientCard;
  onClose: () => void;
}

/** The owner's answer to a client who asks for their data, or to be forgotten. */
export function ClientDataSheet({ client, onClose }: Props) {
  const { t } = useTranslation('clients');
  const toast = useToast();
  const record = { salonId: useSalon().id, itemId: client.id };
  const [confirming, setConfirming] = useState(false);
  const [fetchRecord] = clientsApi.useExportClientMutation();
  const [eraseRecord] = clientsApi.useEraseClientMutation();

  const [erase, erasing] = useAttempt(async () => {
    await eraseRecord(record).unwrap();
    onClose();
    toast({ text: t('data.erased') });
  });
  const visitsLeft = client.memberships
    .filter(({ status }) => status === 'active')
    .reduce(
      (sum, { visitsTotal, visitsUsed }) => sum + visitsTotal - visitsUsed,
      0,
    );

  if (confirming) {
    return (
      <Sheet
        title={t('data.confirm', { name: client.name })}
        onBack={() => setConfirming(false)}
        onClose={onClose}
      >
        <Consequences
          lines={[
            ['user-x', t('data.removed')],
            ['calendar', t('data.cancelled')],
            ['archive', t('data.kept')],
          ]}
        />
        {visitsLeft > 0 && (
          <Notice
            tone="warning"
            message={t('data.unused', { count: visitsLeft })}
          />
        )}
        <FinalButton
          label={t('data.eraseNow')}
          busy={erasing}
          needsConnection
          onPress={erase}
        />
        <Button label={t('data.keep')} kind="outlined" onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('data.title')} onClose={onClose}>
      <Text>{t('data.intro')}</Text>
      <ExportButton
        label={t('data.export')}
        fileName={`client-${client.id.slice(0, 8)}.json`}
        load={() => fetchRecord(record).unwrap()}
      />
      <Button
        label={t('data.erase')}
        icon="trash-2"
        kind="tinted"
        tone="danger"
        onPress={() => setConfirming(true)}
      />
    </Sheet>
  );
}
