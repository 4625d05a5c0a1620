import { ScrollView } from 'react-native';
import { formatCount } from '@/lib/money';
import { createThemedStyles, sizes, spacing } from '@/theme';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import type { SelectorProps } from './Option';

/** Scrolls sideways from edge to edge. It expects a parent with the screen margin. */
export function UnderlinedTabs<Value>({ options, value, onChange }: SelectorProps<Value>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <Text weight="semibold" color={isSelected ? 'primary' : 'muted'}>
              {option.count ? `${option.label} (${formatCount(option.count)})` : option.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  content: { gap: 20, paddingHorizontal: spacing.lg },
  tab: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.primary },
}));
