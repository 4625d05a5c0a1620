import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { fonts, typography, useTheme, type ColorName } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  weight?: keyof typeof fonts;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Digits of equal width, for amounts. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  align,
  isTabular,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        weight && { fontFamily: fonts[weight] },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
