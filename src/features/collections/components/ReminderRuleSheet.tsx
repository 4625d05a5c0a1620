import { t as translate } from 'i18next';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Schemas } from '@/api/types';
import { requireInteger } from '@/lib/validation';
import { FormSheet, showToast, TextField, useZodForm } from '@/ui';
import { useUpdateReminderRule } from '../api';

const MAX_REMINDER_COUNT = 10;

function isValidDayList(days: number[]): boolean {
  const isInRange = (day: number) => Number.isInteger(day) && day >= 1 && day <= 365;
  return days.length <= MAX_REMINDER_COUNT && days.every(isInRange);
}

const schema = z.object({
  daysBefore: requireInteger(0, 30),
  daysAfter: z
    .string()
    .transform(text =>
      text
        .split(/[\s,]+/)
        .filter(Boolean)
        .map(Number),
    )
    .refine(isValidDayList, { error: () => translate('collections.reminders.daysAfterError') }),
});

interface ReminderRuleSheetProps {
  rule: Schemas['ReminderRuleSettings'];
  onClose: () => void;
}

export function ReminderRuleSheet({ rule, onClose }: ReminderRuleSheetProps) {
  const { t } = useTranslation();
  const update = useUpdateReminderRule();
  const form = useZodForm(schema, {
    daysBefore: String(rule.daysBefore),
    daysAfter: rule.daysAfter.join(', '),
  });

  async function saveRule(body: z.output<typeof schema>) {
    await update.mutateAsync({ body });
    showToast(t('common.saved'));
    onClose();
  }

  return (
    <FormSheet
      title={t('collections.reminders.days')}
      form={form}
      onSubmit={saveRule}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="daysBefore"
        inputMode="numeric"
        label={t('collections.reminders.daysBefore')}
        hint={t('collections.reminders.daysBeforeHint')}
      />
      {/* A numeric keypad has no comma on iOS. */}
      <TextField
        control={form.control}
        name="daysAfter"
        keyboardType="numbers-and-punctuation"
        label={t('collections.reminders.daysAfter')}
        hint={t('collections.reminders.daysAfterHint')}
      />
    </FormSheet>
  );
}
