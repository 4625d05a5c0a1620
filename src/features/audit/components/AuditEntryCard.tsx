import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { formatTime } from '@/lib/dates';
import { Card, Column, IconTile, Row, Text } from '@/ui';
import { getEntityIcon } from '../entities';
import { describeAction, describeField, describeValue } from '../wording';

const MAX_PREVIEWED_CHANGES = 2;

interface AuditEntryCardProps {
  entry: Schemas['AuditEntry'];
  onPress: () => void;
}

export function AuditEntryCard({ entry, onPress }: AuditEntryCardProps) {
  const { t } = useTranslation();
  const userName = entry.userName ?? t('audit.system');
  const replacements = entry.changes.filter(change => change.oldValue && change.newValue);
  return (
    <Card onPress={onPress}>
      <Row align="flex-start">
        <IconTile name={getEntityIcon(entry.entity)} tone={entry.userId ? 'primary' : 'muted'} />
        <Column isFlexible gap="xs">
          <Row gap="sm" align="flex-start">
            <Column isFlexible>
              <Text weight="semibold">{describeAction(entry.action)}</Text>
            </Column>
            <Text isTabular variant="secondary" color="muted">
              {formatTime(entry.at)}
            </Text>
          </Row>
          <Text variant="secondary" color="muted" numberOfLines={2}>
            {[entry.recordName, t('audit.byUser', { name: userName })].filter(Boolean).join(' · ')}
          </Text>
          {replacements
            .slice(0, MAX_PREVIEWED_CHANGES)
            .map(({ field, kind, oldValue, newValue }) => (
              <Text key={field} variant="secondary" numberOfLines={2}>
                {`${describeField(field)}: ${describeValue(kind, oldValue)} → ${describeValue(kind, newValue)}`}
              </Text>
            ))}
        </Column>
      </Row>
    </Card>
  );
}
