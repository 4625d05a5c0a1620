import { keepPreviousData } from '@tanstack/react-query';
import { api } from '@/api/client';

export const MIN_SEARCH_LENGTH = 2;

export function useSearchResults(search: string) {
  return api.useQuery(
    'get',
    '/search',
    { params: { query: { search } } },
    { placeholderData: keepPreviousData },
  );
}
