import { View } from 'react-native';
import { createThemedStyles, radii, sizes } from '@/theme';
import { Icon, type IconName } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';

const iconColors = { square: 'text', round: 'primary', plain: 'muted' } as const;

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof iconColors;
}

export function IconButton({ icon, label, onPress, variant = 'square' }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.target}>
      <View style={[styles.shape, styles[variant]]}>
        <Icon name={icon} size={variant === 'square' ? 22 : 20} color={iconColors[variant]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tints, shadows }) => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  shape: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center' },
  square: {
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  round: { borderRadius: radii.pill, backgroundColor: tints.primary },
  plain: {},
}));
