import { useMutation } from '@tanstack/react-query';
import { api, fetchClient, pagination } from '@/api/client';
import type { QueryOf, Schemas } from '@/api/types';

const WHOLE_LIST = { params: { query: { limit: 500 } } };

export function useExpenseCategories() {
  return api.useQuery('get', '/expense-categories', WHOLE_LIST, { select: page => page.items });
}

export function useCreateExpenseCategory() {
  return api.useMutation('post', '/expense-categories');
}

export function useUpdateExpenseCategory() {
  return api.useMutation('put', '/expense-categories/{category_id}');
}

export function useExpenses(query: QueryOf<'/expenses/total'>) {
  return api.useInfiniteQuery('get', '/expenses', { params: { query } }, pagination);
}

export function useExpenseTotal(query: QueryOf<'/expenses/total'>) {
  return api.useQuery('get', '/expenses/total', { params: { query } });
}

export function useExpense(expenseId: string) {
  const path = { expense_id: expenseId };
  return api.useQuery('get', '/expenses/{expense_id}', { params: { path } });
}

export function useRecordExpense() {
  return api.useMutation('post', '/expenses');
}

export function useAttachReceipt() {
  return api.useMutation('put', '/expenses/{expense_id}/receipt');
}

export function useIncomeEntries(query: QueryOf<'/income-entries/total'>) {
  return api.useInfiniteQuery('get', '/income-entries', { params: { query } }, pagination);
}

export function useIncomeTotal(query: QueryOf<'/income-entries/total'>) {
  return api.useQuery('get', '/income-entries/total', { params: { query } });
}

export function useRecordOtherIncome() {
  return api.useMutation('post', '/other-income');
}

export function useCashBalances() {
  return api.useQuery('get', '/cash-balances');
}

/** The balances of one branch, or of the institution when `branchId` is undefined. */
export function useCashPosition(branchId: string | undefined) {
  return api.useQuery('get', '/cash-balances', undefined, {
    select: balances => balances.branches.find(item => item.branchId === branchId) ?? balances,
  });
}

export function useTransfers() {
  return api.useInfiniteQuery('get', '/transfers', {}, pagination);
}

export function useRecordTransfer() {
  return api.useMutation('post', '/transfers');
}

export function useAccounts() {
  return api.useQuery('get', '/accounts', WHOLE_LIST, { select: page => page.items });
}

export function useAccountActivity(accountId: string, query: QueryOf<'/accounts/{account_id}'>) {
  const params = { path: { account_id: accountId }, query };
  return api.useQuery('get', '/accounts/{account_id}', { params });
}

export function useAccountLines(accountId: string, query: QueryOf<'/accounts/{account_id}'>) {
  const params = { path: { account_id: accountId }, query };
  return api.useInfiniteQuery('get', '/accounts/{account_id}/lines', { params }, pagination);
}

export function useJournalEntries(query: QueryOf<'/journal-entries'>) {
  return api.useInfiniteQuery('get', '/journal-entries', { params: { query } }, pagination);
}

export function useJournalEntry(entryId: string) {
  const path = { entry_id: entryId };
  return api.useQuery('get', '/journal-entries/{entry_id}', { params: { path } });
}

export function useRecordManualEntry() {
  return api.useMutation('post', '/manual-entries');
}

export function useOperatingResult(query: QueryOf<'/books/operating-result'>) {
  return api.useQuery('get', '/books/operating-result', { params: { query } });
}

export function useAccountingMonths() {
  return api.useQuery('get', '/books/months');
}

export function useCloseMonth() {
  return api.useMutation('post', '/books/months/{month}/close');
}

export function useReopenMonth() {
  return api.useMutation('post', '/books/months/{month}/reopen');
}

/** A mutation, because the check reads every loan and must run only when the user asks. */
export function useBookCheck() {
  return api.useMutation('get', '/books/check');
}

type VoidRequest = (id: string, body: Schemas['CorrectionInput']) => Promise<unknown>;

const voidRequestsByKind = {
  expense: (id, body) =>
    fetchClient.POST('/expenses/{expense_id}/void', { params: { path: { expense_id: id } }, body }),
  other_income: (id, body) =>
    fetchClient.POST('/other-income/{income_id}/void', {
      params: { path: { income_id: id } },
      body,
    }),
  transfer: (id, body) =>
    fetchClient.POST('/transfers/{transfer_id}/void', {
      params: { path: { transfer_id: id } },
      body,
    }),
  investor_transaction: (id, body) =>
    fetchClient.POST('/investor-transactions/{transaction_id}/void', {
      params: { path: { transaction_id: id } },
      body,
    }),
  manual: (id, body) =>
    fetchClient.POST('/manual-entries/{manual_entry_id}/void', {
      params: { path: { manual_entry_id: id } },
      body,
    }),
} satisfies Partial<Record<Schemas['EntryKind'], VoidRequest>>;

export type VoidableKind = keyof typeof voidRequestsByKind;

export function isVoidable(kind: Schemas['EntryKind']): kind is VoidableKind {
  return kind in voidRequestsByKind;
}

export function useVoidRecord(kind: VoidableKind, recordId: string) {
  return useMutation({
    mutationFn: async (reason: string) => {
      await voidRequestsByKind[kind](recordId, { reason });
    },
  });
}
