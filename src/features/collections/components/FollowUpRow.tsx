import { StyleSheet } from 'react-native';
import type { Schemas } from '@/api/types';
import { formatInstant } from '@/lib/dates';
import { spacing } from '@/theme';
import { Avatar, Column, Row, Text } from '@/ui';
import { PromiseLine } from './PromiseLine';

interface FollowUpRowProps {
  followUp: Schemas['FollowUpSummary'];
  /** For a list that spans several loans. */
  showsLoan?: boolean;
}

export function FollowUpRow({ followUp, showsLoan }: FollowUpRowProps) {
  const time = formatInstant(followUp.createdAt);
  return (
    <Row align="flex-start" style={styles.row}>
      <Avatar name={followUp.userName} size={36} />
      <Column isFlexible gap="sm">
        <Column>
          <Text weight="semibold">{followUp.userName}</Text>
          <Text variant="caption" color="muted">
            {showsLoan ? `${time} · ${followUp.accountNo}` : time}
          </Text>
        </Column>
        <Text>{followUp.note}</Text>
        <PromiseLine followUp={followUp} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { padding: spacing.md + 2 } });
