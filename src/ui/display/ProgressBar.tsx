import { StyleSheet, View } from 'react-native';
import { addOpacity, radii, useTheme, type ColorName } from '@/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  ratio: number;
  label: string;
  color?: ColorName;
}

export function ProgressBar({ ratio, label, color = 'primary' }: ProgressBarProps) {
  const fillColor = useTheme().colors[color];
  const percentage = Math.round(ratio * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: addOpacity(fillColor, 0.16) }]}
    >
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: fillColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: radii.pill } });
