import { ActivityIndicator } from 'react-native';
import { createThemedStyles, radii, sizes, spacing, useTheme, type ColorName } from '@/theme';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

const labelColors = {
  primary: 'onPrimary',
  danger: 'onPrimary',
  secondary: 'text',
  tinted: 'primary',
  plain: 'primary',
} as const satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof labelColors;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading,
  isDisabled,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isDisabled ? 'muted' : labelColors[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && variant !== 'plain' && styles.disabled]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} color={color} />}
      <Text isTabular weight="semibold" color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tints, shadows }) => ({
  button: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 20,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  primary: { backgroundColor: colors.primary, boxShadow: shadows.floating },
  danger: { backgroundColor: colors.danger, boxShadow: shadows.floating },
  secondary: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadows.card,
  },
  tinted: { backgroundColor: tints.primary },
  plain: { paddingHorizontal: spacing.md },
  disabled: { backgroundColor: colors.inset, boxShadow: [] },
}));
