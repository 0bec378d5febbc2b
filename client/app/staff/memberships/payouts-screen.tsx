import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Row, Stack } from '@/components/layout';
import { Notice } from '@/components/notice';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { Sheet } from '@/components/sheet';
import { Tag } from '@/components/tag';
import { TestPaymentsNotice } from '@/components/test-payments-notice';
import { Text } from '@/components/text';
import { WebPage } from '@/components/web-page';
import { WriteNotice } from '@/components/write-notice';
import { useSalon } from '@/hooks/use-account';
import { useWrite } from '@/hooks/use-write';
import { accountsApi } from '@/store/api/accounts';
import { membershipsApi } from '@/store/api/memberships';
import { salonsApi } from '@/store/api/salons';

const POLL_MS = 1500;
const PAGE_HEIGHT = 400;

const STATUS_LOOKS = {
  none: { tone: 'neutral' },
  pending: { tone: 'warning', icon: 'clock' },
  active: { tone: 'accent', icon: 'check' },
} as const;

function Onboarding() {
  const { t } = useTranslation('memberships');
  const { id: salonId, payoutStatus: status } = useSalon();
  const [url, setUrl] = useState<string>();
  // The processor tells the server, not the app, that onboarding is over.
  salonsApi.useListMySalonsQuery(undefined, {
    pollingInterval: status === 'pending' ? POLL_MS : 0,
  });
  const write = useWrite({ inline: true });
  const open = () =>
    write.send(
      membershipsApi.endpoints.connectPayouts,
      { salonId },
      { onDone: (page) => setUrl(page.url) },
    );

  return (
    <Stack>
      <Card>
        <Row>
          <Icon name="credit-card" />
          <Stack grow>
            <Text variant="name">{t('payouts.cardSales')}</Text>
          </Stack>
          <Tag
            label={t(`payouts.status.${status}`)}
            {...STATUS_LOOKS[status]}
          />
        </Row>
        <Text aria-live="polite">{t(`payouts.meaning.${status}`)}</Text>
      </Card>
      <TestPaymentsNotice />
      <WriteNotice write={write} />
      {status !== 'active' && (
        <Button
          label={t(status === 'none' ? 'payouts.connect' : 'payouts.resume')}
          icon="external-link"
          needsConnection
          busy={write.busy}
          onPress={open}
        />
      )}
      {url && status !== 'active' ? (
        <Sheet title={t('payouts.connect')} onClose={() => setUrl(undefined)}>
          <WebPage url={url} title={t('payouts.page')} height={PAGE_HEIGHT} />
        </Sheet>
      ) : null}
    </Stack>
  );
}

export function PayoutsPanel() {
  const { t } = useTranslation('memberships');
  return (
    <QueryState query={accountsApi.useGetFeaturesQuery()}>
      {({ cardPayments }) =>
        cardPayments ? (
          <Onboarding />
        ) : (
          <Notice
            tone="neutral"
            icon="credit-card"
            message={t('payouts.off')}
            detail={t('payouts.offHint')}
          />
        )
      }
    </QueryState>
  );
}

export function PayoutsScreen() {
  const { t } = useTranslation('memberships');
  return (
    <Screen title={t('payouts.title')} pushed>
      <PayoutsPanel />
    </Screen>
  );
}
