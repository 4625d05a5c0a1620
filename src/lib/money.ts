import { useSession } from '@/api/session';

/** Amounts are decimal strings from the server. Formatting never converts them to floats. */
export function formatAmount(amount: string): string {
  const [whole = '0', fraction = ''] = amount.replace('-', '').split('.');
  const cents = fraction.padEnd(2, '0').slice(0, 2);
  const sign = isNegative(amount) ? '−' : '';
  return `${sign}${groupThousands(whole)}${cents === '00' ? '' : `.${cents}`}`;
}

/** `KES 15,600`, joined by a no-break space. */
export function formatMoney(amount: string): string {
  return `${getCurrency()}\u00a0${formatAmount(amount)}`;
}

export function formatPercent(percentage: string): string {
  return `${Number(percentage)}%`;
}

export function formatCount(count: number): string {
  return groupThousands(String(count));
}

export function groupThousands(digits: string): string {
  return digits.replace(/\B(?=(\d{3})+$)/g, ',');
}

export function getCurrency(): string {
  return useSession.getState().user?.institution.currency ?? 'KES';
}

export function isNegative(amount: string): boolean {
  return Number(amount) < 0;
}

export function isZero(amount: string): boolean {
  return Number(amount) === 0;
}

/** The share of `total` that `part` is, from 0 to 1. Only for the length of a bar. */
export function computeRatio(part: string, total: string): number {
  return isZero(total) ? 0 : Math.min(Math.max(Number(part) / Number(total), 0), 1);
}

/** `5200.00` as a person would type it into an amount field: `5200`. */
export function toAmountInput(amount: string): string {
  return amount.replace(/\.0+$/, '');
}
