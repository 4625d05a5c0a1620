import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '@/theme';

/** Fills its parent with the brand gradient and its soft circles. */
export function BrandGradient() {
  const { colors } = useTheme();
  const id = useId();
  return (
    <View aria-hidden style={styles.fill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.primary} />
            <Stop offset="1" stopColor={colors.gradientEnd} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
        <Circle cx="94%" cy="8" r="84" fill={colors.onPrimary} fillOpacity={0.08} />
        <Circle cx="70%" cy="0" r="44" fill={colors.onPrimary} fillOpacity={0.05} />
      </Svg>
    </View>
  );
}

/** The faint primary color behind the title of a tab screen. */
export function TitleWash() {
  const { colors } = useTheme();
  const id = useId();
  return (
    <View aria-hidden style={[styles.fill, styles.wash]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.primary} stopOpacity={0.09} />
            <Stop offset="1" stopColor={colors.primary} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', top: 0, left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  wash: { height: 200 },
});
