/**
 * The training guides. Their text is under `support.guides` in the string files, where a step
 * quotes a label as `$t(key)`, so that it follows the screen's own wording.
 */
import type { Permission } from '@/api/types';
import type { IconName } from '@/ui';

export const guideTopics = ['setup', 'lending', 'payments', 'books', 'people', 'phone'] as const;

interface Guide {
  topic: (typeof guideTopics)[number];
  icon: IconName;
  /** Only users with this permission see the guide. Null admits every role. */
  permission: Permission | null;
  /** The screen that the guide's button opens. */
  route: string;
}

export const guides = {
  addUser: {
    topic: 'setup',
    icon: 'account-key-outline',
    permission: 'administer',
    route: 'Users',
  },
  addProduct: {
    topic: 'setup',
    icon: 'tag-outline',
    permission: 'administer',
    route: 'LoanProducts',
  },
  connectPaybill: {
    topic: 'setup',
    icon: 'cellphone-link',
    permission: 'administer',
    route: 'PaybillSettings',
  },
  importLoanBook: {
    topic: 'setup',
    icon: 'database-import-outline',
    permission: 'administer',
    route: 'Imports',
  },
  addClient: {
    topic: 'lending',
    icon: 'account-plus-outline',
    permission: 'manage_clients',
    route: 'Clients',
  },
  setCreditLimit: {
    topic: 'lending',
    icon: 'speedometer',
    permission: 'control_credit',
    route: 'Clients',
  },
  applyForLoan: {
    topic: 'lending',
    icon: 'file-document-edit-outline',
    permission: 'apply_for_loans',
    route: 'LoanApplication',
  },
  approveLoan: {
    topic: 'lending',
    icon: 'check-decagram-outline',
    permission: 'decide_loans',
    route: 'Loans',
  },
  followUp: {
    topic: 'payments',
    icon: 'phone-outline',
    permission: 'follow_up_loans',
    route: 'Overdue',
  },
  recordPayment: {
    topic: 'payments',
    icon: 'cash-plus',
    permission: 'manage_payments',
    route: 'Payments',
  },
  assignReceipt: {
    topic: 'payments',
    icon: 'link-variant',
    permission: 'manage_payments',
    route: 'Payments',
  },
  sendBulkSms: {
    topic: 'payments',
    icon: 'message-text-outline',
    permission: 'send_bulk_sms',
    route: 'BulkSms',
  },
  recordExpense: {
    topic: 'books',
    icon: 'receipt-text-plus-outline',
    permission: 'manage_finance',
    route: 'Expenses',
  },
  reconcileMpesa: {
    topic: 'books',
    icon: 'file-compare',
    permission: 'manage_finance',
    route: 'Reconciliation',
  },
  closeMonth: {
    topic: 'books',
    icon: 'calendar-lock-outline',
    permission: 'manage_finance',
    route: 'Finance',
  },
  exportReport: {
    topic: 'books',
    icon: 'chart-box-outline',
    permission: 'view_reports',
    route: 'Reports',
  },
  addEmployee: {
    topic: 'people',
    icon: 'account-plus-outline',
    permission: 'manage_hr',
    route: 'Employees',
  },
  markAttendance: {
    topic: 'people',
    icon: 'calendar-check-outline',
    permission: 'manage_hr',
    route: 'Attendance',
  },
  runPayroll: {
    topic: 'people',
    icon: 'account-cash-outline',
    permission: 'manage_hr',
    route: 'Payroll',
  },
  workOffline: { topic: 'phone', icon: 'wifi-off', permission: null, route: 'Sync' },
} as const satisfies Record<string, Guide>;

export type GuideId = keyof typeof guides;

export function listGuideIds(topic: Guide['topic'], permissions: Permission[]): GuideId[] {
  return (Object.keys(guides) as GuideId[]).filter(id => {
    const guide: Guide = guides[id];
    return guide.topic === topic && (!guide.permission || permissions.includes(guide.permission));
  });
}
