import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { useToast } from '@/components/toast';
import { useSalon } from '@/hooks/use-account';
import { useWrite } from '@/hooks/use-write';
import { serverAddress } from '@/services/server-address';
import { sharing } from '@/services/sharing';
import { accountsApi } from '@/store/api/accounts';
import { useTone } from '@/theme/accent';
import { joinLink } from '../../invite/opened-invite';
import { QrSheet } from './qr-sheet';
import { styles } from './salon-styles';

export function InviteCard() {
  const { t } = useTranslation(['salon', 'invite']);
  const { name, inviteCode } = useSalon();
  const { strong } = useTone();
  const toast = useToast();
  const [showsQr, setShowsQr] = useState(false);
  const publicUrl = accountsApi.useGetFeaturesQuery().data?.publicUrl;
  const link = joinLink(publicUrl ?? serverAddress, inviteCode);
  const copies = sharing.textAction === 'copy';
  const { run } = useWrite();
  const send = () =>
    run(async () => {
      await sharing.sendText(t('invite.message', { name, link }));
      if (copies) toast({ text: t('invite.copied') });
    });
  return (
    <Card tone="accent">
      <Text variant="label">{t('invite.title')}</Text>
      <Row wrap style={styles.spread}>
        <Text
          variant="name"
          color={strong}
          selectable
          style={styles.inviteCode}
        >
          {inviteCode}
        </Text>
        <Row wrap style={styles.shrinks}>
          <Button
            label={t('invite:qr.title')}
            icon="grid"
            kind="outlined"
            compact
            onPress={() => setShowsQr(true)}
          />
          <Button
            label={t(`invite.${sharing.textAction}`)}
            icon={copies ? 'copy' : 'share-2'}
            compact
            onPress={send}
          />
        </Row>
      </Row>
      <Text>{t('invite.hint')}</Text>
      {showsQr && <QrSheet link={link} onClose={() => setShowsQr(false)} />}
    </Card>
  );
}
