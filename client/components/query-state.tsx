import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { asApiError } from '@/services/http';
import { useTone } from '@/theme/accent';
import { space } from '@/theme/tokens';
import { Button } from './button';
import { EmptyState } from './empty-state';

export interface QueryLike<Data> {
  currentData?: Data;
  error?: unknown;
  refetch: () => unknown;
}

export function Loading() {
  const { t } = useTranslation();
  const { strong } = useTone();
  return (
    <ActivityIndicator
      size="large"
      color={strong}
      aria-label={t('states.loading')}
      style={styles.loading}
    />
  );
}

/** What stands in for data that has not come: a spinner, the offline state or the error. */
export function NoData({ query }: { query: QueryLike<unknown> }) {
  const { t } = useTranslation();
  if (!query.error) return <Loading />;
  const { code, message } = asApiError(query.error);
  if (code === 'offline')
    return (
      <EmptyState
        icon="wifi-off"
        title={t('offline.notLoaded')}
        message={t('offline.hint')}
      />
    );
  return (
    <EmptyState
      icon="alert-circle"
      title={t('states.failed')}
      message={message}
    >
      <Button
        label={t('actions.retry')}
        kind="tinted"
        compact
        onPress={query.refetch}
      />
    </EmptyState>
  );
}

/** Data that has come stays on screen, also when fetching it again fails. */
export function QueryState<Data>({
  query,
  children,
}: {
  query: QueryLike<Data>;
  children: (data: Data) => ReactNode;
}) {
  return query.currentData === undefined ? (
    <NoData query={query} />
  ) : (
    children(query.currentData)
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, padding: space.xxl },
});
