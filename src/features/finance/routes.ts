import type { ScreenMap } from '@/navigation/types';

export type FinanceRoutes = {
  Finance: undefined;
  Expenses: undefined;
  Expense: { expenseId: string };
  ExpenseForm: undefined;
  ExpenseCategories: undefined;
  AccountLedger: { accountId: string; from?: string; to?: string; branchId?: string };
  Journal: { from?: string; to?: string; branchId?: string } | undefined;
  BookCheck: undefined;
};

export const financeScreens: Partial<ScreenMap<FinanceRoutes>> = {};
