import type { ScreenMap } from '@/navigation/types';
import { AccountLedgerScreen } from './screens/AccountLedgerScreen';
import { AccountsScreen } from './screens/AccountsScreen';
import { BookCheckScreen } from './screens/BookCheckScreen';
import { CashScreen } from './screens/CashScreen';
import { ExpenseCategoriesScreen } from './screens/ExpenseCategoriesScreen';
import { ExpenseFormScreen } from './screens/ExpenseFormScreen';
import { ExpenseScreen } from './screens/ExpenseScreen';
import { ExpensesScreen } from './screens/ExpensesScreen';
import { FinanceScreen } from './screens/FinanceScreen';
import { IncomeFormScreen } from './screens/IncomeFormScreen';
import { IncomeScreen } from './screens/IncomeScreen';
import { JournalEntryScreen } from './screens/JournalEntryScreen';
import { JournalScreen } from './screens/JournalScreen';
import { ManualEntryFormScreen } from './screens/ManualEntryFormScreen';
import { MonthsScreen } from './screens/MonthsScreen';
import { TransferFormScreen } from './screens/TransferFormScreen';
import type { LedgerParams } from './useLedgerFilter';

export type FinanceRoutes = {
  Finance: undefined;
  Expenses: LedgerParams | undefined;
  Expense: { expenseId: string };
  ExpenseForm: undefined;
  ExpenseCategories: undefined;
  Income: LedgerParams | undefined;
  IncomeForm: undefined;
  Cash: undefined;
  TransferForm: undefined;
  Accounts: undefined;
  AccountLedger: LedgerParams & { accountId: string };
  Journal: LedgerParams | undefined;
  JournalEntry: { entryId: string };
  ManualEntryForm: undefined;
  Months: undefined;
  BookCheck: undefined;
};

export const financeScreens: ScreenMap<FinanceRoutes> = {
  Finance: FinanceScreen,
  Expenses: ExpensesScreen,
  Expense: ExpenseScreen,
  ExpenseForm: ExpenseFormScreen,
  ExpenseCategories: ExpenseCategoriesScreen,
  Income: IncomeScreen,
  IncomeForm: IncomeFormScreen,
  Cash: CashScreen,
  TransferForm: TransferFormScreen,
  Accounts: AccountsScreen,
  AccountLedger: AccountLedgerScreen,
  Journal: JournalScreen,
  JournalEntry: JournalEntryScreen,
  ManualEntryForm: ManualEntryFormScreen,
  Months: MonthsScreen,
  BookCheck: BookCheckScreen,
};
