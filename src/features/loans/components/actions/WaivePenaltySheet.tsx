import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { toAmountInput } from '@/lib/money';
import { amountSchema, noteSchema } from '@/lib/validation';
import { AmountField, FormSheet, showToast, TextField, useZodForm } from '@/ui';
import { buildLoanParams, useWaivePenalty } from '../../api';
import { describeLoan } from '../../descriptions';
import type { LoanSheetProps } from './LoanSheetProps';

const schema = z.object({ amount: amountSchema, note: noteSchema });

export function WaivePenaltySheet({ loan, onClose }: LoanSheetProps) {
  const { t } = useTranslation();
  const form = useZodForm(schema, { amount: toAmountInput(loan.penaltyDue), note: '' });
  const waiver = useWaivePenalty();

  async function waivePenalty(body: z.output<typeof schema>) {
    await waiver.mutateAsync({ params: buildLoanParams(loan.id), body });
    showToast(t('loans.waive.done', { amount: body.amount }));
    onClose();
  }

  return (
    <FormSheet
      title={t('loans.actions.waive_penalty')}
      subtitle={describeLoan(loan)}
      form={form}
      submitLabel={({ amount }) => t('loans.waive.confirm', { amount: amount || '0' })}
      onSubmit={waivePenalty}
      onClose={onClose}
    >
      <AmountField
        control={form.control}
        name="amount"
        label={t('common.amount')}
        hint={t('loans.waive.hint', { amount: loan.penaltyDue })}
      />
      <TextField multiline control={form.control} name="note" label={t('common.reason')} />
    </FormSheet>
  );
}
