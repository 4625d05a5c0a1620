import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { formatCount, formatMoney, isZero } from '@/lib/money';
import { Card, Headline, KeyValue } from '@/ui';

/** The figures to compare with the totals of the lender's own spreadsheet. */
export function LoanTotals({ result }: { result: Schemas['LoanImportResult'] }) {
  const { t } = useTranslation();
  const { totals, acceptedCount, skippedCount, cutoverDate } = result;
  return (
    <>
      <Headline
        label={t('imports.loans.owedOn', { date: cutoverDate })}
        value={formatMoney(totals.balance)}
        figures={[
          { label: t('imports.loans.new'), value: formatCount(acceptedCount) },
          { label: t('imports.review.alreadyHere'), value: formatCount(skippedCount) },
        ]}
      />
      {acceptedCount > 0 && (
        <Card>
          <KeyValue label={t('imports.loans.lent')} value={formatMoney(totals.principal)} />
          <KeyValue label={t('imports.fields.paid_to_date')} value={formatMoney(totals.paid)} />
          <KeyValue
            label={t('imports.fields.penalty_due')}
            value={formatMoney(totals.penaltyDue)}
          />
          <KeyValue
            label={t('imports.loans.arrears', { count: totals.overdueCount })}
            value={formatMoney(totals.arrears)}
            color={totals.overdueCount > 0 ? 'danger' : undefined}
          />
          {totals.closedCount > 0 && (
            <KeyValue label={t('imports.loans.repaid')} value={formatCount(totals.closedCount)} />
          )}
          {!isZero(totals.credit) && (
            <KeyValue label={t('imports.loans.overpaid')} value={formatMoney(totals.credit)} />
          )}
          <KeyValue
            label={t('imports.loans.unpaidPrincipal')}
            value={formatMoney(totals.principalOutstanding)}
          />
        </Card>
      )}
    </>
  );
}
