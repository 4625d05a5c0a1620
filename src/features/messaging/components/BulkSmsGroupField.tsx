import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { BranchFilter } from '@/features/branches/components/BranchFilter';
import { DAYS_LATE_BANDS } from '@/features/collections/bands';
import { Field, PickerChip, Row } from '@/ui';

const AUDIENCES = [
  'overdue',
  'due_this_week',
  'open_loans',
  'no_open_loan',
  'all_clients',
] as const satisfies Schemas['SmsAudience'][];

export type BulkSmsGroup = Omit<Schemas['BulkSmsDraft'], 'body'>;

interface BulkSmsGroupFieldProps {
  group: BulkSmsGroup;
  onChange: (group: BulkSmsGroup) => void;
}

export function BulkSmsGroupField({ group, onChange }: BulkSmsGroupFieldProps) {
  const { t } = useTranslation();
  return (
    <Field label={t('messaging.bulk.audience')}>
      <Row wraps gap="sm" style={{ rowGap: 0 }}>
        <PickerChip
          title={t('messaging.bulk.audience')}
          icon="account-group-outline"
          value={group.audience}
          onChange={audience => onChange({ audience, branchId: group.branchId })}
          options={AUDIENCES.map(value => ({ value, label: t(`messaging.audiences.${value}`) }))}
        />
        {group.audience === 'overdue' && (
          <PickerChip
            title={t('messaging.bulk.band')}
            icon="clock-outline"
            value={group.band}
            onChange={band => onChange({ ...group, band })}
            options={[
              { value: undefined, label: t('messaging.bulk.anyBand') },
              ...DAYS_LATE_BANDS.map(value => ({ value, label: t(`collections.bands.${value}`) })),
            ]}
          />
        )}
        <BranchFilter
          value={group.branchId ?? undefined}
          onChange={branchId => onChange({ ...group, branchId })}
        />
      </Row>
    </Field>
  );
}
