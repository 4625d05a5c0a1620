import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { formatMoney, toAmountInput } from '@/lib/money';
import { allowText, amountSchema, cashAccountSchema, selectionSchema } from '@/lib/validation';
import {
  AmountField,
  CashAccountField,
  ChoiceField,
  FormSheet,
  listItems,
  QueryView,
  showToast,
  useZodForm,
} from '@/ui';
import { buildLoanParams, useLoans, useMoveCredit, useRefundCredit } from '../../api';
import { describeLoan } from '../../descriptions';
import type { LoanSheetProps } from './LoanSheetProps';
import { PayoutReferenceField } from './PayoutReferenceField';

const refundSchema = z.object({
  amount: amountSchema,
  method: cashAccountSchema,
  reference: allowText(),
});

const moveSchema = z.object({ amount: amountSchema, targetLoanId: selectionSchema });

export function RefundCreditSheet({ loan, onClose }: LoanSheetProps) {
  const { t } = useTranslation();
  const form = useZodForm(refundSchema, {
    amount: toAmountInput(loan.credit),
    method: 'mpesa',
    reference: '',
  });
  const refund = useRefundCredit();

  async function refundCredit(body: z.output<typeof refundSchema>) {
    await refund.mutateAsync({ params: buildLoanParams(loan.id), body });
    showToast(t('loans.withdrawal.refunded', { amount: body.amount }));
    onClose();
  }

  return (
    <FormSheet
      title={t('loans.actions.refund_credit')}
      subtitle={describeLoan(loan)}
      form={form}
      submitLabel={({ amount }) => t('loans.withdrawal.confirmRefund', { amount: amount || '0' })}
      onSubmit={refundCredit}
      onClose={onClose}
    >
      <AmountField
        control={form.control}
        name="amount"
        label={t('common.amount')}
        hint={t('loans.withdrawal.hint', { amount: loan.credit })}
      />
      <CashAccountField control={form.control} name="method" label={t('loans.disburse.method')} />
      <PayoutReferenceField control={form.control} name="reference" />
    </FormSheet>
  );
}

export function MoveCreditSheet({ loan, onClose }: LoanSheetProps) {
  const { t } = useTranslation();
  const form = useZodForm(moveSchema, { amount: toAmountInput(loan.credit), targetLoanId: '' });
  const openLoans = useLoans({ clientId: loan.clientId, state: ['active', 'overdue'] });
  const move = useMoveCredit();

  async function moveCredit(body: z.output<typeof moveSchema>) {
    await move.mutateAsync({ params: buildLoanParams(loan.id), body });
    showToast(t('loans.withdrawal.moved', { amount: body.amount }));
    onClose();
  }

  return (
    <FormSheet
      title={t('loans.actions.move_credit')}
      subtitle={describeLoan(loan)}
      form={form}
      submitLabel={({ amount }) => t('loans.withdrawal.confirmMove', { amount: amount || '0' })}
      onSubmit={moveCredit}
      onClose={onClose}
    >
      <AmountField
        control={form.control}
        name="amount"
        label={t('common.amount')}
        hint={t('loans.withdrawal.hint', { amount: loan.credit })}
      />
      <QueryView query={openLoans} skeletonRowCount={1}>
        {data => (
          <ChoiceField
            control={form.control}
            name="targetLoanId"
            label={t('loans.withdrawal.target')}
            options={listItems(data).map(target => ({
              value: target.id,
              label: `${target.accountNo} · ${formatMoney(target.balance)}`,
            }))}
          />
        )}
      </QueryView>
    </FormSheet>
  );
}
