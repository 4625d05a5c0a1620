import { t } from 'i18next';
import type { Schemas } from '@/api/types';
import { formatShortDate } from '@/lib/dates';
import { isZero } from '@/lib/money';

type Loan = Schemas['LoanSummary'];

/** False before disbursement, when the balance is only what the client would owe. */
export function isOwed(loan: Loan): boolean {
  return loan.disbursedOn !== null && !isZero(loan.balance);
}

/** `3 months` or `12 weeks` */
export function describeTerm(period: Schemas['Period'], count: number): string {
  return t(`loans.term.${period}`, { count });
}

/** What matters most about a loan in its state, in a few words. */
export function describeStanding(loan: Loan): string {
  if (loan.state === 'overdue') {
    return t('loans.daysLate', { count: loan.daysLate });
  }
  if (loan.nextDueDate) {
    return t('loans.dueOn', { day: formatShortDate(loan.nextDueDate) });
  }
  return describeTerm(loan.period, loan.termCount);
}

/** The subtitle of a sheet that acts on a loan. */
export function describeLoan(loan: Pick<Loan, 'clientName' | 'accountNo'>): string {
  return `${loan.clientName} · ${loan.accountNo}`;
}
