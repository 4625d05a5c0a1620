import { useEffect } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { BranchField } from '@/features/branches/components/BranchField';
import { getToday } from '@/lib/dates';
import { allowText, selectionSchema } from '@/lib/validation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import {
  AmountField,
  Card,
  CashAccountField,
  DateField,
  FormScreen,
  showToast,
  TextField,
  useZodForm,
} from '@/ui';
import { useCashBalances, useRecordTransfer } from '../api';
import {
  cashAccountChoiceSchema,
  postedRecordSchema,
  usePostedRecordDefaults,
} from '../postedRecord';

const schema = postedRecordSchema.extend({
  fromAccount: cashAccountChoiceSchema,
  toBranchId: selectionSchema,
  toAccount: cashAccountChoiceSchema,
  note: allowText(),
});

type TransferControl = Control<z.input<typeof schema>, unknown, z.output<typeof schema>>;

export function TransferFormScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const recordTransfer = useRecordTransfer();
  const defaults = usePostedRecordDefaults();
  const form = useZodForm(schema, {
    ...defaults,
    fromAccount: '',
    toBranchId: defaults.branchId,
    toAccount: '',
    note: '',
  });
  const { control, getValues, setValue } = form;
  const branchId = useWatch({ control, name: 'branchId' });
  // Most transfers stay within one branch.
  useEffect(() => {
    if (!getValues('toBranchId')) {
      setValue('toBranchId', branchId);
    }
  }, [branchId, getValues, setValue]);

  async function saveTransfer(body: z.output<typeof schema>) {
    const { amount } = await recordTransfer.mutateAsync({ body });
    showToast(t('finance.transfers.recorded', { amount }));
    navigation.goBack();
  }

  return (
    <FormScreen title={t('finance.transfers.record')} form={form} onSubmit={saveTransfer}>
      <AmountField control={control} name="amount" label={t('common.amount')} />
      <Card>
        <BranchField control={control} name="branchId" label={t('finance.transfers.fromBranch')} />
        <SendingAccountField control={control} />
      </Card>
      <Card>
        <BranchField control={control} name="toBranchId" label={t('finance.transfers.toBranch')} />
        <CashAccountField
          control={control}
          name="toAccount"
          label={t('finance.transfers.toAccount')}
        />
      </Card>
      <DateField control={control} name="date" label={t('common.date')} max={getToday()} />
      <TextField control={control} name="note" label={t('common.note')} isOptional />
    </FormScreen>
  );
}

function SendingAccountField({ control }: { control: TransferControl }) {
  const { t } = useTranslation();
  const [branchId, account] = useWatch({ control, name: ['branchId', 'fromAccount'] });
  const branch = useCashBalances().data?.branches.find(item => item.branchId === branchId);
  const balance = branch?.accounts.find(item => item.account === account)?.balance;
  return (
    <CashAccountField
      control={control}
      name="fromAccount"
      label={t('finance.transfers.fromAccount')}
      hint={balance && t('finance.transfers.balance', { amount: balance })}
    />
  );
}
