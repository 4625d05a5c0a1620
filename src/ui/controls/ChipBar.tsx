import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '@/theme';
import { Chip } from './Chip';
import type { SelectorProps } from './Option';

/** Scrolls sideways from edge to edge. It expects a parent with the screen margin. */
export function ChipBar({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

/** One chip for each option, for a ChipBar or a wrapping Row. */
export function ChipOptions<Value>({ options, value, onChange }: SelectorProps<Value>) {
  return options.map(option => (
    <Chip
      key={String(option.value)}
      label={option.label}
      count={option.count}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
