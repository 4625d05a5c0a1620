import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '@/theme';
import { Money } from '../primitives/Money';
import { Column, Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { Card } from './Card';

export interface RecordRowProps {
  /** An Avatar or an IconTile. */
  leading?: ReactNode;
  title: string;
  subtitle?: string;
  amount?: string;
  amountColor?: ColorName;
  badge?: ReactNode;
  onPress?: () => void;
}

/** One record in two lines, for a RowGroup. */
export function RecordRow(props: RecordRowProps) {
  const { leading, title, subtitle, amount, amountColor, badge, onPress } = props;
  const content = (
    <Row>
      {leading}
      <Column isFlexible gap="xs">
        <Row gap="sm" align="flex-start" justify="space-between">
          <Text weight="semibold" numberOfLines={2}>
            {title}
          </Text>
          {amount !== undefined && <Money amount={amount} color={amountColor} />}
        </Row>
        {(!!subtitle || amount !== undefined) && (
          <Row gap="sm" justify="space-between">
            <Text variant="secondary" color="muted" numberOfLines={2}>
              {subtitle}
            </Text>
            {amount !== undefined && badge}
          </Row>
        )}
      </Column>
      {amount === undefined && badge}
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

/** A RecordRow on its own card, for a PagedList. `children` form a footer with its own controls. */
export function RecordCard({ children, ...row }: RecordRowProps & { children?: ReactNode }) {
  return (
    <Card style={styles.card}>
      <RecordRow {...row} />
      {!!children && <View style={styles.footer}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 64, justifyContent: 'center', padding: spacing.md + 2 },
  card: { padding: 0, gap: 0 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.md + 2, paddingBottom: spacing.md },
});
