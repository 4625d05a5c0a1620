import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { requireText } from '@/lib/validation';
import { FormSheet, showToast, TextField, useZodForm } from '@/ui';

const schema = z.object({ name: requireText() });

interface NameSheetProps {
  title: string;
  name?: string;
  onSave: (body: z.output<typeof schema>) => Promise<unknown>;
  onClose: () => void;
}

export function NameSheet({ title, name = '', onSave, onClose }: NameSheetProps) {
  const { t } = useTranslation();
  const form = useZodForm(schema, { name });

  async function saveName(body: z.output<typeof schema>) {
    await onSave(body);
    showToast(t('common.saved'));
    onClose();
  }

  return (
    <FormSheet title={title} form={form} onSubmit={saveName} onClose={onClose}>
      <TextField
        control={form.control}
        name="name"
        label={t('settings.name')}
        autoCapitalize="words"
      />
    </FormSheet>
  );
}
