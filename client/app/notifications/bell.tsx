import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RoundButton } from '@/components/round-button';
import { itemsOf } from '@/store/api/base';
import { notificationsApi } from '@/store/api/notifications';
import { colors, radius, tones } from '@/theme/tokens';

export function Bell({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation('notifications');
  const { currentData } = notificationsApi.useListNotificationsInfiniteQuery();
  const hasUnread = itemsOf(currentData)[0]?.unread;
  return (
    <View>
      <RoundButton
        icon="bell"
        label={t(hasUnread ? 'titleWithUnread' : 'title')}
        onPress={onPress}
      />
      {hasUnread && <View testID="unread mark" style={styles.mark} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    top: 1,
    right: 1,
    padding: 5,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.ground,
    backgroundColor: tones.danger.strong,
    pointerEvents: 'none',
  },
});
