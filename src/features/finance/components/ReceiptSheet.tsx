import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { LocalFile } from '@/device/Device';
import { useUploadAttachment } from '@/features/files/api';
import { AttachmentField } from '@/features/files/components/AttachmentField';
import { FormSheet, showToast, useZodForm } from '@/ui';
import { useAttachReceipt } from '../api';

const schema = z.object({
  receiptPath: z.custom<LocalFile | null>().refine(file => file !== null),
});

export function ReceiptSheet({ expenseId, onClose }: { expenseId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const attachReceipt = useAttachReceipt();
  const uploadAttachment = useUploadAttachment();
  const form = useZodForm(schema, { receiptPath: null });

  async function saveReceipt(values: z.output<typeof schema>) {
    const receiptPath = await uploadAttachment(values.receiptPath);
    await attachReceipt.mutateAsync({
      params: { path: { expense_id: expenseId } },
      body: { receiptPath },
    });
    showToast(t('finance.expenses.receiptAdded'));
    onClose();
  }

  return (
    <FormSheet
      title={t('finance.expenses.addReceipt')}
      form={form}
      onSubmit={saveReceipt}
      onClose={onClose}
    >
      <AttachmentField
        control={form.control}
        name="receiptPath"
        label={t('finance.expenses.receipt')}
      />
    </FormSheet>
  );
}
