import { StyleSheet, View } from 'react-native';
import { sizes, spacing, type ColorName } from '@/theme';
import { Column, Icon, Money, Text, Touchable } from '@/ui';

const CHEVRON_SIZE = 18;

interface StatementRowProps {
  label: string;
  description?: string;
  amount: string;
  amountColor?: ColorName;
  /** Small text under the amount. */
  amountCaption?: string;
  isTotal?: boolean;
  onPress?: () => void;
}

/** A line of a statement, for a RowGroup. A total lines up with the pressable rows above it. */
export function StatementRow(props: StatementRowProps) {
  const { label, description, amount, amountColor, amountCaption, isTotal, onPress } = props;
  const content = (
    <>
      <Column isFlexible>
        <Text weight={isTotal ? 'bold' : 'regular'}>{label}</Text>
        {!!description && (
          <Text isTabular variant="caption" color="muted">
            {description}
          </Text>
        )}
      </Column>
      <Column align="flex-end">
        <Money
          hidesCurrency
          amount={amount}
          color={amountColor}
          weight={isTotal ? 'bold' : 'medium'}
        />
        {!!amountCaption && (
          <Text isTabular variant="caption" color="muted">
            {amountCaption}
          </Text>
        )}
      </Column>
      {(onPress || isTotal) && (
        <View style={styles.chevron}>
          {onPress && <Icon name="chevron-right" size={CHEVRON_SIZE} color="muted" />}
        </View>
      )}
    </>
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
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  chevron: { width: CHEVRON_SIZE, marginLeft: -spacing.xs, marginRight: -spacing.sm },
});
