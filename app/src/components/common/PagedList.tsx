import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Pageable } from '@/hooks/usePagedQuery';
import { hasStatus } from '@/services/api/client';
import { shared } from '@/styles/shared';
import { spacing } from '@/theme';
import EmptyState, { type EmptyStateProps } from './EmptyState';
import Loading from './Loading';
import Notice from './Notice';
import PullToRefresh from './PullToRefresh';
import QueryView, { type Loadable } from './QueryView';
import { useBottomClearance } from './ScreenLayout';

export interface PagedListProps<Item> {
  /** A query whose data is the items. One from `usePagedQuery` loads more as the end nears. */
  query: Loadable<readonly Item[]> & Partial<Pageable>;
  renderItem: (item: Item, index: number) => ReactElement | null;
  empty: EmptyStateProps;
  /** Needed where items have no `id`. */
  keyOf?: (item: Item) => string;
  /** Scrolls with the list, above it. */
  header?: ReactNode;
  /** Scrolls with the list, below it. */
  after?: ReactNode;
  /** How many rows fill the screen. Only these are drawn for the first frame. */
  firstRows?: number;
}

/** A list that draws only what is near the screen, with its loading, empty, error and offline states. */
export default function PagedList<Item>(props: PagedListProps<Item>): ReactElement {
  const { query, renderItem, empty, keyOf, header, after, firstRows = 7 } = props;
  const paddingBottom = useBottomClearance();

  function loadMore(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage?.();
  }

  return (
    <FlatList
      tabIndex={0}
      data={hasStatus(query.error, 404) ? undefined : query.data}
      renderItem={({ item, index }) => renderItem(item, index)}
      keyExtractor={keyOf}
      initialNumToRender={firstRows}
      maxToRenderPerBatch={Math.ceil(firstRows / 2)}
      windowSize={5}
      onEndReached={loadMore}
      keyboardShouldPersistTaps="handled"
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      contentContainerStyle={[shared.page, styles.content, { paddingBottom }]}
      ListHeaderComponent={header ? <View style={shared.stack}>{header}</View> : null}
      ListEmptyComponent={
        <View>
          <QueryView query={query}>{() => <EmptyState {...empty} />}</QueryView>
        </View>
      }
      ListFooterComponent={
        <>
          {query.isFetchingNextPage && <Loading />}
          {query.isFetchNextPageError && (
            <Notice action={{ label: 'Try again', onPress: loadMore }}>The rest did not load.</Notice>
          )}
          {after}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ content: { paddingTop: spacing.sm } });
