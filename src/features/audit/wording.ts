/** Puts audit entries into the user's language. */
import { t } from 'i18next';
import type { Schemas } from '@/api/types';
import { formatDate, formatInstant, formatMonth } from '@/lib/dates';
import { formatMoney, formatPercent } from '@/lib/money';
import { formatPhone } from '@/lib/phone';

const MAX_SUMMARY_LINES = 2;
const HEADLINE_FIELDS = ['amount', 'principal', 'net'];

const formattersByKind: Record<Schemas['AuditValueKind'], (value: string) => string> = {
  text: value => value,
  money: formatMoney,
  percentage: formatPercent,
  phone: formatPhone,
  date: formatDate,
  month: formatMonth,
  instant: formatInstant,
  weekdays: formatWeekdays,
  choice: translateChoice,
};

export function describeAction(action: string): string {
  return t(`audit.actions.${action}`, { defaultValue: convertToWords(action) });
}

export function describeField(field: string): string {
  return t(`audit.fields.${field}`, { defaultValue: convertToWords(field) });
}

export function describeValue(kind: Schemas['AuditValueKind'], value: string | null): string {
  return value === null ? t('common.none') : formattersByKind[kind](value);
}

/** A few lines for a list row. Of many changes, only amounts and replaced values qualify. */
export function summarizeChanges(changes: Schemas['AuditFieldChange'][]): string[] {
  const isShort = changes.length <= MAX_SUMMARY_LINES;
  return changes
    .filter(
      ({ field, oldValue, newValue }) =>
        isShort || HEADLINE_FIELDS.includes(field) || (oldValue && newValue),
    )
    .slice(0, MAX_SUMMARY_LINES)
    .map(({ field, kind, oldValue, newValue }) => {
      const values = oldValue ? [oldValue, newValue] : [newValue];
      return `${describeField(field)}: ${values.map(value => describeValue(kind, value)).join(' → ')}`;
    });
}

/** Not looked up as a translation key, because some choice fields also hold typed text. */
function translateChoice(value: string): string {
  const wordsByValue = {
    ...t('auth.countries', { returnObjects: true }),
    ...t('cashAccounts', { returnObjects: true }),
    ...t('roles', { returnObjects: true }),
    ...t('states', { returnObjects: true }),
    ...t('audit.values', { returnObjects: true }),
  };
  return new Map(Object.entries(wordsByValue)).get(value) ?? value;
}

/** `value` lists ISO weekday numbers, in which Sunday is 7. */
function formatWeekdays(value: string): string {
  const names = t('common.weekdays', { returnObjects: true });
  return value.replace(/\d/g, number => names[Number(number) % 7] ?? number);
}

/** For a server that is newer than the app: `loan.written_off` becomes `Loan written off`. */
function convertToWords(identifier: string): string {
  const words = identifier.replace(/[._]|(?=[A-Z])/g, ' ').toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}
