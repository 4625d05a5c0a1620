import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '@/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space in its parent. */
  isFlexible?: boolean;
}

export function Column({ gap, align, justify, isFlexible, style, ...props }: StackProps) {
  const layout = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, isFlexible && { flex: 1 }, style]} {...props} />;
}

export function Row({
  gap = 'md',
  align = 'center',
  wraps,
  style,
  ...props
}: StackProps & { wraps?: boolean }) {
  const direction: ViewStyle = { flexDirection: 'row', flexWrap: wraps ? 'wrap' : 'nowrap' };
  return <Column gap={gap} align={align} style={[direction, style]} {...props} />;
}
