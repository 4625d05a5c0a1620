import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { formatInstant } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { Column, EmptyState, MenuRow, RowGroup, Section } from '@/ui';

export function BookCheckReport({ report }: { report: Schemas['BookCheckReport'] }) {
  const { t } = useTranslation();
  const failedChecks = report.checks.filter(check => check.differenceCount > 0);
  const passedChecks = report.checks.filter(check => check.differenceCount === 0);
  return (
    <Column gap="lg">
      <EmptyState
        icon={report.passed ? 'shield-check' : 'shield-alert'}
        tone={report.passed ? 'success' : 'danger'}
        title={t(report.passed ? 'finance.check.passed' : 'finance.check.failed')}
        message={
          report.passed
            ? t('finance.check.summary', {
                count: report.loanCount,
                time: formatInstant(report.checkedAt),
              })
            : t('finance.check.failedHint')
        }
      />
      {failedChecks.map(check => (
        <Section
          key={check.kind}
          title={t(`finance.check.kinds.${check.kind}`)}
          detail={t('finance.check.differences', { count: check.differenceCount })}
        >
          <RowGroup>
            {check.differences.map(difference => (
              <DifferenceRow key={difference.recordId} difference={difference} />
            ))}
          </RowGroup>
        </Section>
      ))}
      <Section title={t('finance.check.agreed')}>
        <RowGroup>
          {passedChecks.map(check => (
            <MenuRow
              key={check.kind}
              icon="check-bold"
              tone="success"
              label={t(`finance.check.kinds.${check.kind}`)}
              description={formatMoney(check.actual)}
            />
          ))}
        </RowGroup>
      </Section>
    </Column>
  );
}

function DifferenceRow({ difference }: { difference: Schemas['BookDifference'] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { recordType, recordId, label, expected, actual } = difference;
  const openersByType = {
    journal_entry: (entryId: string) => navigation.navigate('JournalEntry', { entryId }),
    loan: (loanId: string) => navigation.navigate('Loan', { loanId }),
    payment: (paymentId: string) => navigation.navigate('Payment', { paymentId }),
    investor: (investorId: string) => navigation.navigate('Investor', { investorId }),
    account: (accountId: string) => navigation.navigate('AccountLedger', { accountId }),
  };
  return (
    <MenuRow
      icon="alert-circle-outline"
      tone="danger"
      label={label || t('finance.check.noRecord')}
      description={
        expected === actual
          ? t('finance.check.detailsDiffer')
          : t('finance.check.amounts', { expected, actual })
      }
      onPress={recordId ? () => openersByType[recordType](recordId) : undefined}
    />
  );
}
