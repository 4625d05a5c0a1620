import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { formatInstant, formatRelativeDate } from '@/lib/dates';
import { createThemedStyles, spacing, type Tone } from '@/theme';
import { Card, Column, IconTile, Money, QueryView, Row, Text, type IconName } from '@/ui';
import { useLoanActivity } from '../../api';

const appearancesByKind: Record<Schemas['ActivityKind'], { name: IconName; tone: Tone }> = {
  applied: { name: 'file-edit-outline', tone: 'muted' },
  approved: { name: 'check', tone: 'info' },
  rejected: { name: 'close', tone: 'danger' },
  disbursed: { name: 'cash-fast', tone: 'primary' },
  imported: { name: 'tray-arrow-down', tone: 'muted' },
  installment_missed: { name: 'calendar-alert', tone: 'danger' },
  payment_received: { name: 'arrow-bottom-left', tone: 'success' },
  payment_reversed: { name: 'undo', tone: 'danger' },
  payment_moved: { name: 'swap-horizontal', tone: 'warning' },
  penalty_waived: { name: 'hand-heart-outline', tone: 'warning' },
  credit_refunded: { name: 'cash-refund', tone: 'warning' },
  credit_moved: { name: 'swap-horizontal', tone: 'warning' },
  written_off: { name: 'file-cancel-outline', tone: 'danger' },
  closed: { name: 'flag-checkered', tone: 'success' },
};

export function ActivityTimeline({ loanId }: { loanId: string }) {
  const query = useLoanActivity(loanId);
  return (
    <QueryView query={query}>
      {({ items }) => (
        <Card>
          <Column>
            {items.map((entry, index) => (
              <TimelineEntry key={index} entry={entry} isLast={index === items.length - 1} />
            ))}
          </Column>
        </Card>
      )}
    </QueryView>
  );
}

interface TimelineEntryProps {
  entry: Schemas['LoanActivityEntry'];
  isLast: boolean;
}

function TimelineEntry({ entry, isLast }: TimelineEntryProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { kind, method } = entry;
  const time =
    kind === 'installment_missed' ? formatRelativeDate(entry.date) : formatInstant(entry.at);
  const methodName =
    method && t(method === 'credit' ? 'loans.activity.movedCredit' : `cashAccounts.${method}`);
  const lines = [
    [time, entry.userName],
    [methodName, entry.reference],
  ].map(parts => parts.filter(Boolean).join(' · '));

  return (
    <Row align="stretch">
      <Column align="center">
        <IconTile {...appearancesByKind[kind]} size={32} />
        {!isLast && <View style={styles.connector} />}
      </Column>
      <Column isFlexible style={!isLast && styles.spaced}>
        <Row gap="sm" align="flex-start" justify="space-between">
          <Text weight="semibold">
            {t(`loans.activity.kinds.${kind}`, { no: entry.installmentNo })}
          </Text>
          {entry.amount && <Money amount={entry.amount} />}
        </Row>
        {lines.filter(Boolean).map(line => (
          <Text key={line} variant="secondary" color="muted">
            {line}
          </Text>
        ))}
        {!!entry.note && <Text variant="secondary">{entry.note}</Text>}
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  connector: { flex: 1, width: 2, marginVertical: spacing.xs, backgroundColor: colors.border },
  spaced: { paddingBottom: spacing.lg },
}));
