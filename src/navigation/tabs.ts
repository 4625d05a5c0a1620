import type { Schemas } from '@/api/types';
import type { IconName } from '@/ui';

/** The icon of each tab, while it is not selected and while it is. */
export const tabIcons = {
  Home: ['home-variant-outline', 'home-variant'],
  Clients: ['account-multiple-outline', 'account-multiple'],
  Loans: ['wallet-outline', 'wallet'],
  Payments: ['receipt-text-outline', 'receipt-text'],
  Collect: ['hand-coin-outline', 'hand-coin'],
  Finance: ['bank-outline', 'bank'],
  Reports: ['chart-box-outline', 'chart-box'],
  Employees: ['badge-account-outline', 'badge-account'],
  Attendance: ['calendar-check-outline', 'calendar-check'],
  Payroll: ['account-cash-outline', 'account-cash'],
  More: ['view-grid-outline', 'view-grid'],
} as const satisfies Record<string, [IconName, IconName]>;

export type TabName = keyof typeof tabIcons;

export const tabsByRole: Record<Schemas['Role'], TabName[]> = {
  admin: ['Home', 'Clients', 'Loans', 'Payments', 'More'],
  manager: ['Home', 'Clients', 'Loans', 'Payments', 'More'],
  officer: ['Home', 'Clients', 'Loans', 'Collect', 'More'],
  accountant: ['Home', 'Payments', 'Finance', 'Reports', 'More'],
  hr: ['Home', 'Employees', 'Attendance', 'Payroll', 'More'],
};
