import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { formatMoney, formatPercent } from '@/lib/money';
import { KeyValue } from '@/ui';

/** What the client receives and repays, as lines of a Card. */
export function CostLines({ cost }: { cost: Omit<Schemas['LoanPreview'], 'installments'> }) {
  const { t } = useTranslation();
  return (
    <>
      <KeyValue label={t('loans.cost.fee')} value={formatMoney(cost.fee)} />
      <KeyValue label={t('loans.cost.received')} value={formatMoney(cost.amountReceived)} />
      <KeyValue label={t('loans.cost.interest')} value={formatMoney(cost.totalInterest)} />
      <KeyValue label={t('loans.cost.totalCost')} value={formatMoney(cost.totalCost)} />
      <KeyValue label={t('loans.cost.apr')} value={formatPercent(cost.aprPct)} />
      <KeyValue isTotal label={t('loans.cost.totalDue')} value={formatMoney(cost.totalDue)} />
    </>
  );
}
