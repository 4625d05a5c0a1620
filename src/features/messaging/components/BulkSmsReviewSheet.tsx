import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { formatCount } from '@/lib/money';
import { Card, ConfirmationSheet, KeyValue, Notice, Section, Sheet } from '@/ui';
import { useSendBulkSms } from '../api';
import { SmsBubble } from './SmsPreview';

export interface BulkSmsReview {
  draft: Schemas['BulkSmsDraft'];
  preview: Schemas['BulkSmsPreview'];
}

interface BulkSmsReviewSheetProps extends BulkSmsReview {
  onQueued: (batchId: string) => void;
  onClose: () => void;
}

export function BulkSmsReviewSheet({ draft, preview, onQueued, onClose }: BulkSmsReviewSheetProps) {
  const { t } = useTranslation();
  const sending = useSendBulkSms();
  const subtitle = t(`messaging.audiences.${draft.audience}`);

  async function sendBulkSms() {
    const body = { ...draft, maxRecipientCount: preview.recipientCount };
    onQueued((await sending.mutateAsync({ body })).id);
  }

  if (!preview.firstMessage) {
    return (
      <Sheet title={t('messaging.bulk.noRecipients')} subtitle={subtitle} onClose={onClose}>
        <Counts preview={preview} />
        <Notice tone="warning" message={t('messaging.errors.sms_no_recipients')} />
      </Sheet>
    );
  }
  return (
    <ConfirmationSheet
      title={t('messaging.bulk.reviewTitle')}
      subtitle={subtitle}
      confirmLabel={t('messaging.bulk.confirm', { count: preview.recipientCount })}
      onConfirm={sendBulkSms}
      onClose={onClose}
    >
      <Counts preview={preview} />
      <Section title={t('messaging.bulk.firstMessage')}>
        <SmsBubble text={preview.firstMessage.text} />
      </Section>
    </ConfirmationSheet>
  );
}

function Counts({ preview }: Pick<BulkSmsReview, 'preview'>) {
  const { t } = useTranslation();
  const skippedCounts = (['unreachableCount', 'withoutLoanCount'] as const).filter(
    name => preview[name] > 0,
  );
  return (
    <Card isInset>
      <KeyValue
        isTotal
        label={t('messaging.bulk.recipientCount')}
        value={formatCount(preview.recipientCount)}
      />
      <KeyValue
        label={t('messaging.bulk.segmentCount')}
        value={formatCount(preview.segmentCount)}
      />
      {skippedCounts.map(name => (
        <KeyValue
          key={name}
          label={t(`messaging.bulk.${name}`)}
          value={formatCount(preview[name])}
        />
      ))}
    </Card>
  );
}
