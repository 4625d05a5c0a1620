import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { BranchField } from '@/features/branches/components/BranchField';
import { getToday } from '@/lib/dates';
import { amountSchema, requireText, selectionSchema } from '@/lib/validation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import {
  AmountField,
  Button,
  Card,
  ChoiceField,
  DateField,
  FormScreen,
  Section,
  showToast,
  TextField,
  useZodForm,
} from '@/ui';
import { getAccountName } from '../accountNames';
import { useAccounts, useRecordManualEntry } from '../api';
import { postedRecordSchema, usePostedRecordDefaults } from '../postedRecord';

const MIN_LINE_COUNT = 2;
const MAX_LINE_COUNT = 20;

const sides = ['debit', 'credit'] as const;

const schema = postedRecordSchema.omit({ amount: true }).extend({
  description: requireText(),
  lines: z.array(
    z.object({ accountId: selectionSchema, side: z.enum(sides), amount: amountSchema }),
  ),
});

function createLine(side: (typeof sides)[number]) {
  return { accountId: '', side, amount: '' };
}

export function ManualEntryFormScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const recordEntry = useRecordManualEntry();
  const { date, branchId } = usePostedRecordDefaults();
  const form = useZodForm(schema, {
    date,
    branchId,
    description: '',
    lines: sides.map(createLine),
  });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const { data: accounts = [] } = useAccounts();
  const accountOptions = accounts
    .filter(account => account.acceptsManualEntries)
    .map(account => ({
      value: account.id,
      label: getAccountName(account),
      description: `${account.code} · ${t(`finance.accounts.types.${account.type}`)}`,
    }));
  const sideOptions = sides.map(value => ({ value, label: t(`finance.sides.${value}`) }));

  async function postEntry(body: z.output<typeof schema>) {
    const { amount } = await recordEntry.mutateAsync({ body });
    showToast(t('finance.manual.posted', { amount }));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('finance.entryKinds.manual')}
      form={form}
      submitLabel={t('finance.manual.post')}
      onSubmit={postEntry}
    >
      <TextField
        control={control}
        name="description"
        label={t('finance.description')}
        hint={t('finance.manual.hint')}
      />
      <BranchField control={control} name="branchId" />
      <DateField control={control} name="date" label={t('common.date')} max={getToday()} />
      {fields.map((line, index) => (
        <Section
          key={line.id}
          title={t('finance.manual.line', { number: index + 1 })}
          action={
            fields.length > MIN_LINE_COUNT
              ? { label: t('finance.manual.remove'), onPress: () => remove(index) }
              : undefined
          }
        >
          <Card>
            <ChoiceField
              control={control}
              name={`lines.${index}.accountId`}
              label={t('finance.accounts.account')}
              options={accountOptions}
            />
            <ChoiceField
              control={control}
              name={`lines.${index}.side`}
              label={t('finance.manual.side')}
              options={sideOptions}
            />
            <AmountField
              control={control}
              name={`lines.${index}.amount`}
              label={t('common.amount')}
            />
          </Card>
        </Section>
      ))}
      {fields.length < MAX_LINE_COUNT && (
        <Button
          variant="tinted"
          icon="plus"
          label={t('finance.manual.addLine')}
          onPress={() => append(createLine('credit'))}
        />
      )}
    </FormScreen>
  );
}
