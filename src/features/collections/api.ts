import { api, pagination } from '@/api/client';
import type { QueryOf } from '@/api/types';

export function useWorklist(query: QueryOf<'/collections/loans'>) {
  return api.useInfiniteQuery('get', '/collections/loans', { params: { query } }, pagination);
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
