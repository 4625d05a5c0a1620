import { api } from '@/api/client';

export function useDashboard(branchId: string | undefined) {
  return api.useQuery('get', '/dashboard', { params: { query: { branchId } } });
}

export function useCollectionTrend(branchId: string | undefined) {
  return api.useQuery('get', '/dashboard/collection-trend', { params: { query: { branchId } } });
}
