import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useUploadAttachment } from '@/features/files/api';
import { attachmentSchema } from '@/features/files/attachment';
import { AttachmentField } from '@/features/files/components/AttachmentField';
import { noteSchema, requireText } from '@/lib/validation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { FormScreen, showToast, Text, TextField, useZodForm } from '@/ui';
import { useCreateTicket } from '../api';

const schema = z.object({
  subject: requireText(),
  body: noteSchema,
  screenshotPath: attachmentSchema,
});

export function TicketFormScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const uploadAttachment = useUploadAttachment();
  const createTicket = useCreateTicket();
  const form = useZodForm(schema, { subject: '', body: '', screenshotPath: null });

  async function sendTicket(values: z.output<typeof schema>) {
    const screenshotPath = await uploadAttachment(values.screenshotPath);
    const ticket = await createTicket.mutateAsync({ body: { ...values, screenshotPath } });
    showToast(t('support.ticketSent'));
    navigation.replace('Ticket', { ticketId: ticket.id });
  }

  return (
    <FormScreen
      title={t('support.newTicket')}
      form={form}
      submitLabel={t('support.sendTicket')}
      onSubmit={sendTicket}
    >
      <Text color="muted">{t('support.formIntroduction')}</Text>
      <TextField control={form.control} name="subject" label={t('support.subject')} />
      <TextField
        multiline
        control={form.control}
        name="body"
        label={t('support.message')}
        hint={t('support.messageHint')}
      />
      <AttachmentField
        isOptional
        control={form.control}
        name="screenshotPath"
        label={t('support.screenshot')}
      />
    </FormScreen>
  );
}
