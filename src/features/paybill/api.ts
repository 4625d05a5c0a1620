import { api, pagination } from '@/api/client';

/** The URLs in these responses are secrets, so they are never saved on the phone. */
const notPersisted = { persister: undefined };

export function usePaybillSettings() {
  return api.useQuery('get', '/settings/paybill', undefined, notPersisted);
}

export function useUpdatePaybillSettings() {
  return api.useMutation('put', '/settings/paybill');
}

export function useRotatePaybillToken() {
  return api.useMutation('post', '/settings/paybill/rotate');
}

export function useUssdSettings() {
  return api.useQuery('get', '/settings/ussd', undefined, notPersisted);
}

export function useUpdateUssdSettings() {
  return api.useMutation('put', '/settings/ussd');
}

export function useRotateUssdToken() {
  return api.useMutation('post', '/settings/ussd/rotate');
}

export function useHeldReceipts() {
  return api.useInfiniteQuery('get', '/held-receipts', {}, pagination);
}

export function useAcceptHeldReceipt() {
  return api.useMutation('post', '/held-receipts/{held_receipt_id}/accept');
}

export function useDismissHeldReceipt() {
  return api.useMutation('post', '/held-receipts/{held_receipt_id}/dismiss');
}
