import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from './layout';
import { type QueryState, QueryView } from './states';
import { radius } from './theme';

export interface PagedQuery<Item> extends QueryState<{ pages: { items: Item[] }[] }> {
  hasNextPage: boolean;
  isFetching: boolean;
  fetchNextPage(): unknown;
}

interface Props<Item> {
  query: PagedQuery<Item>;
  keyOf(item: Item): string | number;
  row(item: Item): ReactElement;
  empty: ReactElement;
}

/** A list of any length, which fetches its next page as its end comes near. It needs a screen that does not scroll. */
export function PagedList<Item>({ query, keyOf, row, empty }: Props<Item>): ReactElement {
  return (
    <QueryView query={query}>
      {({ pages }) => {
        const items = pages.flatMap((page) => page.items);
        if (items.length === 0) return empty;
        return (
          <FlashList
            data={items}
            keyExtractor={(item) => String(keyOf(item))}
            renderItem={({ item, index }) => (
              <View style={[styles.row, index === 0 && styles.first, index === items.length - 1 && styles.last]}>
                {row(item)}
              </View>
            )}
            ItemSeparatorComponent={Divider}
            onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
            onEndReachedThreshold={1}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            tabIndex={0}
          />
        );
      }}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  row: { overflow: 'hidden' },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  content: { paddingBottom: 24 },
});

/** For a list that is fetched whole, and perhaps filtered here. */
export function onePage<Item>(query: QueryState<unknown>, items: Item[] | undefined): PagedQuery<Item> {
  const { error, dataUpdatedAt, refetch } = query;
  return {
    error,
    dataUpdatedAt,
    refetch,
    data: items && { pages: [{ items }] },
    hasNextPage: false,
    isFetching: false,
    fetchNextPage: refetch,
  };
}
