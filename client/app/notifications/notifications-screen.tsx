import type { Notification } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { Icon, type IconName } from '@/components/icon';
import { Row, Stack } from '@/components/layout';
import { PagedList } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { useFormat } from '@/hooks/use-format';
import { useSalonOf } from '@/hooks/use-salon-of';
import { itemsOf } from '@/store/api/base';
import { notificationsApi } from '@/store/api/notifications';
import { useTone } from '@/theme/accent';
import { useMarkRead } from './use-mark-read';

const ICONS: Record<Notification['kind'], IconName> = {
  booking_update: 'calendar',
  reminder: 'bell',
  membership_expiring: 'clock',
  membership_exhausted: 'award',
  membership_refunded: 'rotate-ccw',
};

interface Props {
  onOpen: (notification: Notification) => void;
}

function Entry({
  item,
  isNew,
  onOpen,
}: Props & { item: Notification; isNew: boolean }) {
  const { t } = useTranslation('notifications');
  const format = useFormat(useSalonOf(item));
  const { strong } = useTone();
  return (
    <Card onPress={() => onOpen(item)}>
      <Row gap="md">
        <Icon name={ICONS[item.kind]} color={strong} size={20} />
        <Stack gap="xs" grow>
          <Text variant="name">{item.title}</Text>
          <Text>{item.body}</Text>
          <Row wrap>
            <Text variant="caption">{format.moment(item.sendAt)}</Text>
            {isNew && <Tag label={t('new')} tone="accent" />}
          </Row>
        </Stack>
        <Icon name="chevron-right" />
      </Row>
    </Card>
  );
}

export function NotificationsScreen({ onOpen }: Props) {
  const { t } = useTranslation('notifications');
  const query = notificationsApi.useListNotificationsInfiniteQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const newIds = useMarkRead(itemsOf(query.currentData));
  return (
    <Screen title={t('title')} pushed scrolls={false}>
      <PagedList
        query={query}
        renderItem={(item) => (
          <Entry item={item} isNew={newIds.includes(item.id)} onOpen={onOpen} />
        )}
        empty={
          <EmptyState icon="bell" title={t('empty')} message={t('emptyHint')} />
        }
      />
    </Screen>
  );
}
