import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { emailSchema } from '@/lib/validation';
import { ChoiceField, EmailField, FormSheet, showToast, useZodForm } from '@/ui';
import type { ExportSource } from '../exportSources';

const schema = z.object({ recipient: emailSchema, format: z.enum(['pdf', 'csv']) });

export function EmailSheet({ source, onClose }: { source: ExportSource; onClose: () => void }) {
  const { t } = useTranslation();
  const form = useZodForm(schema, { recipient: '', format: 'pdf' });

  async function sendEmail(values: z.output<typeof schema>) {
    await source.sendEmail(values);
    showToast(t('reports.export.queued', { recipient: values.recipient }));
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title={t('reports.export.email')}
      subtitle={source.title}
      submitLabel={t('reports.export.send')}
      onSubmit={sendEmail}
      onClose={onClose}
    >
      <EmailField control={form.control} name="recipient" label={t('reports.export.recipient')} />
      <ChoiceField
        control={form.control}
        name="format"
        label={t('reports.export.format')}
        options={[
          { value: 'pdf', label: t('reports.export.pdf') },
          { value: 'csv', label: t('reports.export.csv') },
        ]}
      />
    </FormSheet>
  );
}
