import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { formatInstant } from '@/lib/dates';
import { formatPhone } from '@/lib/phone';
import { Card, ConfirmationSheet, getStateTone, KeyValue, Notice, Sheet, showToast } from '@/ui';
import { useResendSms } from '../api';
import { SmsBubble } from './SmsPreview';

interface SmsMessageSheetProps {
  message: Schemas['SmsMessageSummary'];
  onClose: () => void;
}

export function SmsMessageSheet({ message, onClose }: SmsMessageSheetProps) {
  const { t } = useTranslation();
  const resending = useResendSms();
  const sheet = { title: message.clientName, subtitle: formatPhone(message.phone), onClose };

  async function resendSms() {
    await resending.mutateAsync({ params: { path: { message_id: message.id } } });
    showToast(t('messaging.queued'));
  }

  return message.canResend ? (
    <ConfirmationSheet
      {...sheet}
      confirmLabel={t('messaging.log.resend')}
      cancelLabel={t('common.close')}
      onConfirm={resendSms}
    >
      <MessageDetails message={message} />
    </ConfirmationSheet>
  ) : (
    <Sheet {...sheet}>
      <MessageDetails message={message} />
    </Sheet>
  );
}

function MessageDetails({ message }: Pick<SmsMessageSheetProps, 'message'>) {
  const { t } = useTranslation();
  const { status, sentAt, failureReason, failureDetail } = message;
  return (
    <>
      <SmsBubble text={message.body} />
      <Card isInset>
        <KeyValue
          label={t('messaging.log.status')}
          value={t(`states.${status}`)}
          color={getStateTone(status)}
        />
        <KeyValue label={t('messaging.log.type')} value={t(`messaging.events.${message.event}`)} />
        <KeyValue label={t('messaging.log.createdAt')} value={formatInstant(message.createdAt)} />
        {!!sentAt && <KeyValue label={t('messaging.log.sentAt')} value={formatInstant(sentAt)} />}
        {message.attemptCount > 1 && (
          <KeyValue label={t('messaging.log.attempts')} value={String(message.attemptCount)} />
        )}
        {!!failureDetail && <KeyValue label={t('messaging.log.detail')} value={failureDetail} />}
      </Card>
      {failureReason && <Notice tone="danger" message={t(`messaging.failures.${failureReason}`)} />}
    </>
  );
}
