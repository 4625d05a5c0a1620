/** Whole lists, downloaded ahead so that a record never opened before can be found offline. */
import { create } from 'zustand';
import { fetchClient } from '@/api/client';
import { useSession } from '@/api/session';
import type { Schemas } from '@/api/types';
import { cacheStorage } from '@/lib/storage';
import { version } from '../../package.json';

/** Also the number of records in one storage value, which Android limits to 2 MB. */
const PAGE_SIZE = 500;
const KEY_PREFIX = 'records/';
const INDEX_KEY = `${KEY_PREFIX}index`;

export interface SavedRecords {
  clients: Schemas['ClientListItem'][];
  loans: Schemas['LoanSummary'][];
  employees: Schemas['EmployeeDetail'][];
  overdue: Schemas['WorklistLoan'][];
  due_today: Schemas['WorklistLoan'][];
  due_this_week: Schemas['WorklistLoan'][];
  promises_due: Schemas['WorklistLoan'][];
  promises_kept: Schemas['WorklistLoan'][];
  promises_broken: Schemas['WorklistLoan'][];
}

export type ListName = keyof SavedRecords;

/** Names the pages of the latest complete download. */
interface StoredIndex {
  version: string;
  savedAt: number;
  pageKeysByList: Record<string, string[]>;
}

interface PageQuery {
  limit: number;
  cursor: string | null;
}

type FetchPage = (
  query: PageQuery,
) => Promise<{ data?: { items: unknown[]; nextCursor: string | null } }>;

const fetchWorklist = (worklist: Schemas['Worklist']) => (query: PageQuery) =>
  fetchClient.GET('/collections/loans', { params: { query: { ...query, worklist } } });

const fetchersByList: Record<ListName, FetchPage> = {
  clients: query => fetchClient.GET('/clients', { params: { query } }),
  loans: query =>
    fetchClient.GET('/loans', { params: { query: { ...query, state: ['active', 'overdue'] } } }),
  employees: query =>
    fetchClient.GET('/employees', { params: { query: { ...query, active: true } } }),
  overdue: fetchWorklist('overdue'),
  due_today: fetchWorklist('due_today'),
  due_this_week: fetchWorklist('due_this_week'),
  promises_due: fetchWorklist('promises_due'),
  promises_kept: fetchWorklist('promises_kept'),
  promises_broken: fetchWorklist('promises_broken'),
};

/** `savedAt` is 0 until a download has been completed or loaded. */
export const useSavedRecords = create<{ savedAt: number; lists: Partial<SavedRecords> }>(() => ({
  savedAt: 0,
  lists: {},
}));

export async function loadSavedRecords(): Promise<void> {
  const index: StoredIndex | null = JSON.parse((await cacheStorage.getItem(INDEX_KEY)) ?? 'null');
  if (index?.version !== version) {
    return;
  }
  const pagesByKey = await cacheStorage.getMany(Object.values(index.pageKeysByList).flat());
  const lists = Object.entries(index.pageKeysByList).map(([name, keys]) => [
    name,
    keys.flatMap(key => JSON.parse(pagesByKey[key] ?? '[]')),
  ]);
  useSavedRecords.setState({ savedAt: index.savedAt, lists: Object.fromEntries(lists) });
}

export async function downloadRecords(listNames: ListName[]): Promise<void> {
  const userId = useSession.getState().user?.id;
  const savedAt = Date.now();
  const pagesByKey: Record<string, string> = {};
  const pageKeysByList: StoredIndex['pageKeysByList'] = {};
  for (const name of listNames) {
    const pages = await fetchAllPages(fetchersByList[name]);
    pageKeysByList[name] = pages.map((page, pageIndex) => {
      const key = `${KEY_PREFIX}${savedAt}/${name}/${pageIndex}`;
      pagesByKey[key] = JSON.stringify(page);
      return key;
    });
  }
  // A sign-out during the download has cleared the storage for the next user.
  if (useSession.getState().user?.id !== userId) {
    return;
  }
  const index: StoredIndex = { version, savedAt, pageKeysByList };
  await cacheStorage.setMany({ ...pagesByKey, [INDEX_KEY]: JSON.stringify(index) });
  const keys = await cacheStorage.getAllKeys();
  await cacheStorage.removeMany(
    keys.filter(key => key.startsWith(KEY_PREFIX) && key !== INDEX_KEY && !(key in pagesByKey)),
  );
  await loadSavedRecords();
}

async function fetchAllPages(fetchPage: FetchPage): Promise<unknown[][]> {
  const pages = [];
  let cursor: string | null = null;
  do {
    const { data } = await fetchPage({ limit: PAGE_SIZE, cursor });
    pages.push(data?.items ?? []);
    cursor = data?.nextCursor ?? null;
  } while (cursor);
  return pages;
}
