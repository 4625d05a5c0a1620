import { api, pagination } from '@/api/client';
import type { QueryOf } from '@/api/types';

export function useTickets(query: QueryOf<'/tickets'>) {
  return api.useInfiniteQuery('get', '/tickets', { params: { query } }, pagination);
}

export function useTicket(ticketId: string) {
  return api.useQuery('get', '/tickets/{ticket_id}', { params: { path: { ticket_id: ticketId } } });
}

export function useCreateTicket() {
  return api.useMutation('post', '/tickets');
}

export function useReplyToTicket() {
  return api.useMutation('post', '/tickets/{ticket_id}/replies');
}

export function useCloseTicket() {
  return api.useMutation('post', '/tickets/{ticket_id}/close');
}
