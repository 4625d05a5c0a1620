/** Lets a query's screen show saved records while the server cannot be reached. */
import { isConnectionError } from '@/api/ApiError';
import { useConnectionStatus } from '@/api/connection';
import { listItems, type PagedQuery, type QueryState } from '@/ui';
import { useSavedRecords, type SavedRecords } from './savedRecords';

type Lists = Partial<SavedRecords>;

function useFallbackRecords(error: unknown) {
  const records = useSavedRecords();
  const status = useConnectionStatus();
  const isNeeded = error ? isConnectionError(error) : status !== 'online';
  return isNeeded && records.savedAt > 0 ? records : null;
}

/** Follows the rows that the query has cached with the saved rows that `select` returns. */
export function useSavedList<Item extends { id: string }, Query extends PagedQuery<Item>>(
  query: Query & { isPlaceholderData: boolean },
  select: (lists: Lists) => Item[] | undefined,
): Query {
  const records = useFallbackRecords(query.error);
  const savedItems = records && select(records.lists);
  const cachedData = query.isPlaceholderData ? undefined : query.data;
  const isCacheCurrent =
    cachedData && !query.hasNextPage && query.dataUpdatedAt >= (records?.savedAt ?? 0);
  if (!savedItems || isCacheCurrent) {
    return query;
  }
  const cachedItems = query.dataUpdatedAt > records.savedAt ? listItems(cachedData) : [];
  const cachedIds = new Set(cachedItems.map(item => item.id));
  const items = [...cachedItems, ...savedItems.filter(item => !cachedIds.has(item.id))];
  return {
    ...query,
    data: { pages: [{ items, nextCursor: null }], pageParams: [null] },
    dataUpdatedAt: records.savedAt,
    hasNextPage: false,
  };
}

/** Supplies the record that `select` returns when the query has none. */
export function useSavedRecord<Data, Query extends QueryState<Data>>(
  query: Query,
  select: (lists: Lists) => Data | undefined,
): Query {
  const records = useFallbackRecords(query.error);
  const data = records && query.data === undefined ? select(records.lists) : undefined;
  return records && data ? { ...query, data, dataUpdatedAt: records.savedAt } : query;
}
