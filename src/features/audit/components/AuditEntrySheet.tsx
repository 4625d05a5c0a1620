import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { formatInstant } from '@/lib/dates';
import { Button, Card, Column, KeyValue, Sheet, Text } from '@/ui';
import { describeAction, describeField, describeValue } from '../wording';

interface AuditEntrySheetProps {
  entry: Schemas['AuditEntry'];
  /** Undefined when the log already shows only this record. */
  onShowHistory?: () => void;
  onClose: () => void;
}

export function AuditEntrySheet({ entry, onShowHistory, onClose }: AuditEntrySheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={describeAction(entry.action)}
      subtitle={entry.recordName ?? undefined}
      onClose={onClose}
      actions={
        onShowHistory && (
          <Button
            variant="tinted"
            icon="history"
            label={t('audit.showHistory')}
            onPress={onShowHistory}
          />
        )
      }
    >
      <Column gap="sm">
        <KeyValue label={t('audit.who')} value={entry.userName ?? t('audit.system')} />
        <KeyValue label={t('audit.when')} value={formatInstant(entry.at)} />
      </Column>
      {entry.changes.map(
        change => change.oldValue && <ReplacedValue key={change.field} change={change} />,
      )}
      <AddedValues changes={entry.changes.filter(change => !change.oldValue)} />
    </Sheet>
  );
}

function ReplacedValue({ change }: { change: Schemas['AuditFieldChange'] }) {
  const { t } = useTranslation();
  return (
    <Card isInset>
      <Text weight="semibold">{describeField(change.field)}</Text>
      <KeyValue
        label={t('audit.before')}
        color="muted"
        value={describeValue(change.kind, change.oldValue)}
      />
      <KeyValue label={t('audit.after')} value={describeValue(change.kind, change.newValue)} />
    </Card>
  );
}

function AddedValues({ changes }: { changes: Schemas['AuditFieldChange'][] }) {
  if (changes.length === 0) {
    return null;
  }
  return (
    <Card isInset>
      {changes.map(({ field, kind, newValue }) => (
        <KeyValue key={field} label={describeField(field)} value={describeValue(kind, newValue)} />
      ))}
    </Card>
  );
}
