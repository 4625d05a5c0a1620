import { keepPreviousData } from '@tanstack/react-query';
import { api, pagination } from '@/api/client';
import type { QueryOf } from '@/api/types';

export function useClients(query: QueryOf<'/clients'>) {
  return api.useInfiniteQuery(
    'get',
    '/clients',
    { params: { query } },
    { ...pagination, placeholderData: keepPreviousData },
  );
}

export function useClientCounts(query: QueryOf<'/clients/counts'>) {
  return api.useQuery(
    'get',
    '/clients/counts',
    { params: { query } },
    { placeholderData: keepPreviousData },
  );
}

export function useClient(clientId: string) {
  return api.useQuery('get', '/clients/{client_id}', { params: { path: { client_id: clientId } } });
}

export function useCreateClient() {
  return api.useMutation('post', '/clients');
}

export function useUpdateClient() {
  return api.useMutation('put', '/clients/{client_id}');
}

export function useSetCreditLimit() {
  return api.useMutation('put', '/clients/{client_id}/credit-limit');
}

export function useSetClientStatus() {
  return api.useMutation('put', '/clients/{client_id}/status');
}
