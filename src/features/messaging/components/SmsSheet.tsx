import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Schemas } from '@/api/types';
import { formatPhone } from '@/lib/phone';
import { FormSheet, Sheet, showToast, useZodForm } from '@/ui';
import { useSendClientSms, useSmsSettings } from '../api';
import { smsBodySchema } from '../smsBody';
import { SmsBodyField } from './SmsBodyField';
import { SmsNotConfiguredNotice } from './SmsNotConfiguredNotice';
import { ClientSmsPreview } from './SmsPreview';
import { TemplateChips } from './TemplateChips';

const schema = z.object({ body: smsBodySchema });

export type SmsRecipient = Pick<Schemas['ClientDetail'], 'id' | 'fullName' | 'phone'>;

interface SmsSheetProps {
  client: SmsRecipient;
  /** The loan whose figures fill the placeholders. By default, the one that is due earliest. */
  loanId?: string;
  onClose: () => void;
}

export function SmsSheet({ client, loanId, onClose }: SmsSheetProps) {
  const { t } = useTranslation();
  const form = useZodForm(schema, { body: '' });
  const sending = useSendClientSms();
  const settings = useSmsSettings();
  const sheet = {
    title: t('messaging.sendSms'),
    subtitle: `${client.fullName} · ${formatPhone(client.phone)}`,
    onClose,
  };

  async function sendSms({ body }: z.output<typeof schema>) {
    await sending.mutateAsync({ body: { clientId: client.id, loanId, body } });
    showToast(t('messaging.queued'));
    onClose();
  }

  // The settings are fetched once and then saved, so only the first SMS waits for them.
  if (settings.isPending) {
    return null;
  }
  if (settings.data?.isConfigured === false) {
    return (
      <Sheet {...sheet}>
        <SmsNotConfiguredNotice />
      </Sheet>
    );
  }
  return (
    <FormSheet {...sheet} form={form} submitLabel={t('messaging.send')} onSubmit={sendSms}>
      <TemplateChips onSelect={body => form.setValue('body', body, { shouldValidate: true })} />
      <SmsBodyField
        control={form.control}
        name="body"
        renderPreview={body => (
          <ClientSmsPreview clientId={client.id} loanId={loanId} body={body} />
        )}
      />
    </FormSheet>
  );
}
