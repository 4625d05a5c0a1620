import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '@/lib/money';
import { radii, spacing, useTheme, type Tone } from '@/theme';
import { Text } from '../primitives/Text';

const tonesByState = {
  absent: 'danger',
  active: 'success',
  answered: 'success',
  approved: 'info',
  blacklisted: 'danger',
  broken: 'danger',
  closed: 'muted',
  completed: 'success',
  delivered: 'success',
  draft: 'warning',
  due: 'info',
  failed: 'danger',
  half_day: 'warning',
  held: 'warning',
  inactive: 'muted',
  kept: 'success',
  late: 'danger',
  leave: 'info',
  matched: 'success',
  open: 'warning',
  overdue: 'danger',
  paid: 'success',
  pending: 'warning',
  present: 'success',
  queued: 'warning',
  refunded: 'muted',
  rejected: 'muted',
  reversed: 'danger',
  running: 'info',
  sent: 'info',
  unmatched: 'warning',
  voided: 'muted',
  written_off: 'muted',
} as const satisfies Record<string, Tone>;

export type RecordState = keyof typeof tonesByState;

export function getStateTone(state: RecordState): Tone {
  return tonesByState[state];
}

export function Badge({ label, tone }: { label: string; tone: Tone }) {
  const { colors, tints } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tints[tone] }]}>
      <View style={[styles.dot, { backgroundColor: colors[tone] }]} />
      <Text variant="caption" weight="semibold" color={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

/** The one mapping from the state of any record to its color and word. */
export function StateBadge({ state }: { state: RecordState }) {
  const { t } = useTranslation();
  return <Badge label={t(`states.${state}`)} tone={tonesByState[state]} />;
}

export function CountBadge({ count }: { count: number }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.count, { backgroundColor: colors.warning }]}>
      <Text variant="caption" weight="bold" color="onPrimary" align="center">
        {formatCount(count)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
  dot: { width: 6, height: 6, borderRadius: radii.pill },
  count: { minWidth: 20, paddingHorizontal: 6, paddingVertical: 2, borderRadius: radii.pill },
});
