import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import type { Schemas } from '@/api/types';
import { BranchField } from '@/features/branches/components/BranchField';
import {
  cashAccountChoiceSchema,
  postedRecordSchema,
  usePostedRecordDefaults,
} from '@/features/finance/postedRecord';
import { getToday } from '@/lib/dates';
import { allowText } from '@/lib/validation';
import {
  AmountField,
  CashAccountField,
  DateField,
  FormSheet,
  showToast,
  TextField,
  useZodForm,
} from '@/ui';
import { useRecordInvestorTransaction } from '../api';

const schema = postedRecordSchema.extend({
  account: cashAccountChoiceSchema,
  reference: allowText(),
});

interface TransactionFormSheetProps {
  investor: Schemas['InvestorSummary'];
  kind: Schemas['InvestorTransactionKind'];
  onClose: () => void;
}

export function TransactionFormSheet({ investor, kind, onClose }: TransactionFormSheetProps) {
  const { t } = useTranslation();
  const recordTransaction = useRecordInvestorTransaction();
  const form = useZodForm(schema, { ...usePostedRecordDefaults(), account: 'bank', reference: '' });
  const { control } = form;

  async function saveTransaction(values: z.output<typeof schema>) {
    const params = { path: { investor_id: investor.id } };
    const { amount } = await recordTransaction.mutateAsync({ params, body: { ...values, kind } });
    showToast(t(`investors.recorded.${kind}`, { amount }));
    onClose();
  }

  return (
    <FormSheet
      title={t(`investors.kinds.${kind}`)}
      subtitle={investor.name}
      form={form}
      submitLabel={({ amount }) =>
        amount ? t('investors.recordAmount', { amount }) : t('investors.record')
      }
      onSubmit={saveTransaction}
      onClose={onClose}
    >
      <AmountField
        control={control}
        name="amount"
        label={t('common.amount')}
        hint={t('investors.capitalNow', { amount: investor.capital })}
      />
      <CashAccountField control={control} name="account" label={t(`investors.account.${kind}`)} />
      <BranchField control={control} name="branchId" />
      <DateField control={control} name="date" label={t('common.date')} max={getToday()} />
      <TextField control={control} name="reference" label={t('investors.reference')} isOptional />
    </FormSheet>
  );
}
