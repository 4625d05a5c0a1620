import { useTranslation } from 'react-i18next';
import { useUsers } from '@/features/settings/api';
import { Chip, ChipBar, listItems, PickerChip } from '@/ui';
import type { AuditFilter } from '../api';
import { DateRangeChip } from './DateRangeChip';

const MAX_USER_COUNT = 500;

interface AuditFilterBarProps {
  filter: AuditFilter;
  /** The name of the record that `filter.entityId` selects. */
  recordName?: string | null;
  onChange: (changes: AuditFilter) => void;
}

export function AuditFilterBar({ filter, recordName, onChange }: AuditFilterBarProps) {
  const { t } = useTranslation();
  const users = listItems(useUsers({ limit: MAX_USER_COUNT }).data);
  const entityLabels = Object.entries(t('audit.entities', { returnObjects: true }));
  const { from, to } = filter;
  return (
    <ChipBar>
      {filter.entityId ? (
        <Chip
          isSelected
          icon="close"
          label={recordName ?? t('audit.filters.oneRecord')}
          onPress={() => onChange({ entityId: undefined })}
        />
      ) : (
        <PickerChip
          title={t('audit.filters.record')}
          options={[
            { value: undefined, label: t('audit.filters.allRecords') },
            ...entityLabels.map(([value, label]) => ({ value, label })),
          ]}
          value={filter.entity}
          onChange={entity => onChange({ entity })}
        />
      )}
      <PickerChip
        title={t('audit.filters.user')}
        options={[
          { value: undefined, label: t('audit.filters.everyone') },
          ...users.map(user => ({
            value: user.id,
            label: user.name,
            description: t(`roles.${user.role}`),
          })),
        ]}
        value={filter.userId}
        onChange={userId => onChange({ userId })}
      />
      <DateRangeChip
        value={from && to ? { from, to } : undefined}
        onChange={range => onChange({ from: range?.from, to: range?.to })}
      />
    </ChipBar>
  );
}
