import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useBranches } from '@/features/branches/api';
import { DAYS_LATE_BANDS } from '@/features/collections/bands';
import { ChoiceField, FormScreen, useZodForm } from '@/ui';
import { usePreviewBulkSms } from '../api';
import { smsBodySchema } from '../smsBody';
import { BulkSmsReviewSheet, type BulkSmsReview } from './BulkSmsReviewSheet';
import { SmsBodyField } from './SmsBodyField';
import { SmsNotConfiguredNotice } from './SmsNotConfiguredNotice';
import { ExampleSmsPreview } from './SmsPreview';
import { TemplateChips } from './TemplateChips';

const AUDIENCES = [
  'overdue',
  'due_this_week',
  'open_loans',
  'no_open_loan',
  'all_clients',
] as const;

const schema = z.object({
  audience: z.enum(AUDIENCES),
  band: z.enum(['any', ...DAYS_LATE_BANDS]),
  branchId: z.string(),
  body: smsBodySchema,
});

export function BulkSmsForm({ onQueued }: { onQueued: (batchId: string) => void }) {
  const { t } = useTranslation();
  const form = useZodForm(schema, { audience: 'overdue', band: 'any', branchId: '', body: '' });
  const { control } = form;
  const isOverdue = useWatch({ control, name: 'audience' }) === 'overdue';
  const branches = useBranches().data ?? [];
  const previewBulkSms = usePreviewBulkSms();
  const [review, setReview] = useState<BulkSmsReview | null>(null);

  async function openReview({ audience, band, branchId, body }: z.output<typeof schema>) {
    const draft = {
      audience,
      band: isOverdue && band !== 'any' ? band : null,
      branchId: branchId || null,
      body,
    };
    setReview({ draft, preview: await previewBulkSms.mutateAsync({ body: draft }) });
  }

  return (
    <FormScreen
      title={t('messaging.bulk.title')}
      form={form}
      submitLabel={t('messaging.bulk.review')}
      onSubmit={openReview}
    >
      <SmsNotConfiguredNotice />
      <ChoiceField
        control={control}
        name="audience"
        label={t('messaging.bulk.audience')}
        options={AUDIENCES.map(value => ({ value, label: t(`messaging.audiences.${value}`) }))}
      />
      {isOverdue && (
        <ChoiceField
          control={control}
          name="band"
          label={t('messaging.bulk.band')}
          options={[
            { value: 'any', label: t('common.all') },
            ...DAYS_LATE_BANDS.map(value => ({ value, label: t(`collections.bands.${value}`) })),
          ]}
        />
      )}
      {branches.length > 1 && (
        <ChoiceField
          control={control}
          name="branchId"
          label={t('common.branch')}
          options={[
            { value: '', label: t('common.allBranches') },
            ...branches.map(branch => ({ value: branch.id, label: branch.name })),
          ]}
        />
      )}
      <TemplateChips onSelect={body => form.setValue('body', body, { shouldValidate: true })} />
      <SmsBodyField
        control={control}
        name="body"
        renderPreview={body => <ExampleSmsPreview body={body} />}
      />
      {review && (
        <BulkSmsReviewSheet {...review} onQueued={onQueued} onClose={() => setReview(null)} />
      )}
    </FormScreen>
  );
}
