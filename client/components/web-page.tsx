import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { colors } from '@/theme/tokens';
import { EmptyState } from './empty-state';
import { Loading } from './query-state';

export interface WebPageProps {
  url: string;
  title: string;
  height: number;
}

/** A page that someone else hosts, inside a screen or a sheet. */
export function WebPage({ url, title, height }: WebPageProps) {
  const { t } = useTranslation();
  return (
    <View style={{ height }}>
      <WebView
        source={{ uri: url }}
        aria-label={title}
        nestedScrollEnabled
        startInLoadingState
        renderLoading={() => (
          <View style={styles.cover}>
            <Loading />
          </View>
        )}
        renderError={() => (
          <View style={styles.cover}>
            <EmptyState icon="alert-circle" title={t('states.failed')} />
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.surface },
});
