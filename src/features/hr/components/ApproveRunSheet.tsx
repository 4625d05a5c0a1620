import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { formatMonth, getMonthRange, getToday } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { Card, ConfirmationSheet, KeyValue, Notice, showToast } from '@/ui';
import { useApprovePayrollRun } from '../api';
import { formatDeduction } from '../format';

interface ApproveRunSheetProps {
  run: Schemas['PayrollRunDetail'];
  onClose: () => void;
}

export function ApproveRunSheet({ run, onClose }: ApproveRunSheetProps) {
  const { t } = useTranslation();
  const approveRun = useApprovePayrollRun();
  return (
    <ConfirmationSheet
      title={t('hr.payroll.approveTitle')}
      subtitle={`${formatMonth(run.month)} · ${t('hr.employeeCount', { count: run.employeeCount })}`}
      message={t('hr.payroll.approveMessage')}
      confirmLabel={t('hr.payroll.approveAmount', { amount: run.net })}
      onClose={onClose}
      onConfirm={async () => {
        await approveRun.mutateAsync({
          params: { path: { run_id: run.id } },
          body: { expectedNet: run.net },
        });
        showToast(t('hr.payroll.approved'));
      }}
    >
      <Card isInset>
        <KeyValue label={t('hr.pay.gross')} value={formatMoney(run.gross)} />
        <KeyValue label={t('hr.pay.deductions')} value={formatDeduction(run.deductions)} />
        <KeyValue isTotal label={t('hr.pay.net')} value={formatMoney(run.net)} />
      </Card>
      {getToday() < getMonthRange(run.month).to && (
        <Notice message={t('hr.payroll.earlyApproval')} />
      )}
    </ConfirmationSheet>
  );
}
