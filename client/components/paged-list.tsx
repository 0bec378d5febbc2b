import type { Page } from '@barbershop/core';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { itemsOf } from '@/store/api/base';
import { space } from '@/theme/tokens';
import { Button } from './button';
import { NoData, type QueryLike } from './query-state';

export interface PagedQuery<Item> extends QueryLike<{ pages: Page<Item>[] }> {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

/** Loads the next page, if there is one. */
export function MoreButton({ query }: { query: PagedQuery<unknown> }) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <Button
      label={t(query.error ? 'actions.retry' : 'actions.more')}
      kind="plain"
      compact
      busy={query.isFetchingNextPage}
      needsConnection
      onPress={query.fetchNextPage}
    />
  );
}

interface Props<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  /** Shown when the answer has no items. */
  empty: ReactElement;
  /** Scrolls with the list, and is there in every state. */
  header?: ReactElement;
}

/** An infinite query as a list, for a `Screen` with `scrolls={false}`. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
}: Props<Item>) {
  const { currentData, hasNextPage, isFetching, error } = query;
  const items = useMemo(() => itemsOf(currentData), [currentData]);
  return (
    <FlatList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderItem(item)}
      initialNumToRender={15}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={styles.content}
      onEndReached={() => {
        if (hasNextPage && !isFetching && !error) query.fetchNextPage();
      }}
      ListHeaderComponent={header}
      ListEmptyComponent={currentData ? empty : <NoData query={query} />}
      // Scrolling loads more by itself. The button is for a keyboard, and for a page that failed.
      ListFooterComponent={currentData && <MoreButton query={query} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.sm, paddingBottom: space.xl },
});
