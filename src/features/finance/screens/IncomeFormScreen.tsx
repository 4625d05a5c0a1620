import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { BranchField } from '@/features/branches/components/BranchField';
import { getToday } from '@/lib/dates';
import { requireText } from '@/lib/validation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import {
  AmountField,
  CashAccountField,
  DateField,
  FormScreen,
  Notice,
  showToast,
  TextField,
  useZodForm,
} from '@/ui';
import { useRecordOtherIncome } from '../api';
import {
  cashAccountChoiceSchema,
  postedRecordSchema,
  usePostedRecordDefaults,
} from '../postedRecord';

const schema = postedRecordSchema.extend({
  description: requireText(),
  receivedIn: cashAccountChoiceSchema,
});

export function IncomeFormScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const recordIncome = useRecordOtherIncome();
  const form = useZodForm(schema, {
    ...usePostedRecordDefaults(),
    description: '',
    receivedIn: '',
  });
  const { control } = form;

  async function saveIncome(body: z.output<typeof schema>) {
    const { amount } = await recordIncome.mutateAsync({ body });
    showToast(t('finance.income.recorded', { amount }));
    navigation.goBack();
  }

  return (
    <FormScreen title={t('finance.income.record')} form={form} onSubmit={saveIncome}>
      <Notice tone="muted" message={t('finance.income.hint')} />
      <AmountField control={control} name="amount" label={t('common.amount')} />
      <TextField control={control} name="description" label={t('finance.description')} />
      <CashAccountField
        control={control}
        name="receivedIn"
        label={t('finance.income.receivedIn')}
      />
      <BranchField control={control} name="branchId" />
      <DateField control={control} name="date" label={t('common.date')} max={getToday()} />
    </FormScreen>
  );
}
