import { api, pagination } from '@/api/client';

export function useInvestors(search: string | undefined) {
  return api.useInfiniteQuery('get', '/investors', { params: { query: { search } } }, pagination);
}

export function useCapitalTotals() {
  return api.useQuery('get', '/investors/total');
}

export function useInvestor(investorId: string) {
  const params = { path: { investor_id: investorId } };
  return api.useQuery('get', '/investors/{investor_id}', { params });
}

export function useInvestorTransactions(investorId: string) {
  const params = { path: { investor_id: investorId } };
  return api.useInfiniteQuery(
    'get',
    '/investors/{investor_id}/transactions',
    { params },
    pagination,
  );
}

export function useCreateInvestor() {
  return api.useMutation('post', '/investors');
}

export function useUpdateInvestor() {
  return api.useMutation('put', '/investors/{investor_id}');
}

export function useRecordInvestorTransaction() {
  return api.useMutation('post', '/investors/{investor_id}/transactions');
}
