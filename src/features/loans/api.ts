import { keepPreviousData } from '@tanstack/react-query';
import { api, pagination } from '@/api/client';
import type { QueryOf, Schemas } from '@/api/types';

/** The parameters of a route under /loans/{loan_id}. */
export function buildLoanParams(loanId: string) {
  return { path: { loan_id: loanId } };
}

export function useLoans(query: QueryOf<'/loans'>) {
  return api.useInfiniteQuery('get', '/loans', { params: { query } }, pagination);
}

export function useLoanCounts(query: QueryOf<'/loans/counts'>) {
  return api.useQuery(
    'get',
    '/loans/counts',
    { params: { query } },
    { placeholderData: keepPreviousData },
  );
}

export function useLoan(loanId: string) {
  return api.useQuery('get', '/loans/{loan_id}', { params: buildLoanParams(loanId) });
}

export function useLoanActivity(loanId: string) {
  return api.useQuery('get', '/loans/{loan_id}/activity', { params: buildLoanParams(loanId) });
}

export function useCreditProfile(clientId: string) {
  return api.useQuery('get', '/clients/{client_id}/credit-profile', {
    params: { path: { client_id: clientId } },
  });
}

export function useLoanPreview(body: Schemas['LoanPreviewInput']) {
  return api.useQuery('post', '/loans/preview', { body });
}

export function useApplyForLoan() {
  return api.useMutation('post', '/loans');
}

export function useApproveLoan() {
  return api.useMutation('post', '/loans/{loan_id}/approve');
}

export function useRejectLoan() {
  return api.useMutation('post', '/loans/{loan_id}/reject');
}

export function useDisburseLoan() {
  return api.useMutation('post', '/loans/{loan_id}/disburse');
}

export function useWriteOffLoan() {
  return api.useMutation('post', '/loans/{loan_id}/write-off');
}

export function useWaivePenalty() {
  return api.useMutation('post', '/loans/{loan_id}/waive-penalty');
}

export function useRefundCredit() {
  return api.useMutation('post', '/loans/{loan_id}/refund-credit');
}

export function useMoveCredit() {
  return api.useMutation('post', '/loans/{loan_id}/move-credit');
}
