import { keepPreviousData } from '@tanstack/react-query';
import { api, pagination } from '@/api/client';
import type { QueryOf, Schemas } from '@/api/types';
import { matchesSearch } from '@/offline/matchesSearch';
import { useSavedList, useSavedRecord } from '@/offline/savedFallback';

export function useClients(query: QueryOf<'/clients'>) {
  const result = api.useInfiniteQuery(
    'get',
    '/clients',
    { params: { query } },
    { ...pagination, placeholderData: keepPreviousData },
  );
  return useSavedList(result, ({ clients }) =>
    clients?.filter(
      ({ status, fullName, nationalId, phone }) =>
        status === (query.status ?? status) &&
        matchesSearch(query.search, [fullName, nationalId], phone),
    ),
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
  const result = api.useQuery('get', '/clients/{client_id}', {
    params: { path: { client_id: clientId } },
  });
  return useSavedRecord(result, ({ clients }): Schemas['ClientDetail'] | undefined =>
    clients?.find(({ id }) => id === clientId),
  );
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
