import { View } from 'react-native';
import { formatCount } from '@/lib/money';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Undefined for a chip that is a button, not one of several choices. */
  isSelected?: boolean;
  count?: number;
  icon?: IconName;
  /** Shows an arrow, for a chip that opens a picker. */
  opensPicker?: boolean;
}

export function Chip({ label, onPress, isSelected, count, icon, opensPicker }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="secondary" weight="semibold" color={color} numberOfLines={1}>
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="secondary" weight="medium" color={isSelected ? 'primary' : 'muted'}>
            {formatCount(count)}
          </Text>
        )}
        {opensPicker && <Icon name="chevron-down" size={16} color="muted" />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  target: { minHeight: sizes.touchTarget, maxWidth: 280, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md + 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: tints.primary },
}));
