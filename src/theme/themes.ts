const lightColors = {
  primary: '#0B5D52',
  gradientEnd: '#1B7F4B',
  onPrimary: '#FFFFFF',
  background: '#F5F6FA',
  surface: '#FFFFFF',
  inset: '#EEF0F6',
  text: '#0F172A',
  muted: '#5A6779',
  border: '#E6E8EF',
  success: '#157336',
  warning: '#9A4A06',
  danger: '#B91C1C',
  info: '#1D4ED8',
  toast: '#0F172A',
  onToast: '#FFFFFF',
  scrim: '#000000',
};

const darkColors: typeof lightColors = {
  primary: '#5ED3BC',
  gradientEnd: '#8BDB8F',
  onPrimary: '#06231F',
  background: '#0B0F17',
  surface: '#151B26',
  inset: '#1E2635',
  text: '#E7EBF2',
  muted: '#8B95A7',
  border: '#263042',
  success: '#4ADE80',
  warning: '#FBBF24',
  danger: '#F87171',
  info: '#60A5FA',
  toast: '#2B3648',
  onToast: '#FFFFFF',
  scrim: '#000000',
};

export type ColorName = keyof typeof lightColors;

/** The colors that carry a meaning, each with a tint for backgrounds. */
export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'info' | 'muted';

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  tints: Record<Tone, string>;
  shadows: { card: string; floating: string };
}

/** Returns `#RRGGBB` as `#RRGGBBAA`. */
export function addOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}

/** An opaque color keeps the contrast of its text, whatever it is drawn over. */
function blendColors(color: string, background: string, opacity: number): string {
  const channels = [1, 3, 5].map(offset => {
    const readChannel = (hex: string) => parseInt(hex.slice(offset, offset + 2), 16);
    const value = readChannel(color) * opacity + readChannel(background) * (1 - opacity);
    return Math.round(value).toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

function createTints(colors: typeof lightColors, opacity: number): Theme['tints'] {
  return {
    primary: blendColors(colors.primary, colors.surface, opacity),
    success: blendColors(colors.success, colors.surface, opacity),
    warning: blendColors(colors.warning, colors.surface, opacity),
    danger: blendColors(colors.danger, colors.surface, opacity),
    info: blendColors(colors.info, colors.surface, opacity),
    muted: colors.inset,
  };
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  tints: createTints(lightColors, 0.12),
  shadows: { card: '0 2px 8px rgba(15,23,42,0.04)', floating: '0 6px 20px rgba(15,23,42,0.16)' },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  tints: createTints(darkColors, 0.18),
  shadows: { card: '0 2px 8px rgba(0,0,0,0.2)', floating: '0 6px 20px rgba(0,0,0,0.5)' },
};
