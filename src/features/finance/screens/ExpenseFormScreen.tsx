import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { BranchField } from '@/features/branches/components/BranchField';
import { useUploadAttachment } from '@/features/files/api';
import { attachmentSchema } from '@/features/files/attachment';
import { AttachmentField } from '@/features/files/components/AttachmentField';
import { getToday } from '@/lib/dates';
import { allowText, requireText, selectionSchema } from '@/lib/validation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import {
  AmountField,
  CashAccountField,
  ChoiceField,
  DateField,
  FormScreen,
  showToast,
  TextField,
  useZodForm,
} from '@/ui';
import { useExpenseCategories, useRecordExpense } from '../api';
import {
  cashAccountChoiceSchema,
  postedRecordSchema,
  usePostedRecordDefaults,
} from '../postedRecord';

const schema = postedRecordSchema.extend({
  categoryId: selectionSchema,
  payee: requireText(),
  paidFrom: cashAccountChoiceSchema,
  receiptPath: attachmentSchema,
  note: allowText(),
});

export function ExpenseFormScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const recordExpense = useRecordExpense();
  const uploadAttachment = useUploadAttachment();
  const { data: categories = [] } = useExpenseCategories();
  const form = useZodForm(schema, {
    ...usePostedRecordDefaults(),
    categoryId: '',
    payee: '',
    paidFrom: '',
    receiptPath: null,
    note: '',
  });
  const { control } = form;
  const categoryOptions = categories
    .filter(category => category.active)
    .map(category => ({ value: category.id, label: category.name }));

  async function saveExpense(values: z.output<typeof schema>) {
    const receiptPath = await uploadAttachment(values.receiptPath);
    const { amount } = await recordExpense.mutateAsync({ body: { ...values, receiptPath } });
    showToast(t('finance.expenses.recorded', { amount }));
    navigation.goBack();
  }

  return (
    <FormScreen title={t('finance.expenses.record')} form={form} onSubmit={saveExpense}>
      <AmountField control={control} name="amount" label={t('common.amount')} />
      <ChoiceField
        control={control}
        name="categoryId"
        label={t('finance.expenses.category')}
        options={categoryOptions}
      />
      <TextField
        control={control}
        name="payee"
        label={t('finance.expenses.payee')}
        autoCapitalize="words"
      />
      <CashAccountField control={control} name="paidFrom" label={t('finance.expenses.paidFrom')} />
      <BranchField control={control} name="branchId" />
      <DateField control={control} name="date" label={t('common.date')} max={getToday()} />
      <AttachmentField
        control={control}
        name="receiptPath"
        label={t('finance.expenses.receipt')}
        isOptional
      />
      <TextField control={control} name="note" label={t('common.note')} isOptional />
    </FormScreen>
  );
}
