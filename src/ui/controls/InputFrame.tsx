import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';
import { Icon, type IconName } from '../primitives/Icon';

interface InputFrameProps {
  icon?: IconName;
  isFocused?: boolean;
  isInvalid?: boolean;
  children: ReactNode;
}

/** The bordered box around every input. */
export function InputFrame({ icon, isFocused, isInvalid, children }: InputFrameProps) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {icon && <Icon name={icon} color="muted" />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tints, isDark }) => ({
  frame: {
    minHeight: sizes.touchTarget + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md + 2,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: isDark ? colors.inset : colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 3px ${tints.primary}` },
  invalid: { borderColor: colors.danger },
}));
