import {
  membershipStatusAt,
  type Membership,
  type MembershipStatus,
  type Salon,
} from '@barbershop/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { useTone, type ToneName } from '@/theme/accent';
import { colors, radius, space } from '@/theme/tokens';
import { Card } from './card';
import { Icon } from './icon';
import { Row, Stack } from './layout';
import { Tag } from './tag';
import { Text } from './text';

const STATUS_TONES: Record<MembershipStatus, ToneName> = {
  pending_payment: 'warning',
  active: 'accent',
  exhausted: 'neutral',
  expired: 'neutral',
  refunded: 'danger',
};

/** More visits than this are drawn as one bar. */
const MOST_SEGMENTS = 12;

function VisitMeter({ visitsLeft, visitsTotal }: Membership) {
  const { strong, edge } = useTone();
  return (
    <Row
      aria-hidden
      gap={visitsTotal > MOST_SEGMENTS ? 'none' : 'xs'}
      style={styles.meter}
    >
      {Array.from({ length: visitsTotal }, (_, index) => (
        <View
          key={index}
          style={[
            styles.visit,
            { backgroundColor: index < visitsLeft ? strong : edge },
          ]}
        />
      ))}
    </Row>
  );
}

interface Props {
  membership: Membership;
  salon: Pick<Salon, 'timeZone' | 'currency'>;
  /** Under the plan's name: whose it is, or where it is good. */
  caption?: string;
  onPress?: () => void;
  children?: ReactNode;
}

export function MembershipCard({
  membership,
  salon,
  caption,
  onPress,
  children,
}: Props) {
  const { t } = useTranslation('memberships');
  const format = useFormat(salon);
  const { strong } = useTone();
  // By the clock, so that a copy kept offline expires too.
  const status = membershipStatusAt(membership, useNow());
  const isActive = status === 'active';
  const { visitsLeft, visitsUsed, visitsTotal: total, expiresAt } = membership;
  const date =
    expiresAt && (isActive || status === 'expired')
      ? format.lastDay(expiresAt)
      : format.shortDate(membership.createdAt);

  return (
    <Card tone={isActive ? 'accent' : undefined} onPress={onPress}>
      <Row>
        <Icon name="award" color={isActive ? strong : colors.secondary} />
        <Stack gap="none" grow>
          <Text variant="name">{membership.planSnapshot.name}</Text>
          {caption ? <Text color={colors.muted}>{caption}</Text> : null}
        </Stack>
        <Tag
          label={t(`status.${status}`)}
          tone={STATUS_TONES[status]}
          onPanel={isActive}
        />
      </Row>
      {isActive && <VisitMeter {...membership} />}
      <Row wrap style={styles.counts}>
        {status !== 'pending_payment' && (
          <Text variant={isActive ? 'label' : 'body'}>
            {isActive
              ? t('card.left', { left: visitsLeft, total })
              : t('card.used', { used: visitsUsed, total })}
          </Text>
        )}
        <Text color={colors.muted}>{t(`card.date.${status}`, { date })}</Text>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  meter: {
    marginVertical: space.xs,
    borderRadius: radius.full,
    overflow: 'hidden',
  },
  visit: { flex: 1, height: 6 },
  counts: { justifyContent: 'space-between' },
});
