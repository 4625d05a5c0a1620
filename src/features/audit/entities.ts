import type { IconName } from '@/ui';
import type strings from './strings/en.json';

/** The types of record that the log can be filtered by. */
export const iconsByEntity: Record<keyof typeof strings.entities, IconName> = {
  client: 'account-outline',
  loan: 'wallet-outline',
  payment: 'receipt-text-outline',
  held_receipt: 'receipt-text-clock-outline',
  waiver: 'hand-heart-outline',
  credit: 'cash-refund',
  follow_up: 'note-text-outline',
  expense: 'cart-outline',
  other_income: 'cash-plus',
  transfer: 'swap-horizontal',
  manual_entry: 'book-edit-outline',
  investor: 'handshake-outline',
  investor_transaction: 'handshake-outline',
  employee: 'badge-account-outline',
  attendance: 'calendar-check-outline',
  payroll_run: 'account-cash-outline',
  payslip: 'account-cash-outline',
  document: 'file-document-outline',
  file: 'paperclip',
  sms_batch: 'message-text-outline',
  sms_template: 'message-text-outline',
  ticket: 'lifebuoy',
  user: 'account-key-outline',
  branch: 'map-marker-outline',
  loan_product: 'percent-outline',
  import: 'database-import-outline',
  institution: 'domain',
};

const icons = new Map(Object.entries(iconsByEntity));

export function getEntityIcon(entity: string): IconName {
  return icons.get(entity) ?? 'history';
}
