import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { formatMoney, isZero } from '@/lib/money';
import { Column, HeadlineCard, Money, Notice, StepIndicator, Text } from '@/ui';
import { formatChange, formatNames } from '../format';
import { HeadlineFigures } from './HeadlineFigures';

const states = ['draft', 'approved', 'paid'] as const satisfies Schemas['PayrollState'][];

export function RunSummary({ run }: { run: Schemas['PayrollRunDetail'] }) {
  const { t } = useTranslation();
  return (
    <>
      <StepIndicator
        labels={states.map(state => t(`states.${state}`))}
        currentIndex={states.indexOf(run.state)}
      />
      <HeadlineCard>
        <Column gap="xs">
          <Text variant="secondary" weight="medium" color="onPrimary">
            {t('hr.payroll.totalNet')}
          </Text>
          <Money variant="display" color="onPrimary" amount={run.net} />
          {run.netChange !== null && (
            <Text variant="secondary" color="onPrimary">
              {isZero(run.netChange)
                ? t('hr.payroll.noChange')
                : t('hr.payroll.change', { change: formatChange(run.netChange) })}
            </Text>
          )}
        </Column>
        <HeadlineFigures
          figures={[
            { label: t('hr.pay.gross'), value: formatMoney(run.gross) },
            { label: t('hr.pay.deductions'), value: formatMoney(run.deductions) },
          ]}
        />
      </HeadlineCard>
      {run.state === 'approved' && (
        <Notice message={t('hr.payroll.approvedNotice', { date: run.approvedOn })} />
      )}
      {run.paymentMethod && (
        <Notice
          tone="success"
          message={t('hr.payroll.paidNotice', {
            date: run.paidOn,
            account: t(`cashAccounts.${run.paymentMethod}`),
          })}
        />
      )}
      {run.departedEmployees.length > 0 && (
        <Notice
          tone="muted"
          message={t('hr.payroll.departed', { names: formatNames(run.departedEmployees) })}
        />
      )}
      {run.omittedEmployees.length > 0 && (
        <Notice
          tone="warning"
          message={t('hr.payroll.omitted', { names: formatNames(run.omittedEmployees) })}
        />
      )}
    </>
  );
}
