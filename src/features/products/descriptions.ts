import { t } from 'i18next';
import type { Schemas } from '@/api/types';
import { formatAmount, formatPercent, isZero } from '@/lib/money';

type Product = Schemas['LoanProductDetail'];

/** A product, or a loan, which holds a copy of its product's terms. */
type Terms = Product | Schemas['LoanDetail'];

export function describeRate({ rateType, period, ratePct }: Terms): string {
  return t(`products.rate.${rateType}.${period}`, { rate: formatPercent(ratePct) });
}

export function describePenalty({ penaltyPctPerDay, penaltyCapPct }: Terms): string {
  if (isZero(penaltyPctPerDay)) {
    return t('common.none');
  }
  const rate = formatPercent(penaltyPctPerDay);
  return penaltyCapPct === null
    ? t('products.penaltyRate', { rate })
    : t('products.cappedPenaltyRate', { rate, cap: formatPercent(penaltyCapPct) });
}

export function describeAmountRange({ minAmount, maxAmount }: Product): string {
  return t('products.amountRange', { min: minAmount, max: formatAmount(maxAmount) });
}

export function describeTermRange({ period, minTerm, maxTerm }: Product): string {
  return t(`products.termRange.${period}`, { min: minTerm, max: maxTerm });
}
