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
import { useTone } from '@/theme/accent';
import { styles } from './salon-styles';

export function InviteCard() {
  const { t } = useTranslation('salon');
  const { name, inviteCode } = useSalon();
  const { strong } = useTone();
  const toast = useToast();
  const copies = sharing.textAction === 'copy';
  const { run } = useWrite();
  const send = () =>
    run(async () => {
      await sharing.sendText(
        t('invite.message', { name, code: inviteCode, address: serverAddress }),
      );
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
        <Button
          label={t(`invite.${sharing.textAction}`)}
          icon={copies ? 'copy' : 'share-2'}
          compact
          onPress={send}
        />
      </Row>
      <Text>{t('invite.hint')}</Text>
    </Card>
  );
}
