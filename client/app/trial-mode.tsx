import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { accountsApi } from '@/store/api/accounts';
import { colors, radius, space } from '@/theme/tokens';

const useIsTrial = () => accountsApi.useGetFeaturesQuery().data?.demo;

/** Hangs in the margin above every screen's title, so that it takes no room from the calendar. */
export function TrialMark() {
  const { t } = useTranslation('account');
  const { top } = useSafeAreaInsets();
  if (!useIsTrial()) return null;
  return (
    <View role="complementary" style={[styles.mark, { top }]}>
      <Text variant="tag" allowFontScaling={false} style={styles.words}>
        {t('trial.title')}
      </Text>
    </View>
  );
}

export function TrialNotice() {
  const { t } = useTranslation('account');
  if (!useIsTrial()) return null;
  return (
    <Notice
      permanent
      tone="warning"
      icon="info"
      message={t('trial.warning')}
      detail={t('trial.meaning')}
    />
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: space.md,
    borderBottomLeftRadius: radius.md,
    borderBottomRightRadius: radius.md,
    backgroundColor: colors.badge,
    pointerEvents: 'none',
  },
  words: { fontSize: 11, lineHeight: 13, color: colors.title },
});
