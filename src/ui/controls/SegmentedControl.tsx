import { View } from 'react-native';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';
import { CountBadge } from '../display/Badge';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import type { SelectorProps } from './Option';

export function SegmentedControl<Value>({ options, value, onChange }: SelectorProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            hitSlop={spacing.xs}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="secondary"
              weight="semibold"
              align="center"
              color={isSelected ? 'text' : 'muted'}
            >
              {option.label}
            </Text>
            {!!option.count && <CountBadge count={option.count} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows, isDark }) => ({
  track: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: isDark ? colors.inset : colors.border,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.field,
  },
  selected: { backgroundColor: isDark ? colors.toast : colors.surface, boxShadow: shadows.card },
}));
