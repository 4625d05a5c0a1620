/** The screens that More and Settings open, and who may see each. */
import type { Permission, Schemas } from '@/api/types';
import { tabsByRole } from '@/navigation/tabs';
import type { Routes } from '@/navigation/types';
import type { IconName } from '@/ui';
import type strings from './strings/en.json';

export interface Link {
  route: keyof Routes & keyof typeof strings.links;
  icon: IconName;
  /** The user needs one of these. Undefined admits every role. */
  permissions?: Permission[];
}

export const lendingLinks: Link[] = [
  { route: 'Loans', icon: 'wallet-outline', permissions: ['view_loans'] },
  { route: 'Collect', icon: 'hand-coin-outline', permissions: ['follow_up_loans'] },
  { route: 'Overdue', icon: 'clock-alert-outline', permissions: ['follow_up_loans'] },
  { route: 'Communication', icon: 'message-text-outline', permissions: ['send_sms'] },
];

export const moneyLinks: Link[] = [
  { route: 'Finance', icon: 'bank-outline', permissions: ['manage_finance'] },
  { route: 'Investors', icon: 'handshake-outline', permissions: ['manage_finance'] },
  { route: 'Reconciliation', icon: 'file-compare', permissions: ['manage_finance'] },
  { route: 'Reports', icon: 'chart-box-outline', permissions: ['view_reports'] },
];

export const peopleLinks: Link[] = [
  { route: 'Employees', icon: 'badge-account-outline', permissions: ['manage_hr'] },
  { route: 'Attendance', icon: 'calendar-check-outline', permissions: ['manage_hr'] },
  { route: 'Payroll', icon: 'account-cash-outline', permissions: ['manage_hr'] },
];

export const recordLinks: Link[] = [
  { route: 'Documents', icon: 'folder-outline', permissions: ['manage_clients', 'manage_hr'] },
  { route: 'Imports', icon: 'database-import-outline', permissions: ['administer'] },
  { route: 'AuditLog', icon: 'history', permissions: ['administer'] },
];

export const appLinks: Link[] = [
  { route: 'Settings', icon: 'cog-outline' },
  { route: 'Sync', icon: 'cloud-sync-outline' },
  { route: 'Guides', icon: 'school-outline' },
  { route: 'Support', icon: 'lifebuoy' },
];

export const institutionLinks: Link[] = [
  { route: 'Institution', icon: 'domain', permissions: ['administer'] },
  { route: 'Branches', icon: 'map-marker-outline', permissions: ['administer'] },
  { route: 'Users', icon: 'account-key-outline', permissions: ['administer'] },
  { route: 'ExpenseCategories', icon: 'tag-outline', permissions: ['administer'] },
  { route: 'WorkingWeek', icon: 'calendar-week-outline', permissions: ['administer'] },
];

export const lendingSetupLinks: Link[] = [
  { route: 'LoanProducts', icon: 'percent-outline', permissions: ['administer'] },
  { route: 'PaybillSettings', icon: 'cellphone-arrow-down', permissions: ['administer'] },
  { route: 'ReminderSettings', icon: 'bell-outline', permissions: ['administer'] },
  { route: 'SmsTemplates', icon: 'message-text-outline', permissions: ['administer'] },
  { route: 'UssdSettings', icon: 'dialpad', permissions: ['administer'] },
];

export const accountLinks: Link[] = [
  { route: 'Profile', icon: 'account-outline' },
  { route: 'ChangePassword', icon: 'lock-outline' },
];

/** Leaves out what the user may not open, and what their tab bar already shows. */
export function filterLinks(links: Link[], user: Schemas['CurrentUser']): Link[] {
  const isPermitted = ({ permissions }: Link) =>
    permissions?.some(permission => user.permissions.includes(permission)) ?? true;
  const isTab = ({ route }: Link) => tabsByRole[user.role].some(tab => tab === route);
  return links.filter(link => isPermitted(link) && !isTab(link));
}
