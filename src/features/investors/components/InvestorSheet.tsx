import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Schemas } from '@/api/types';
import { phoneSchema, requireText } from '@/lib/validation';
import { FormSheet, PhoneField, showToast, TextField, useZodForm } from '@/ui';
import { useCreateInvestor, useUpdateInvestor } from '../api';

const schema = z.object({ name: requireText(), phone: phoneSchema });

interface InvestorSheetProps {
  /** Undefined adds an investor. */
  investor?: Schemas['InvestorSummary'];
  onCreated?: (investorId: string) => void;
  onClose: () => void;
}

export function InvestorSheet({ investor, onCreated, onClose }: InvestorSheetProps) {
  const { t } = useTranslation();
  const createInvestor = useCreateInvestor();
  const updateInvestor = useUpdateInvestor();
  const form = useZodForm(schema, { name: investor?.name ?? '', phone: investor?.phone ?? '' });

  async function saveInvestor(body: z.output<typeof schema>) {
    if (investor) {
      await updateInvestor.mutateAsync({ params: { path: { investor_id: investor.id } }, body });
    } else {
      const { id } = await createInvestor.mutateAsync({ body });
      onCreated?.(id);
    }
    showToast(t('common.saved'));
    onClose();
  }

  return (
    <FormSheet
      title={t(investor ? 'investors.edit' : 'investors.add')}
      form={form}
      onSubmit={saveInvestor}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('investors.name')}
        autoCapitalize="words"
      />
      <PhoneField control={form.control} name="phone" label={t('investors.phone')} />
    </FormSheet>
  );
}
