import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Schemas } from '@/api/types';
import { cashAccountSchema, noteSchema } from '@/lib/validation';
import {
  CashAccountField,
  FormSheet,
  ReasonSheet,
  showToast,
  Text,
  TextField,
  useZodForm,
} from '@/ui';
import { useRefundPayment, useReversePayment } from '../api';
import { describePayment } from '../descriptions';

interface ReversalSheetProps {
  payment: Schemas['PaymentDetail'];
  onClose: () => void;
}

export function ReverseSheet({ payment, onClose }: ReversalSheetProps) {
  const { t } = useTranslation();
  const reversal = useReversePayment();

  async function reversePayment(reason: string) {
    await reversal.mutateAsync({
      params: { path: { payment_id: payment.id } },
      body: { reason },
    });
    showToast(t('payments.reverse.done'));
  }

  return (
    <ReasonSheet
      isDestructive
      title={t('payments.reverse.title')}
      subtitle={describePayment(payment)}
      message={t(`payments.reverse.${payment.loan ? 'matchedMessage' : 'unmatchedMessage'}`)}
      confirmLabel={t('payments.reverse.confirm', { amount: payment.amount })}
      onConfirm={reversePayment}
      onClose={onClose}
    />
  );
}

const refundSchema = z.object({ method: cashAccountSchema, reason: noteSchema });

export function RefundSheet({ payment, onClose }: ReversalSheetProps) {
  const { t } = useTranslation();
  const refund = useRefundPayment();
  const form = useZodForm(refundSchema, { method: 'mpesa', reason: '' });

  async function refundPayment(body: z.infer<typeof refundSchema>) {
    await refund.mutateAsync({ params: { path: { payment_id: payment.id } }, body });
    showToast(t('payments.refund.done'));
    onClose();
  }

  return (
    <FormSheet
      title={t('payments.refund.title')}
      subtitle={describePayment(payment)}
      form={form}
      submitLabel={t('payments.refund.confirm', { amount: payment.amount })}
      onSubmit={refundPayment}
      onClose={onClose}
    >
      <Text color="muted">{t('payments.refund.message')}</Text>
      <CashAccountField control={form.control} name="method" label={t('payments.refund.method')} />
      <TextField control={form.control} name="reason" label={t('common.reason')} multiline />
    </FormSheet>
  );
}
