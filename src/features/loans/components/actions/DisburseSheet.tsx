import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { getToday } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { allowText, cashAccountSchema, selectionSchema } from '@/lib/validation';
import {
  Card,
  CashAccountField,
  DateField,
  FormSheet,
  KeyValue,
  showToast,
  Text,
  useZodForm,
} from '@/ui';
import { buildLoanParams, useDisburseLoan } from '../../api';
import { describeLoan } from '../../descriptions';
import type { LoanSheetProps } from './LoanSheetProps';
import { PayoutReferenceField } from './PayoutReferenceField';

const schema = z.object({
  method: cashAccountSchema,
  reference: allowText(),
  disbursedOn: selectionSchema,
});

export function DisburseSheet({ loan, onClose }: LoanSheetProps) {
  const { t } = useTranslation();
  const today = getToday();
  const form = useZodForm(schema, { method: 'mpesa', reference: '', disbursedOn: today });
  const disbursement = useDisburseLoan();
  const amount = loan.amountReceived;

  async function disburseLoan(body: z.output<typeof schema>) {
    await disbursement.mutateAsync({ params: buildLoanParams(loan.id), body });
    showToast(t('loans.disburse.done', { amount, name: loan.clientName }));
    onClose();
  }

  return (
    <FormSheet
      title={t('loans.disburse.title')}
      subtitle={describeLoan(loan)}
      form={form}
      submitLabel={t('loans.disburse.confirm', { amount })}
      onSubmit={disburseLoan}
      onClose={onClose}
    >
      <Card isInset>
        <KeyValue label={t('loans.cost.principal')} value={formatMoney(loan.principal)} />
        <KeyValue label={t('loans.cost.fee')} value={formatMoney(loan.fee)} />
        <KeyValue isTotal label={t('loans.cost.received')} value={formatMoney(amount)} />
      </Card>
      <CashAccountField control={form.control} name="method" label={t('loans.disburse.method')} />
      <PayoutReferenceField control={form.control} name="reference" />
      <DateField control={form.control} name="disbursedOn" label={t('common.date')} max={today} />
      <Text variant="secondary" color="muted">
        {t('loans.disburse.message')}
      </Text>
    </FormSheet>
  );
}
