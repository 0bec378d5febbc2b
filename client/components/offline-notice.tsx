import type { JoinedSalon } from '@barbershop/core';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SalonContext } from '@/hooks/use-account';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useFormat } from '@/hooks/use-format';
import { useOnline } from '@/hooks/use-online';
import { useAppSelector } from '@/store';
import { colors, radius, space } from '@/theme/tokens';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';

function LastUpdate({ salon }: { salon: JoinedSalon }) {
  const { t } = useTranslation();
  const format = useFormat(salon);
  const updatedAt = useAppSelector((state) => state.connection.updatedAt);
  if (updatedAt === null) return null;
  const isToday = format.dateOf(updatedAt) === format.today;
  return (
    <Text variant="caption" color={colors.hairline}>
      {t('offline.updated', {
        when: isToday ? format.time(updatedAt) : format.moment(updatedAt),
      })}
    </Text>
  );
}

export function OfflineNotice() {
  const { t } = useTranslation();
  const salon = use(SalonContext);
  const online = useOnline();
  useAnnouncement(!online && t('offline.title'));
  if (online) return null;
  return (
    <Row role="alert" wrap style={styles.bar}>
      <Icon name="wifi-off" size={16} color={colors.onAccent} />
      <Text variant="label" color={colors.onAccent} style={styles.title}>
        {t('offline.title')}
      </Text>
      {salon && <LastUpdate salon={salon} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.body,
  },
  title: { flexGrow: 1 },
});
