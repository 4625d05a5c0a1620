import { api, pagination } from '@/api/client';
import type { QueryOf } from '@/api/types';
import { isValidRange, type ReportFilter } from './useReportFilter';

export function useIncomeStatement(query: ReportFilter) {
  return api.useQuery(
    'get',
    '/reports/income-and-expenditure',
    { params: { query } },
    { enabled: isValidRange(query) },
  );
}

export function useBalanceSheet(query: ReportFilter) {
  return api.useQuery(
    'get',
    '/reports/balance-sheet',
    { params: { query } },
    { enabled: isValidRange(query) },
  );
}

export function useTrialBalance(query: ReportFilter) {
  return api.useQuery(
    'get',
    '/reports/trial-balance',
    { params: { query } },
    { enabled: isValidRange(query) },
  );
}

export function useGeneralLedger(query: ReportFilter & { accountId?: string }) {
  return api.useQuery(
    'get',
    '/reports/general-ledger',
    { params: { query } },
    { enabled: isValidRange(query) },
  );
}

export function usePortfolioAtRisk(query: ReportFilter) {
  return api.useQuery(
    'get',
    '/reports/portfolio-at-risk',
    { params: { query } },
    { enabled: isValidRange(query) },
  );
}

export function useCollectionsReport(query: ReportFilter) {
  return api.useQuery(
    'get',
    '/reports/collections',
    { params: { query } },
    { enabled: isValidRange(query) },
  );
}

export function useDisbursementsReport(query: ReportFilter) {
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
