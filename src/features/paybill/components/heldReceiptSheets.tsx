import { t as translate } from 'i18next';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Schemas } from '@/api/types';
import { getToday, toInstant, toLocalDate } from '@/lib/dates';
import { allowText, amountSchema, requireText, selectionSchema } from '@/lib/validation';
import {
  AmountField,
  ConfirmationSheet,
  DateField,
  FormSheet,
  ReasonSheet,
  showToast,
  TextField,
  useZodForm,
} from '@/ui';
import { useAcceptHeldReceipt, useDismissHeldReceipt } from '../api';
import { HeldReceiptContent } from './HeldReceiptCard';

type Correction = Schemas['ReceiptCorrectionInput'];

interface HeldReceiptSheetProps {
  held: Schemas['HeldReceiptDetail'];
  onClose: () => void;
}

/** Confirms a receipt that can be read, and asks for the fields of one that cannot. */
export function AcceptSheet({ held, onClose }: HeldReceiptSheetProps) {
  const { t } = useTranslation();
  const acceptance = useAcceptHeldReceipt();

  async function acceptReceipt(correction?: Correction) {
    await acceptance.mutateAsync({
      params: { path: { held_receipt_id: held.id } },
      body: { correction },
    });
    showToast(t('paybill.held.accepted'));
  }

  return held.receipt ? (
    <ConfirmationSheet
      title={t('paybill.held.acceptTitle')}
      message={t('paybill.held.acceptMessage')}
      confirmLabel={t('paybill.held.acceptAmount', { amount: held.receipt.amount })}
      onConfirm={() => acceptReceipt()}
      onClose={onClose}
    >
      <HeldReceiptContent held={held} />
    </ConfirmationSheet>
  ) : (
    <CorrectionSheet held={held} onAccept={acceptReceipt} onClose={onClose} />
  );
}

const correctionSchema = z.object({
  receiptNo: requireText(40).regex(/^[a-z0-9]+$/i, {
    error: () => translate('paybill.held.receiptNoInvalid'),
  }),
  amount: amountSchema,
  accountRef: allowText(),
  paidAt: selectionSchema,
});

interface CorrectionSheetProps extends HeldReceiptSheetProps {
  onAccept: (correction: Correction) => Promise<void>;
}

function CorrectionSheet({ held, onAccept, onClose }: CorrectionSheetProps) {
  const { t } = useTranslation();
  const receivedOn = toLocalDate(held.receivedAt);
  const form = useZodForm(correctionSchema, {
    receiptNo: '',
    amount: '',
    accountRef: '',
    paidAt: receivedOn,
  });

  async function submitCorrection({ paidAt: date, ...values }: Correction) {
    await onAccept({ ...values, paidAt: date === receivedOn ? held.receivedAt : toInstant(date) });
    onClose();
  }

  const codeInput = {
    control: form.control,
    autoCapitalize: 'characters',
    autoCorrect: false,
  } as const;
  return (
    <FormSheet
      title={t('paybill.held.enterTitle')}
      subtitle={t('paybill.held.enterSubtitle')}
      form={form}
      submitLabel={({ amount }) =>
        amount ? t('paybill.held.acceptAmount', { amount }) : t('paybill.held.accept')
      }
      onSubmit={submitCorrection}
      onClose={onClose}
    >
      <HeldReceiptContent held={held} />
      <TextField {...codeInput} name="receiptNo" label={t('paybill.held.receiptNo')} />
      <AmountField control={form.control} name="amount" label={t('common.amount')} />
      <TextField {...codeInput} isOptional name="accountRef" label={t('paybill.held.accountRef')} />
      <DateField
        control={form.control}
        name="paidAt"
        label={t('paybill.held.paidOn')}
        max={getToday()}
      />
    </FormSheet>
  );
}

export function DismissSheet({ held, onClose }: HeldReceiptSheetProps) {
  const { t } = useTranslation();
  const dismissal = useDismissHeldReceipt();

  async function dismissReceipt(reason: string) {
    await dismissal.mutateAsync({
      params: { path: { held_receipt_id: held.id } },
      body: { reason },
    });
    showToast(t('paybill.held.dismissed'));
  }

  return (
    <ReasonSheet
      isDestructive
      title={t('paybill.held.dismissTitle')}
      message={t('paybill.held.dismissMessage')}
      confirmLabel={t('paybill.held.dismiss')}
      onConfirm={dismissReceipt}
      onClose={onClose}
    />
  );
}
