import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Stack } from '@/components/layout';
import { NoData } from '@/components/query-state';
import { Text } from '@/components/text';
import { useSalon } from '@/hooks/use-account';
import { itemsOf } from '@/store/api/base';
import { membershipsApi } from '@/store/api/memberships';
import { colors } from '@/theme/tokens';
import { RefundSheet } from './refund-sheet';
import { RefundableCard } from './refundable-card';

/** What must be refunded, or run out, before a closed salon can be deleted. */
export function ActiveMemberships() {
  const { t } = useTranslation(['memberships', 'common']);
  const query = membershipsApi.useListSalonMembershipsInfiniteQuery(
    { salonId: useSalon().id },
    { refetchOnMountOrArgChange: true },
  );
  const [refundId, setRefundId] = useState<string>();
  if (!query.currentData) return <NoData query={query} />;
  const memberships = itemsOf(query.currentData);

  return (
    <Stack gap="sm">
      {memberships.map((membership) => (
        <RefundableCard
          key={membership.id}
          membership={membership}
          clientName={membership.clientName}
          onRefund={() => setRefundId(membership.id)}
        />
      ))}
      {memberships.length === 0 && (
        <Text color={colors.secondary}>{t('noneActive')}</Text>
      )}
      {query.hasNextPage && (
        <Button
          label={t('common:actions.more')}
          kind="plain"
          compact
          needsConnection
          busy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
      {refundId ? (
        <RefundSheet
          membershipId={refundId}
          onClose={() => setRefundId(undefined)}
        />
      ) : null}
    </Stack>
  );
}
