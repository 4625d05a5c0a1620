import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Schemas } from '@/api/types';
import { formatMonth, getToday } from '@/lib/dates';
import { cashAccountSchema, selectionSchema } from '@/lib/validation';
import { CashAccountField, DateField, FormSheet, showToast, Text, useZodForm } from '@/ui';
import { usePayPayrollRun } from '../api';

const schema = z.object({ method: cashAccountSchema, paidOn: selectionSchema });

interface PayRunSheetProps {
  run: Schemas['PayrollRunDetail'];
  onClose: () => void;
}

export function PayRunSheet({ run, onClose }: PayRunSheetProps) {
  const { t } = useTranslation();
  const payRun = usePayPayrollRun();
  const form = useZodForm(schema, { method: 'bank', paidOn: getToday() });
  return (
    <FormSheet
      title={t('hr.payroll.markPaid')}
      subtitle={`${formatMonth(run.month)} · ${t('hr.employeeCount', { count: run.employeeCount })}`}
      form={form}
      submitLabel={t('hr.payroll.payAmount', { amount: run.net })}
      onClose={onClose}
      onSubmit={async body => {
        await payRun.mutateAsync({ params: { path: { run_id: run.id } }, body });
        showToast(t('hr.payroll.paid'));
        onClose();
      }}
    >
      <Text color="muted">{t('hr.payroll.payMessage')}</Text>
      <CashAccountField control={form.control} name="method" label={t('hr.payroll.paidFrom')} />
      <DateField
        control={form.control}
        name="paidOn"
        label={t('hr.payroll.paidOn')}
        min={run.approvedOn ?? undefined}
        max={getToday()}
      />
    </FormSheet>
  );
}
