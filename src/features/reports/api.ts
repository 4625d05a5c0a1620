import { api, pagination } from '@/api/client';
import type { QueryOf } from '@/api/types';
import { isValidRange, type LedgerFilter } from '@/features/finance/useLedgerFilter';

export function useIncomeStatement(query: LedgerFilter) {
  return api.useQuery(
    'get',
    '/reports/income-and-expenditure',
    { params: { query } },
    { enabled: isValidRange(query) },
  );
}

export function useBalanceSheet(query: LedgerFilter) {
  return api.useQuery(
    'get',
    '/reports/balance-sheet',
    { params: { query } },
    { enabled: isValidRange(query) },
  );
}

export function useTrialBalance(query: LedgerFilter) {
  return api.useQuery(
    'get',
    '/reports/trial-balance',
    { params: { query } },
    { enabled: isValidRange(query) },
  );
}

export function useGeneralLedger(query: LedgerFilter & { accountId?: string }) {
  return api.useQuery(
    'get',
    '/reports/general-ledger',
    { params: { query } },
    { enabled: isValidRange(query) },
  );
}

export function usePortfolioAtRisk(query: LedgerFilter) {
  return api.useQuery(
    'get',
    '/reports/portfolio-at-risk',
    { params: { query } },
    { enabled: isValidRange(query) },
  );
}

export function useCollectionsReport(query: LedgerFilter) {
  return api.useQuery(
    'get',
    '/reports/collections',
    { params: { query } },
    { enabled: isValidRange(query) },
  );
}

export function useDisbursementsReport(query: LedgerFilter) {
  return api.useQuery(
    'get',
    '/reports/disbursements',
    { params: { query } },
    { enabled: isValidRange(query) },
  );
}

export function useLoansAtRisk(query: QueryOf<'/reports/loans-at-risk'>) {
  return api.useInfiniteQuery('get', '/reports/loans-at-risk', { params: { query } }, pagination);
}

export function useDisbursedLoans(query: QueryOf<'/reports/disbursed-loans'>) {
  return api.useInfiniteQuery('get', '/reports/disbursed-loans', { params: { query } }, pagination);
}

export function useLoanStatement(loanId: string) {
  return api.useQuery('get', '/loans/{loan_id}/statement', {
    params: { path: { loan_id: loanId } },
  });
}

export function useEmailReport() {
  return api.useMutation('post', '/reports/{report}/email');
}

export function useEmailLoanStatement() {
  return api.useMutation('post', '/loans/{loan_id}/statement/email');
}
