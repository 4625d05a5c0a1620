import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { formatInstant } from '@/lib/dates';
import { formatCount } from '@/lib/money';
import { Card, Column, getStateTone, ProgressBar, Row, StateBadge, Text } from '@/ui';

interface SmsBatchCardProps {
  batch: Schemas['SmsBatchSummary'];
  onPress?: () => void;
}

export function SmsBatchCard({ batch, onPress }: SmsBatchCardProps) {
  const { t } = useTranslation();
  const { recipientCount, queuedCount } = batch;
  const counts = [
    { status: 'queued', count: queuedCount },
    { status: 'sent', count: batch.sentCount },
    { status: 'delivered', count: batch.deliveredCount },
    { status: 'failed', count: batch.failedCount },
  ] as const;
  return (
    <Card onPress={onPress}>
      <Row gap="sm" align="flex-start">
        <Column isFlexible>
          <Text variant="subheading">{t('messaging.bulk.clients', { count: recipientCount })}</Text>
          <Text variant="caption" color="muted">
            {formatInstant(batch.createdAt)}
          </Text>
        </Column>
        <StateBadge state={queuedCount > 0 ? 'running' : 'completed'} />
      </Row>
      <Text variant="secondary" color="muted" numberOfLines={onPress ? 2 : undefined}>
        {batch.body}
      </Text>
      <ProgressBar label={t('messaging.bulk.progress')} ratio={1 - queuedCount / recipientCount} />
      <Row gap="sm" align="flex-start" justify="space-between">
        {counts.map(({ status, count }) => (
          <Column key={status}>
            <Text isTabular variant="subheading" color={count ? getStateTone(status) : 'muted'}>
              {formatCount(count)}
            </Text>
            <Text variant="caption" color="muted">
              {t(`states.${status}`)}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
