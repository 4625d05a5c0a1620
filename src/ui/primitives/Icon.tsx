import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { View } from 'react-native';
import { useTheme, type ColorName, type Tone } from '@/theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control that holds an icon carries the accessibility label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** An icon on a tinted rounded square. */
export function IconTile({ name, tone = 'primary', size = 40 }: IconTileProps) {
  const { tints } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: tints[tone],
      }}
    >
      <Icon name={name} size={size * 0.52} color={tone} />
    </View>
  );
}
