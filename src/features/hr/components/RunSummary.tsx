import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { Headline, Notice, StepIndicator } from '@/ui';
import { describeNetChange, formatNames, listRunFigures } from '../format';

const states = ['draft', 'approved', 'paid'] as const satisfies Schemas['PayrollState'][];

export function RunSummary({ run }: { run: Schemas['PayrollRunDetail'] }) {
  const { t } = useTranslation();
  return (
    <>
      <StepIndicator
        labels={states.map(state => t(`states.${state}`))}
        currentIndex={states.indexOf(run.state)}
      />
      <Headline
        label={t('hr.payroll.totalNet')}
        amount={run.net}
        caption={describeNetChange(run.netChange)}
        figures={listRunFigures(run)}
      />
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
