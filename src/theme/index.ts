export { addOpacity, type ColorName, type Theme, type Tone } from './themes';
export { fonts, radii, sizes, spacing, typography } from './tokens';
export { createThemedStyles, useTheme } from './useTheme';
