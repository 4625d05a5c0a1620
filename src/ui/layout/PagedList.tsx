import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';
import { Column } from '../primitives/Stack';
import { getVisibleData, QueryView } from '../states/QueryView';
import { useReportSavedAt } from '../states/savedAt';
import { Skeleton } from '../states/Skeleton';
import { useContentBottomPadding } from './insets';
import { listItems, type PagedQuery } from './pagedQuery';
import { usePullToRefresh } from './usePullToRefresh';

interface RecordListProps<Item> {
  items: readonly Item[];
  /** `previousItem` lets the first row of a group add a SectionHeader. Rows are recycled. */
  renderItem: (item: Item, previousItem: Item | undefined) => ReactElement;
  /** Scrolls away with the list. */
  header?: ReactNode;
  empty: ReactElement | null;
  footer?: ReactElement;
  onEndReached?: () => void;
}

/** The body of a Screen that mounts only the rows near the viewport. */
export function RecordList<Item extends { id: string }>(props: RecordListProps<Item>) {
  const { items, renderItem, header, empty, footer, onEndReached } = props;
  const paddingBottom = useContentBottomPadding();
  return (
    <FlashList
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item, index }) => (
        <Column gap="sm" style={styles.row}>
          {renderItem(item, items[index - 1])}
        </Column>
      )}
      ListHeaderComponent={
        header ? (
          <Column gap="lg" style={styles.header}>
            {header}
          </Column>
        ) : undefined
      }
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      refreshControl={usePullToRefresh()}
      // A new record is added at the top, where it must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.sm,
        paddingBottom,
      }}
    />
  );
}

interface PagedListProps<Item> extends Pick<
  RecordListProps<Item>,
  'renderItem' | 'header' | 'empty'
> {
  query: PagedQuery<Item>;
}

/** A RecordList over a list route, with its loading, empty and error states. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>) {
  const { query, empty, ...list } = props;
  const data = getVisibleData(query);
  const items = useMemo(() => listItems(data), [data]);
  useReportSavedAt(query.dataUpdatedAt);
  return (
    <RecordList
      {...list}
      items={items}
      empty={<QueryView query={query}>{() => empty}</QueryView>}
      footer={query.isFetchingNextPage ? <Skeleton rowCount={1} /> : undefined}
      onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage()}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.sm },
  header: { paddingBottom: spacing.md },
});
