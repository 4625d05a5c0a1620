import { api, pagination } from '@/api/client';
import type { QueryOf } from '@/api/types';
import { matchesSearch } from '@/offline/matchesSearch';
import { useSavedList } from '@/offline/savedFallback';

export function useWorklist(query: QueryOf<'/collections/loans'>) {
  const result = api.useInfiniteQuery(
    'get',
    '/collections/loans',
    { params: { query } },
    pagination,
  );
  // The server defines the bands, so a list narrowed to one has no saved form.
  return useSavedList(result, lists =>
    query.band
      ? undefined
      : lists[query.worklist ?? 'overdue']?.filter(loan =>
          matchesSearch(query.search, [loan.clientName, loan.accountNo], loan.clientPhone),
        ),
  );
}

export function useWorklistTotals(branchId: string | undefined) {
  return api.useQuery('get', '/collections/totals', { params: { query: { branchId } } });
}

export function useFollowUps(query: QueryOf<'/follow-ups'>) {
  return api.useInfiniteQuery('get', '/follow-ups', { params: { query } }, pagination);
}

export function useCreateFollowUp() {
  return api.useMutation('post', '/follow-ups');
}

export function useReminderRule() {
  return api.useQuery('get', '/settings/reminders');
}

export function useUpdateReminderRule() {
  return api.useMutation('put', '/settings/reminders');
}

export function useLastJobRuns() {
  return api.useQuery('get', '/jobs/daily');
}

export function useRunDailyJobs() {
  return api.useMutation('post', '/jobs/daily');
}
