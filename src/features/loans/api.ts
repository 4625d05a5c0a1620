import { keepPreviousData } from '@tanstack/react-query';
import { api, pagination } from '@/api/client';
import type { QueryOf, Schemas } from '@/api/types';
import { matchesSearch } from '@/offline/matchesSearch';
import { useSavedList, useSavedRecord } from '@/offline/savedFallback';
import type { QueryState } from '@/ui';

/** The parameters of a route under /loans/{loan_id}. */
export function buildLoanParams(loanId: string) {
  return { path: { loan_id: loanId } };
}

export function useLoans(query: QueryOf<'/loans'>) {
  const result = api.useInfiniteQuery('get', '/loans', { params: { query } }, pagination);
  const asksForOpenLoans =
    query.state?.some(state => ['active', 'overdue'].includes(state)) ?? true;
  return useSavedList(result, ({ loans }) =>
    asksForOpenLoans
      ? loans?.filter(
          ({ state, clientId, clientName, accountNo, clientPhone }) =>
            (query.state?.includes(state) ?? true) &&
            clientId === (query.clientId ?? clientId) &&
            matchesSearch(query.search, [clientName, accountNo], clientPhone),
        )
      : undefined,
  );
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

/** Has data only while the loan itself cannot be loaded and its summary is saved on the phone. */
export function useSavedLoan(loanId: string) {
  const { error } = useLoan(loanId);
  const query: QueryState<Schemas['LoanSummary']> = {
    data: undefined,
    dataUpdatedAt: 0,
    error,
  };
  return useSavedRecord(query, ({ loans }) => loans?.find(({ id }) => id === loanId));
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
