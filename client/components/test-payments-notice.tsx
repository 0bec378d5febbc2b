import { useTranslation } from 'react-i18next';
import { tones } from '@/theme/tokens';
import { Card } from './card';
import { Icon } from './icon';
import { Row, Stack } from './layout';
import { Text } from './text';

const { strong } = tones.warning;

/** Always on screen, so it is no alert. */
export function TestPaymentsNotice() {
  const { t } = useTranslation('memberships');
  return (
    <Card tone="warning">
      <Row>
        <Icon name="info" color={strong} />
        <Stack gap="none" grow>
          <Text variant="label" color={strong}>
            {t('testPayments')}
          </Text>
          <Text color={strong}>{t('testPaymentsHint')}</Text>
        </Stack>
      </Row>
    </Card>
  );
}
