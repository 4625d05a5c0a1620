import type { InfiniteData } from '@tanstack/react-query';
import {
  experimental_createQueryPersister as createQueryPersister,
  type PersistedQuery,
} from '@tanstack/react-query-persist-client';
import { cacheStorage } from '@/lib/storage';
import { version } from '../../package.json';

const MAX_AGE_MILLISECONDS = 14 * 24 * 60 * 60 * 1000;
const MAX_SAVED_PAGE_COUNT = 5;

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

/** Android cannot read back a value of over 2 MB, so a long list is saved only in part. */
function serializeQuery(query: PersistedQuery): string {
  const { data } = query.state;
  const savedData = isPaged(data)
    ? {
        pages: data.pages.slice(0, MAX_SAVED_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_SAVED_PAGE_COUNT),
      }
    : data;
  return JSON.stringify({ ...query, state: { ...query.state, data: savedData } });
}

/** Saves the response of each GET request, except searches, as its own storage value. */
export const queryPersister = createQueryPersister({
  storage: {
    getItem: key => cacheStorage.getItem(key),
    setItem: (key, value) => cacheStorage.setItem(key, value),
    removeItem: key => cacheStorage.removeItem(key),
    entries: async () => {
      const values = await cacheStorage.getMany(await cacheStorage.getAllKeys());
      return Object.entries(values).map(([key, value]) => [key, value ?? '']);
    },
  },
  serialize: serializeQuery,
  buster: version,
  maxAge: MAX_AGE_MILLISECONDS,
  refetchOnRestore: 'always',
  filters: { queryKey: ['get'], predicate: query => !query.queryHash.includes('"search":') },
});
