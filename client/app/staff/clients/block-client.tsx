import type { ClientProfile } from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { useCan } from '@/hooks/use-can';
import { useWrite } from '@/hooks/use-write';
import { clientsApi } from '@/store/api/clients';

/** Shows all staff that a client is blocked, and lets the owner block or unblock them. */
export function BlockClient({ client }: { client: ClientProfile }) {
  const { t } = useTranslation('contact');
  const mayBlock = useCan('manageClientData');
  const write = useWrite();
  const [asking, setAsking] = useState(false);
  const { id: itemId, salonId, name } = client;

  const sets = (blocked: boolean) => ({
    compact: true,
    needsConnection: true,
    busy: write.busy,
    onPress: () =>
      write.send(
        clientsApi.endpoints.updateClient,
        { salonId, itemId, body: { blocked } },
        {
          done: () => t(blocked ? 'block.done' : 'block.lifted', { name }),
          onDone: () => setAsking(false),
        },
      ),
  });

  if (client.blocked) {
    return (
      <Notice
        permanent
        icon="slash"
        message={t('block.blocked')}
        detail={t('block.blockedHint')}
      >
        {mayBlock && (
          <Button {...sets(false)} kind="outlined" label={t('block.lift')} />
        )}
      </Notice>
    );
  }
  if (!mayBlock) return null;
  if (!asking) {
    return (
      <Button
        compact
        needsConnection
        kind="plain"
        tone="danger"
        icon="slash"
        label={t('block.action')}
        onPress={() => setAsking(true)}
      />
    );
  }
  return (
    <Notice
      icon="slash"
      message={t('block.question', { name })}
      detail={t('block.effects')}
    >
      <Row wrap>
        <Button
          compact
          grow
          kind="outlined"
          label={t('block.keep')}
          disabled={write.busy}
          onPress={() => setAsking(false)}
        />
        <Button {...sets(true)} grow tone="danger" label={t('block.confirm')} />
      </Row>
    </Notice>
  );
}
