import { FlatList, StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import { Column } from './Column';
import { ErrorState } from './ErrorState';
import { ListCardSegment } from './ListCardSegment';
import { ListSkeleton } from './ListSkeleton';
import { PaginationFooter } from './PaginationFooter';
import { useScrollProps } from './useScrollProps';

/** A screen's virtualised list for a usePagedQuery, drawn as one card. Children scroll above it. */
export function PagedCardList({ query, renderItem, emptyState, onRefresh = query.refetch, children }) {
  const scrollProps = useScrollProps({ onRefresh, gap: 0 });
  const unloadedState = query.isFetched ? <ErrorState isCompact onRetry={query.refetch} /> : <ListSkeleton />;
  return (
    <FlatList
      {...scrollProps}
      data={query.items}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <ListCardSegment isFirst={index === 0} isLast={index === query.items.length - 1}>
          {renderItem(item)}
        </ListCardSegment>
      )}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          {children}
        </Column>
      }
      ListEmptyComponent={query.items ? emptyState : unloadedState}
      ListFooterComponent={<PaginationFooter query={query} />}
      onEndReached={query.loadNextPage}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: SPACING.md },
});
