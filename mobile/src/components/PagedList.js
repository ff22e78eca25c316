import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Page, useRefreshControl } from './Page';
import { EmptyState, ErrorState, LoadingState, QueryView } from './StateViews';

// New rows arrive at the top, where they should be seen.
const LET_ROWS_SHIFT = { disabled: true };

const Gap = () => <View style={styles.gap} />;

/**
 * Draws a `usePagedQuery` in all its states, under `filters`, which stay put, and
 * an `intro`, which scrolls away. `empty` holds the props of the empty state.
 * Rows are recycled, so they keep no state.
 */
export function PagedList({
  query,
  renderItem,
  filters,
  intro,
  empty,
  ...props
}) {
  const refreshControl = useRefreshControl(query.refetch);

  function loadMore() {
    if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage();
  }

  return (
    <>
      {filters && <View style={styles.filters}>{filters}</View>}
      {query.items.length === 0 ? (
        <Page onRefresh={query.refetch}>
          {intro}
          <QueryView query={query}>{() => <EmptyState {...empty} />}</QueryView>
        </Page>
      ) : (
        <FlashList
          // Another filter is another list, which starts at its top.
          key={query.listKey}
          data={query.items}
          keyExtractor={item => item.id}
          renderItem={({ item }) => renderItem(item)}
          ItemSeparatorComponent={Gap}
          ListHeaderComponent={
            intro ? <View style={styles.intro}>{intro}</View> : null
          }
          ListFooterComponent={<NextPage query={query} onRetry={loadMore} />}
          onEndReached={loadMore}
          onEndReachedThreshold={1.5}
          refreshControl={refreshControl}
          maintainVisibleContentPosition={LET_ROWS_SHIFT}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={filters ? styles.filteredRows : styles.rows}
          {...props}
        />
      )}
    </>
  );
}

function NextPage({ query, onRetry }) {
  if (query.isFetchingNextPage) return <LoadingState />;
  return (
    query.isFetchNextPageError && (
      <ErrorState error={query.error} onRetry={onRetry} />
    )
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.md },
  rows: { padding: spacing.lg },
  filteredRows: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  intro: { marginBottom: spacing.md },
  gap: { height: spacing.md },
});
