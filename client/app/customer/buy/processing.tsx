import type { Membership, PaidMembership } from '@barbershop/core';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Card } from '@/components/card';
import { Row, Stack } from '@/components/layout';
import { Text } from '@/components/text';
import { useAppDispatch, useAppSelector } from '@/store';
import { api } from '@/store/api/base';
import { membershipsApi } from '@/store/api/memberships';
import { useTone } from '@/theme/accent';

const POLL_MS = 1000;

/** The server cannot tell a payment on its way from an abandoned one. This device can, also after a restart. */
export function useIsProcessing() {
  const paidId = useAppSelector((state) => state.preferences.paidMembershipId);
  return ({ id, status }: Membership) =>
    id === paidId && status === 'pending_payment';
}

interface Props {
  membershipId: string;
  onSettled?: (membership: PaidMembership) => void;
}

/** Polls until the server has heard from the processor, and then reloads the lists. */
export function Processing({ membershipId, onSettled }: Props) {
  const { t } = useTranslation('customer');
  const dispatch = useAppDispatch();
  const { strong } = useTone();
  const { currentData: membership } = membershipsApi.useGetMembershipQuery(
    { membershipId },
    { pollingInterval: POLL_MS },
  );
  const settle = useEffectEvent((settled: PaidMembership) => {
    dispatch(api.util.invalidateTags(['Memberships']));
    onSettled?.(settled);
  });
  useEffect(() => {
    if (membership && membership.status !== 'pending_payment')
      settle(membership);
  }, [membership]);

  return (
    <Card tone="accent">
      <Row gap="md" role="status">
        <ActivityIndicator color={strong} aria-hidden />
        <Stack gap="none" grow>
          <Text variant="name">{t('buy.processing')}</Text>
          <Text>{t('buy.processingHint')}</Text>
        </Stack>
      </Row>
    </Card>
  );
}
