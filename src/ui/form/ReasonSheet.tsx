import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { noteSchema } from '@/lib/validation';
import { Text } from '../primitives/Text';
import { FormSheet } from './FormSheet';
import { TextField } from './TextField';
import { useZodForm } from './useZodForm';

const schema = z.object({ reason: noteSchema });

interface ReasonSheetProps {
  title: string;
  subtitle?: string;
  /** What the action does. */
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** The sheet closes when this resolves. */
  onConfirm: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

/** Confirms an action that the audit log records with a reason. */
export function ReasonSheet({ message, confirmLabel, onConfirm, ...sheet }: ReasonSheetProps) {
  const { t } = useTranslation();
  const form = useZodForm(schema, { reason: '' });
  return (
    <FormSheet
      {...sheet}
      form={form}
      submitLabel={confirmLabel}
      onSubmit={({ reason }) => onConfirm(reason).then(sheet.onClose)}
    >
      <Text color="muted">{message}</Text>
      <TextField control={form.control} name="reason" label={t('common.reason')} multiline />
    </FormSheet>
  );
}
