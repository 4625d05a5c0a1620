import { t as translate } from 'i18next';
import { useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Schemas } from '@/api/types';
import { useDevice } from '@/device/DeviceContext';
import { describeLoan } from '@/features/loans/descriptions';
import { getToday, toInstant, toLocalDate } from '@/lib/dates';
import { isZero, toAmountInput } from '@/lib/money';
import { allowText, amountSchema, cashAccountSchema, selectionSchema } from '@/lib/validation';
import {
  AmountField,
  CashAccountField,
  ChipBar,
  ChipOptions,
  Column,
  DateField,
  FormSheet,
  Notice,
  TextField,
  useZodForm,
} from '@/ui';
import { useRecordPayment } from '../api';
import { PaymentResultSheet } from './PaymentResultSheet';

type PayableLoan = Pick<
  Schemas['LoanSummary'],
  'id' | 'accountNo' | 'clientName' | 'balance' | 'arrears' | 'nextDueAmount' | 'disbursedOn'
>;

interface RecordPaymentSheetProps {
  loan: PayableLoan;
  onClose: () => void;
}

const schema = z
  .object({
    amount: amountSchema,
    source: cashAccountSchema,
    receiptNo: allowText(40),
    paidAt: selectionSchema,
  })
  .refine(({ source, receiptNo }) => source !== 'mpesa' || receiptNo !== '', {
    path: ['receiptNo'],
    error: () => translate('payments.errors.receipt_no_required'),
  });

type Values = z.infer<typeof schema>;
type FormControl = Control<Values, unknown, Values>;

/** Records a payment by hand, then shows the result in its place. */
export function RecordPaymentSheet({ loan, onClose }: RecordPaymentSheetProps) {
  const [payment, setPayment] = useState<Schemas['PaymentDetail']>();
  return payment ? (
    <PaymentResultSheet payment={payment} onClose={onClose} />
  ) : (
    <PaymentFormSheet loan={loan} onRecorded={setPayment} onClose={onClose} />
  );
}

interface PaymentFormSheetProps extends RecordPaymentSheetProps {
  onRecorded: (payment: Schemas['PaymentDetail']) => void;
}

function PaymentFormSheet({ loan, onRecorded, onClose }: PaymentFormSheetProps) {
  const { t } = useTranslation();
  const device = useDevice();
  const recording = useRecordPayment();
  const form = useZodForm(schema, {
    amount: '',
    source: 'cash',
    receiptNo: '',
    paidAt: getToday(),
  });
  // A retry must send the same body, so that the server recognizes it as the same payment.
  const [openedAt] = useState(() => new Date().toISOString());

  async function recordPayment({ paidAt: date, ...values }: Values) {
    const paidAt = date === toLocalDate(openedAt) ? openedAt : toInstant(date);
    onRecorded(await recording.mutateAsync({ body: { ...values, loanId: loan.id, paidAt } }));
    device.playConfirmationHaptic();
  }

  return (
    <FormSheet
      title={t('payments.record.title')}
      subtitle={describeLoan(loan)}
      form={form}
      submitLabel={({ amount }) =>
        amount ? t('payments.record.confirmAmount', { amount }) : t('payments.record.confirm')
      }
      onSubmit={recordPayment}
      onClose={onClose}
    >
      <Column gap="xs">
        <AmountField control={form.control} name="amount" label={t('common.amount')} />
        <AmountShortcuts
          loan={loan}
          control={form.control}
          onSelect={amount =>
            form.setValue('amount', amount, { shouldDirty: true, shouldValidate: true })
          }
        />
      </Column>
      <CashAccountField control={form.control} name="source" label={t('payments.record.method')} />
      <ReceiptNoField control={form.control} />
      <DateField
        control={form.control}
        name="paidAt"
        label={t('payments.record.paidOn')}
        min={loan.disbursedOn ?? undefined}
        max={getToday()}
      />
    </FormSheet>
  );
}

interface AmountShortcutsProps {
  loan: PayableLoan;
  control: FormControl;
  onSelect: (amount: string) => void;
}

function AmountShortcuts({ loan, control, onSelect }: AmountShortcutsProps) {
  const { t } = useTranslation();
  const amount = useWatch({ control, name: 'amount' });
  // Equal amounts share one chip.
  const options = (['arrears', 'nextDueAmount', 'balance'] as const)
    .filter(name => !isZero(loan[name]))
    .filter((name, index, names) => names.slice(0, index).every(item => loan[item] !== loan[name]))
    .map(name => ({
      value: toAmountInput(loan[name]),
      label: t(`payments.record.shortcuts.${name}`, { amount: loan[name] }),
    }));
  return (
    <>
      <ChipBar>
        <ChipOptions options={options} value={amount} onChange={onSelect} />
      </ChipBar>
      {Number(amount) > Number(loan.balance) && (
        <Notice
          tone="warning"
          message={t('payments.record.overpayment', { amount: loan.balance })}
        />
      )}
    </>
  );
}

function ReceiptNoField({ control }: { control: FormControl }) {
  const { t } = useTranslation();
  const source = useWatch({ control, name: 'source' });
  return (
    <TextField
      control={control}
      name="receiptNo"
      label={t(`payments.record.receiptNo.${source}`)}
      hint={source === 'mpesa' ? t('payments.record.mpesaHint') : undefined}
      isOptional={source !== 'mpesa'}
      autoCapitalize="characters"
      autoCorrect={false}
    />
  );
}
