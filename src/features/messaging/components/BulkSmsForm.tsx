import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormScreen, useZodForm } from '@/ui';
import { usePreviewBulkSms } from '../api';
import { smsBodySchema } from '../smsBody';
import { BulkSmsGroupField, type BulkSmsGroup } from './BulkSmsGroupField';
import { BulkSmsReviewSheet, type BulkSmsReview } from './BulkSmsReviewSheet';
import { SmsBodyField } from './SmsBodyField';
import { SmsNotConfiguredNotice } from './SmsNotConfiguredNotice';
import { ExampleSmsPreview } from './SmsPreview';
import { TemplateChips } from './TemplateChips';

const schema = z.object({ body: smsBodySchema });

export function BulkSmsForm({ onQueued }: { onQueued: (batchId: string) => void }) {
  const { t } = useTranslation();
  const form = useZodForm(schema, { body: '' });
  const previewRequest = usePreviewBulkSms();
  const [group, setGroup] = useState<BulkSmsGroup>({ audience: 'overdue' });
  const [review, setReview] = useState<BulkSmsReview | null>(null);

  async function openReview({ body }: z.output<typeof schema>) {
    const draft = { ...group, body };
    setReview({ draft, preview: await previewRequest.mutateAsync({ body: draft }) });
  }

  return (
    <FormScreen
      title={t('messaging.bulk.title')}
      form={form}
      submitLabel={t('messaging.bulk.review')}
      onSubmit={openReview}
    >
      <SmsNotConfiguredNotice />
      <BulkSmsGroupField group={group} onChange={setGroup} />
      <TemplateChips onSelect={body => form.setValue('body', body, { shouldValidate: true })} />
      <SmsBodyField
        control={form.control}
        name="body"
        renderPreview={body => <ExampleSmsPreview body={body} />}
      />
      {review && (
        <BulkSmsReviewSheet {...review} onQueued={onQueued} onClose={() => setReview(null)} />
      )}
    </FormScreen>
  );
}
