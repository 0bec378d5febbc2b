import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Stack } from '@/components/layout';
import { Text } from '@/components/text';
import { useSalon } from '@/hooks/use-account';
import { tablesApi } from '@/store/api/tables';
import { useTone } from '@/theme/accent';
import { colors, radius, space } from '@/theme/tokens';

const POLL_MS = 600;

export function ImportProgress() {
  const { t } = useTranslation('tables');
  const { strong } = useTone();
  const { data: { done, total } = { done: 0, total: 0 } } =
    tablesApi.useGetImportProgressQuery(
      { salonId: useSalon().id },
      { pollingInterval: POLL_MS },
    );
  const percent = total && Math.round((100 * done) / total);
  const text = total
    ? t('progress.rows', { done, total })
    : t('progress.start');
  return (
    <Stack gap="xs">
      <View
        accessible
        role="progressbar"
        aria-label={text}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={{ flex: percent / 100, backgroundColor: strong }} />
      </View>
      <Text variant="caption">{text}</Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    height: space.sm,
    borderRadius: radius.full,
    backgroundColor: colors.hairline,
    overflow: 'hidden',
  },
});
