import { t } from 'i18next';
import type { Schemas } from '@/api/types';
import { formatShortDate, formatWeekday } from '@/lib/dates';
import { formatMoney, isNegative, isZero } from '@/lib/money';

const MAX_LISTED_NAME_COUNT = 3;

/** ISO weekday numbers: Monday is 1. */
export const weekdayNumbers = [1, 2, 3, 4, 5, 6, 7];

export function formatShortWeekday(weekdayNumber: number): string {
  return t('hr.shortWeekdays', { returnObjects: true })[weekdayNumber - 1] ?? '';
}

/** `Saturday, 26 Sep` */
export function formatDay(date: string): string {
  return `${formatWeekday(date)}, ${formatShortDate(date)}`;
}

/** `Amina, Brian, Carol and 5 more` */
export function formatNames(employees: Schemas['EmployeeReference'][]): string {
  const names = employees
    .slice(0, MAX_LISTED_NAME_COUNT)
    .map(employee => employee.name)
    .join(', ');
  const count = employees.length - MAX_LISTED_NAME_COUNT;
  return count > 0 ? t('hr.namesAndMore', { names, count }) : names;
}

/** `+KES 500` or `−KES 500` */
export function formatChange(amount: string): string {
  return isNegative(amount) ? formatDeduction(amount.slice(1)) : `+${formatMoney(amount)}`;
}

export function formatDeduction(amount: string): string {
  return `${isZero(amount) ? '' : '−'}${formatMoney(amount)}`;
}

/** Undefined for a run with no month before it. */
export function describeNetChange(netChange: string | null): string | undefined {
  if (netChange === null) {
    return undefined;
  }
  return isZero(netChange)
    ? t('hr.payroll.noChange')
    : t('hr.payroll.change', { change: formatChange(netChange) });
}

export function listRunFigures(run: Schemas['PayrollRunSummary']) {
  return [
    { label: t('hr.pay.gross'), value: formatMoney(run.gross) },
    { label: t('hr.pay.deductions'), value: formatMoney(run.deductions) },
  ];
}
