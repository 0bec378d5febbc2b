import { type ClientCard, type Membership } from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Row, Stack } from '@/components/layout';
import { Text } from '@/components/text';
import { useSalon } from '@/hooks/use-account';
import { useCan } from '@/hooks/use-can';
import { colors } from '@/theme/tokens';
import { DeskSaleSheet } from './desk-sale-sheet';
import { styles } from './memberships-styles';
import { RefundableCard } from './refundable-card';
import { RunningMembershipSheet } from './running-membership-sheet';

export function ClientMemberships({ client }: { client: ClientCard }) {
  const { t } = useTranslation(['memberships', 'balances']);
  const salon = useSalon();
  const [selling, setSelling] = useState(false);
  const [entering, setEntering] = useState(false);
  const canEnter = useCan('manageMemberships');
  const [showsPast, setShowsPast] = useState(false);
  const active = client.memberships.filter(({ status }) => status === 'active');
  const past = client.memberships.filter(
    ({ status }) => status !== 'active' && status !== 'pending_payment',
  );
  const canSell =
    useCan('sellAtDesk') &&
    !salon.closedAt &&
    !client.erasedAt &&
    !client.blocked;

  const card = (membership: Membership) => (
    <RefundableCard
      key={membership.id}
      membership={membership}
      corrections={client.corrections.filter(
        ({ membershipId }) => membershipId === membership.id,
      )}
    />
  );

  return (
    <Stack gap="sm">
      <Row wrap style={styles.spread}>
        <Text variant="section">{t('title')}</Text>
        {canSell && (
          <Button
            label={t('sale.title')}
            icon="plus"
            kind="tinted"
            compact
            needsConnection
            onPress={() => setSelling(true)}
          />
        )}
      </Row>
      {active.map(card)}
      {active.length === 0 && (
        <Text color={colors.secondary}>{t('ofClient.none')}</Text>
      )}
      {past.length > 0 && (
        <Button
          label={
            showsPast
              ? t('ofClient.hidePast')
              : t('ofClient.showPast', { total: past.length })
          }
          kind="plain"
          compact
          onPress={() => setShowsPast(!showsPast)}
        />
      )}
      {showsPast && past.map(card)}
      {canSell && canEnter && (
        <Button
          label={t('balances:enter.title')}
          icon="edit-3"
          kind="plain"
          compact
          needsConnection
          onPress={() => setEntering(true)}
        />
      )}
      {entering && (
        <RunningMembershipSheet
          client={client}
          onClose={() => setEntering(false)}
        />
      )}
      {selling && (
        <DeskSaleSheet client={client} onClose={() => setSelling(false)} />
      )}
    </Stack>
  );
}
