import type { Schemas } from '@/api/types';
import type { IconName } from '@/ui';

export const cashAccountIcons: Record<Schemas['CashAccount'], IconName> = {
  cash: 'cash',
  bank: 'bank-outline',
  mpesa: 'cellphone',
};

export const entryKindIcons: Record<Schemas['EntryKind'], IconName> = {
  disbursement: 'cash-fast',
  opening_loan: 'tray-arrow-down',
  payment: 'hand-coin-outline',
  credit_withdrawal: 'cash-refund',
  write_off: 'file-cancel-outline',
  unmatched_receipt: 'link-variant-off',
  expense: 'receipt-text-outline',
  other_income: 'cash-plus',
  investor_transaction: 'handshake-outline',
  transfer: 'swap-horizontal',
  payroll_approved: 'account-check-outline',
  payroll_paid: 'account-cash-outline',
  opening_balance: 'tray-arrow-down',
  manual: 'pencil-outline',
};
