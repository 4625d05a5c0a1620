import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '@/api/types';
import { formatInstant } from '@/lib/dates';
import { spacing } from '@/theme';
import { Column, Row, StateBadge, Text, Touchable } from '@/ui';

interface SmsMessageRowProps {
  message: Schemas['SmsMessageSummary'];
  /** For a list of one client's messages, where the event is the title. */
  hidesClient?: boolean;
  onPress: () => void;
}

export function SmsMessageRow({ message, hidesClient, onPress }: SmsMessageRowProps) {
  const { t } = useTranslation();
  const event = t(`messaging.events.${message.event}`);
  const time = formatInstant(message.createdAt);
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Row gap="sm" align="flex-start">
        <Column isFlexible>
          <Text weight="semibold" numberOfLines={2}>
            {hidesClient ? event : message.clientName}
          </Text>
          <Text variant="caption" color="muted">
            {hidesClient ? time : `${event} · ${time}`}
          </Text>
        </Column>
        <StateBadge state={message.status} />
      </Row>
      <Text variant="secondary" color="muted" numberOfLines={2}>
        {message.body}
      </Text>
      {message.failureReason && (
        <Text variant="secondary" weight="medium" color="danger">
          {t(`messaging.failures.${message.failureReason}`)}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { gap: spacing.sm, padding: spacing.md + 2 } });
