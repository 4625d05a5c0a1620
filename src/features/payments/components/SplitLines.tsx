import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '@/api/types';
import { formatMoney, isZero } from '@/lib/money';
import { radii, spacing, useTheme, type ColorName } from '@/theme';
import { Column, KeyValue, Row } from '@/ui';

type Split = Schemas['PaymentSplit'];

/** In the order in which a payment is applied. */
const parts: { name: keyof Split; color: ColorName }[] = [
  { name: 'penalty', color: 'danger' },
  { name: 'interest', color: 'info' },
  { name: 'principal', color: 'primary' },
  { name: 'recovery', color: 'success' },
  { name: 'shortfall', color: 'warning' },
  { name: 'credit', color: 'muted' },
];

/** A bar and one line for each part of the loan that a payment settled. */
export function SplitLines({ split }: { split: Split }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const paidParts = parts.filter(({ name }) => !isZero(split[name]));
  return (
    <Column gap="sm">
      <View aria-hidden style={styles.bar}>
        {paidParts.map(({ name, color }) => (
          <View
            key={name}
            style={[styles.segment, { flex: Number(split[name]), backgroundColor: colors[color] }]}
          />
        ))}
      </View>
      {paidParts.map(({ name, color }) => (
        <Row key={name} gap="sm">
          <View style={[styles.dot, { backgroundColor: colors[color] }]} />
          <Column isFlexible>
            <KeyValue label={t(`payments.split.${name}`)} value={formatMoney(split[name])} />
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, marginVertical: spacing.xs },
  segment: { height: spacing.sm, minWidth: spacing.sm, borderRadius: radii.pill },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
});
