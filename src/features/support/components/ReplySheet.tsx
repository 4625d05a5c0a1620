import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Schemas } from '@/api/types';
import { noteSchema } from '@/lib/validation';
import { FormSheet, showToast, TextField, useZodForm } from '@/ui';
import { useReplyToTicket } from '../api';

const schema = z.object({ body: noteSchema });

interface ReplySheetProps {
  ticket: Schemas['TicketDetail'];
  onClose: () => void;
}

export function ReplySheet({ ticket, onClose }: ReplySheetProps) {
  const { t } = useTranslation();
  const replyToTicket = useReplyToTicket();
  const form = useZodForm(schema, { body: '' });
  return (
    <FormSheet
      title={t('support.reply')}
      subtitle={ticket.subject}
      form={form}
      submitLabel={t('support.sendReply')}
      onClose={onClose}
      onSubmit={async body => {
        await replyToTicket.mutateAsync({ params: { path: { ticket_id: ticket.id } }, body });
        showToast(t('support.replySent'));
        onClose();
      }}
    >
      <TextField control={form.control} name="body" label={t('support.message')} multiline />
    </FormSheet>
  );
}
