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
import { useSalon } from '@/hooks/use-account';
import { useWrite } from '@/hooks/use-write';
import { clientsApi } from '@/store/api/clients';

interface Props {
  client: ClientCard;
  onClose: () => void;
}

/** The owner's answer to a client who asks for their data, or to be forgotten. */
export function ClientDataSheet({ client, onClose }: Props) {
  const { t } = useTranslation('clients');
  const record = { salonId: useSalon().id, itemId: client.id };
  const [confirming, setConfirming] = useState(false);

  const write = useWrite();
  const erase = () =>
    write.send(clientsApi.endpoints.eraseClient, record, {
      done: () => t('data.erased'),
      onDone: onClose,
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
          busy={write.busy}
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
        load={({ send }) => send(clientsApi.endpoints.exportClient, record)}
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
