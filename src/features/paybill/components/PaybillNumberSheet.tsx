import { t as translate } from 'i18next';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { requireText } from '@/lib/validation';
import { FormSheet, showToast, TextField, useZodForm } from '@/ui';
import { useUpdatePaybillSettings } from '../api';

const schema = z.object({
  paybill: requireText().regex(/^\d{5,7}$/, { error: () => translate('paybill.numberInvalid') }),
});

interface PaybillNumberSheetProps {
  paybill: string | null;
  onClose: () => void;
}

export function PaybillNumberSheet({ paybill, onClose }: PaybillNumberSheetProps) {
  const { t } = useTranslation();
  const update = useUpdatePaybillSettings();
  const form = useZodForm(schema, { paybill: paybill ?? '' });

  async function saveNumber(body: z.infer<typeof schema>) {
    await update.mutateAsync({ body });
    showToast(t('common.saved'));
    onClose();
  }

  return (
    <FormSheet title={t('paybill.title')} form={form} onSubmit={saveNumber} onClose={onClose}>
      <TextField
        control={form.control}
        name="paybill"
        label={t('paybill.number')}
        hint={t('paybill.numberHint')}
        inputMode="numeric"
        maxLength={7}
      />
    </FormSheet>
  );
}
