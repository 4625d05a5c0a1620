import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { formatTime } from '@/lib/dates';
import { Card, Column, IconTile, Row, Text } from '@/ui';
import { getEntityIcon } from '../entities';
import { describeAction, summarizeChanges } from '../wording';

interface AuditEntryCardProps {
  entry: Schemas['AuditEntry'];
  onPress: () => void;
}

export function AuditEntryCard({ entry, onPress }: AuditEntryCardProps) {
  const { t } = useTranslation();
  const userName = entry.userName ?? t('audit.system');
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
          {summarizeChanges(entry.changes).map(line => (
            <Text key={line} variant="secondary" numberOfLines={2}>
              {line}
            </Text>
          ))}
        </Column>
      </Row>
    </Card>
  );
}
