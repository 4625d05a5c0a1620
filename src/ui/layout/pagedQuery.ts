import type { QueryState } from '../states/QueryView';

/** The part of an infinite query's result that the UI kit reads. */
export interface PagedQuery<Item> extends QueryState<{ pages: { items: Item[] }[] }> {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

export function listItems<Item>(data: { pages: { items: Item[] }[] } | undefined): Item[] {
  return data?.pages.flatMap(page => page.items) ?? [];
}
