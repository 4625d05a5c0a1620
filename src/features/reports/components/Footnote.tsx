import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';
import { Text } from '@/ui';

/** Says how the figures above it were computed. */
export function Footnote({ children }: { children: string }) {
  return (
    <Text variant="caption" color="muted" style={styles.note}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: spacing.xs } });
