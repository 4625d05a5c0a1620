import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Schemas } from '@/api/types';
import { getToday, shiftDate } from '@/lib/dates';
import { toAmountInput } from '@/lib/money';
import { allowEmpty, nonNegativeAmountSchema, selectionSchema } from '@/lib/validation';
import { AmountField, DateField, FormSheet, showToast, useZodForm } from '@/ui';
import { useSetOpeningBalance } from '../api';

export const cashAccounts = ['cash', 'bank', 'mpesa'] as const;

const balanceSchema = allowEmpty(nonNegativeAmountSchema).transform(amount => amount ?? '0');

const schema = z.object({
  date: selectionSchema,
  cash: balanceSchema,
  bank: balanceSchema,
  mpesa: balanceSchema,
});

interface OpeningBalanceSheetProps {
  branch: Schemas['BranchOpeningBalance'];
  cutoverDate: string | null;
  onClose: () => void;
}

export function OpeningBalanceSheet({ branch, cutoverDate, onClose }: OpeningBalanceSheetProps) {
  const { t } = useTranslation();
  const mutation = useSetOpeningBalance();
  const { balance } = branch;
  const yesterday = shiftDate(getToday(), -1);
  const form = useZodForm(schema, {
    date: balance?.date ?? cutoverDate ?? '',
    cash: toAmountInput(balance?.cash ?? ''),
    bank: toAmountInput(balance?.bank ?? ''),
    mpesa: toAmountInput(balance?.mpesa ?? ''),
  });

  async function saveBalance(body: z.output<typeof schema>) {
    const params = { path: { branch_id: branch.branchId } };
    const { total } = await mutation.mutateAsync({ params, body });
    showToast(t('imports.balances.saved', { total }));
    onClose();
  }

  return (
    <FormSheet
      title={t('imports.balances.title')}
      subtitle={branch.branchName}
      form={form}
      onSubmit={saveBalance}
      onClose={onClose}
    >
      <DateField
        control={form.control}
        name="date"
        label={t('imports.cutover')}
        max={yesterday}
        initialDate={yesterday}
      />
      {cashAccounts.map(account => (
        <AmountField
          key={account}
          control={form.control}
          name={account}
          label={t(`cashAccounts.${account}`)}
        />
      ))}
    </FormSheet>
  );
}
