import { api, pagination } from '@/api/client';
import type { QueryOf } from '@/api/types';

export function usePayments(query: QueryOf<'/payments'>) {
  return api.useInfiniteQuery('get', '/payments', { params: { query } }, pagination);
}

export function usePayment(paymentId: string) {
  return api.useQuery('get', '/payments/{payment_id}', {
    params: { path: { payment_id: paymentId } },
  });
}

export function useLoanSuggestions(paymentId: string) {
  return api.useQuery('get', '/payments/{payment_id}/suggestions', {
    params: { path: { payment_id: paymentId } },
  });
}

export function useReviewCounts() {
  return api.useQuery('get', '/paybill/review-counts');
}

export function useRecordPayment() {
  return api.useMutation('post', '/payments');
}

export function useAssignPayment() {
  return api.useMutation('post', '/payments/{payment_id}/assign');
}

export function useMovePayment() {
  return api.useMutation('post', '/payments/{payment_id}/move');
}

export function useReversePayment() {
  return api.useMutation('post', '/payments/{payment_id}/reverse');
}

export function useRefundPayment() {
  return api.useMutation('post', '/payments/{payment_id}/refund');
}
