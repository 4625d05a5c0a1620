import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatShortDate, type DateRange } from '@/lib/dates';
import { Button, Chip, DateRangeFilter, getPresetRange, Sheet } from '@/ui';

interface DateRangeChipProps {
  /** Undefined selects every date. */
  value: DateRange | undefined;
  onChange: (range: DateRange | undefined) => void;
}

export function DateRangeChip({ value, onChange }: DateRangeChipProps) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<DateRange | null>(null);

  function applyRange(range: DateRange | undefined) {
    setDraft(null);
    onChange(range);
  }

  return (
    <>
      <Chip
        opensPicker
        icon="calendar-blank-outline"
        label={
          value
            ? `${formatShortDate(value.from)} – ${formatShortDate(value.to)}`
            : t('audit.filters.anyDate')
        }
        onPress={() => setDraft(value ?? getPresetRange('thisMonth'))}
      />
      {draft && (
        <Sheet
          title={t('audit.filters.dates')}
          onClose={() => setDraft(null)}
          actions={
            <>
              <Button
                variant="plain"
                label={t('audit.filters.anyDate')}
                onPress={() => applyRange(undefined)}
              />
              <Button
                label={t('audit.filters.apply')}
                isDisabled={draft.to < draft.from}
                onPress={() => applyRange(draft)}
              />
            </>
          }
        >
          <DateRangeFilter value={draft} onChange={setDraft} />
        </Sheet>
      )}
    </>
  );
}
