import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { z } from 'zod';
import { getToday } from '@/lib/dates';
import { allowEmpty, amountSchema, noteSchema } from '@/lib/validation';
import { useSendOrSaveDraft } from '@/offline/useSendOrSaveDraft';
import {
  AmountField,
  Chip,
  ChipBar,
  Column,
  DateField,
  FormSheet,
  showToast,
  TextField,
  useZodForm,
} from '@/ui';
import { useCreateFollowUp } from '../api';

const COMMON_NOTES = ['called', 'noAnswer', 'phoneOff', 'visited'] as const;

const schema = z.object({
  note: noteSchema,
  promiseDate: allowEmpty(z.string()),
  promiseAmount: allowEmpty(amountSchema),
});

interface FollowUpSheetProps {
  loanId: string;
  /** Names the client and the loan. */
  subtitle?: string;
  onClose: () => void;
}

export function FollowUpSheet({ loanId, subtitle, onClose }: FollowUpSheetProps) {
  const { t } = useTranslation();
  const form = useZodForm(schema, { note: '', promiseDate: '', promiseAmount: '' });
  const { control } = form;
  const hasPromise = useWatch({ control, name: 'promiseDate' }) !== '';
  const creation = useCreateFollowUp();
  const sendOrSaveDraft = useSendOrSaveDraft();
  const [id] = useState(() => generateUuid());

  function appendToNote(sentence: string) {
    const note = `${form.getValues('note').trim()} ${sentence}. `.trimStart();
    form.setValue('note', note, { shouldDirty: true, shouldValidate: true });
  }

  async function saveFollowUp({ note, promiseDate, promiseAmount }: z.output<typeof schema>) {
    const promise = promiseDate ? { promiseDate, promiseAmount } : {};
    const body = { id, loanId, note, ...promise };
    const values = { ...body, createdAt: new Date().toISOString() };
    const followUp = await sendOrSaveDraft(
      { id, type: 'follow_up', title: subtitle ?? t('sync.types.follow_up'), values },
      () => creation.mutateAsync({ body }),
    );
    showToast(t(followUp ? 'collections.followUps.saved' : 'sync.draftSaved'));
    onClose();
  }

  return (
    <FormSheet
      worksOffline
      title={t('collections.followUps.add')}
      subtitle={subtitle}
      form={form}
      onSubmit={saveFollowUp}
      onClose={onClose}
    >
      <Column gap="xs">
        <TextField
          multiline
          control={control}
          name="note"
          label={t('common.note')}
          placeholder={t('collections.followUps.notePlaceholder')}
        />
        <ChipBar>
          {COMMON_NOTES.map(name => {
            const sentence = t(`collections.followUps.commonNotes.${name}`);
            return <Chip key={name} label={sentence} onPress={() => appendToNote(sentence)} />;
          })}
        </ChipBar>
      </Column>
      <DateField
        isOptional
        control={control}
        name="promiseDate"
        label={t('collections.followUps.promiseDate')}
        min={getToday()}
      />
      {hasPromise && (
        <AmountField
          isOptional
          control={control}
          name="promiseAmount"
          label={t('collections.followUps.promiseAmount')}
          hint={t('collections.followUps.promiseAmountHint')}
        />
      )}
    </FormSheet>
  );
}
