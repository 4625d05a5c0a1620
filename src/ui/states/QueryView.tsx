import type { ReactNode } from 'react';
import { isConnectionError } from '@/api/ApiError';
import { refreshQueries } from '@/api/queryClient';
import { ErrorState } from './EmptyState';
import { useReportSavedAt } from './savedAt';
import { Skeleton } from './Skeleton';

/** The part of a TanStack Query result that the UI kit reads. */
export interface QueryState<Data> {
  data: Data | undefined;
  dataUpdatedAt: number;
  error: unknown;
}

/** Saved data stays on screen without a connection, but not after the server refuses it. */
export function getVisibleData<Data>({ data, error }: QueryState<Data>): Data | undefined {
  return error && !isConnectionError(error) ? undefined : data;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeletonRowCount?: number;
  children: (data: Data) => ReactNode;
}

/** Shows a query's loading and error states, and `children` once there is data. */
export function QueryView<Data>({ query, skeletonRowCount, children }: QueryViewProps<Data>) {
  useReportSavedAt(query.dataUpdatedAt);
  const data = getVisibleData(query);
  if (data !== undefined) {
    return children(data);
  }
  return query.error ? (
    <ErrorState error={query.error} onRetry={refreshQueries} />
  ) : (
    <Skeleton rowCount={skeletonRowCount} />
  );
}
