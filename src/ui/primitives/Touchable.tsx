import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: dims and scales slightly while pressed. */
export function Touchable({ role = 'button', style, ...props }: TouchableProps) {
  const scale = useReducedMotion() ? 1 : 0.98;
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && { opacity: 0.75, transform: [{ scale }] }]}
      {...props}
    />
  );
}
