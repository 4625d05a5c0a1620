import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { formatMonth, getToday, shiftMonth, toMonth } from '@/lib/dates';
import { selectionSchema } from '@/lib/validation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { ChoiceField, FormSheet, Notice, Text, useZodForm } from '@/ui';
import { useCreatePayrollRun } from '../api';

const OFFERED_MONTH_COUNT = 12;

const schema = z.object({ month: selectionSchema });

interface NewRunSheetProps {
  /** The months that already have a run. */
  existingMonths: string[];
  onClose: () => void;
}

export function NewRunSheet({ existingMonths, onClose }: NewRunSheetProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const createRun = useCreatePayrollRun();
  const currentMonth = toMonth(getToday());
  const isCurrentMonthTaken = existingMonths.includes(currentMonth);
  const form = useZodForm(schema, { month: isCurrentMonthTaken ? '' : currentMonth });
  const options = Array.from({ length: OFFERED_MONTH_COUNT }, (_, index) =>
    shiftMonth(currentMonth, -index),
  )
    .filter(month => !existingMonths.includes(month))
    .map(month => ({ value: month, label: formatMonth(month) }));
  return (
    <FormSheet
      title={t('hr.payroll.newRun')}
      form={form}
      submitLabel={t('hr.payroll.createDraft')}
      onClose={onClose}
      onSubmit={async body => {
        const run = await createRun.mutateAsync({ body });
        onClose();
        navigation.navigate('PayrollRun', { runId: run.id });
      }}
    >
      <Text color="muted">{t('hr.payroll.newRunMessage')}</Text>
      {isCurrentMonthTaken && (
        <Notice message={t('hr.payroll.monthTaken', { month: currentMonth })} />
      )}
      <ChoiceField
        control={form.control}
        name="month"
        label={t('hr.payroll.month')}
        options={options}
      />
    </FormSheet>
  );
}
