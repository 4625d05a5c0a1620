import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '@/api/types';
import { spacing } from '@/theme';
import { Column, Money, Text } from '@/ui';

interface WorklistTotalProps {
  total: Schemas['WorklistTotal'] | undefined;
  kind: 'arrears' | 'due';
}

/** The sum of a worklist, above its rows. An empty list has none. */
export function WorklistTotal({ total, kind }: WorklistTotalProps) {
  const { t } = useTranslation();
  if (!total?.count) {
    return null;
  }
  return (
    <Column style={styles.total}>
      <Money variant="largeTitle" amount={total.amount} />
      <Text variant="secondary" color="muted">
        {t(`collections.totals.${kind}`, { count: total.count })}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ total: { paddingHorizontal: spacing.xs } });
