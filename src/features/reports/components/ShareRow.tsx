import { StyleSheet, View } from 'react-native';
import type { Schemas } from '@/api/types';
import { computeRatio, formatPercent } from '@/lib/money';
import { spacing, type ColorName } from '@/theme';
import { Column, Icon, Money, ProgressBar, Row, Text, Touchable } from '@/ui';

interface ShareRowProps {
  label: string;
  /** The count with its noun, such as "3 loans". */
  countLabel: string;
  subtotal: Pick<Schemas['DaySubtotal'], 'amount' | 'sharePct'>;
  color?: ColorName;
  onPress?: () => void;
}

/** An amount with a bar for its share of the total, for a RowGroup. */
export function ShareRow({ label, countLabel, subtotal, color, onPress }: ShareRowProps) {
  const content = (
    <Row gap="sm">
      <Column isFlexible gap="sm">
        <Column>
          <Row align="flex-start" justify="space-between">
            <Text weight="medium">{label}</Text>
            <Money amount={subtotal.amount} />
          </Row>
          <Row justify="space-between">
            <Text variant="caption" color="muted">
              {countLabel}
            </Text>
            <Text isTabular variant="caption" color="muted">
              {formatPercent(subtotal.sharePct)}
            </Text>
          </Row>
        </Column>
        <ProgressBar label={label} color={color} ratio={computeRatio(subtotal.sharePct, '100')} />
      </Column>
      {onPress && <Icon name="chevron-right" size={18} color="muted" />}
    </Row>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md + 2 },
});
