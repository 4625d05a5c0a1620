import { Appearance, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { usePreferences } from '@/lib/preferences';
import { darkTheme, lightTheme, type Theme } from './themes';

// One subscription serves every component, so that all of them change in the same render.
const useSystemScheme = create(() => ({ colorScheme: Appearance.getColorScheme() }));
Appearance.addChangeListener(({ colorScheme }) => useSystemScheme.setState({ colorScheme }));

export function useTheme(): Theme {
  const appearance = usePreferences(preferences => preferences.appearance);
  const systemScheme = useSystemScheme(state => state.colorScheme);
  return (appearance === 'system' ? systemScheme : appearance) === 'dark' ? darkTheme : lightTheme;
}

/** Returns a hook that selects the style sheet of the current theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
