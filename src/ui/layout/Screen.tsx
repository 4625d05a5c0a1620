import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, sizes, spacing, useTheme } from '@/theme';
import { BrandGradient, TitleWash } from '../primitives/Gradient';
import { Column } from '../primitives/Stack';
import { ConnectionBanner } from '../states/ConnectionBanner';
import { SavedAtContext } from '../states/savedAt';
import { useIsTabScreen } from './insets';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

const BAND_HEIGHT = 132;

export interface ScreenProps extends Omit<ScreenHeaderProps, 'isOnGradient'> {
  /** Stays under the header while the body scrolls: a search box, chips or tabs. */
  toolbar?: ReactNode;
  /** Draws the brand gradient behind the header and the top of the first card. */
  hasBand?: boolean;
  /** For screens that cannot go back, such as sign-in. */
  hidesHeader?: boolean;
  /** A ScrollBody or a PagedList, then FloatingActions and sheets. */
  children: ReactNode;
}

export function Screen({ toolbar, hasBand, hidesHeader, children, ...header }: ScreenProps) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const isTab = useIsTabScreen();
  const [savedAt, setSavedAt] = useState<number | null>(null);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {(isTab || hidesHeader) && <TitleWash />}
      {hasBand && (
        <View style={[styles.band, { height: top + BAND_HEIGHT }]}>
          <BrandGradient />
          <BandStatusBar />
        </View>
      )}
      <View style={[styles.content, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        {!hidesHeader && <ScreenHeader {...header} isOnGradient={hasBand} />}
        <ConnectionBanner savedAt={savedAt} />
        {!!toolbar && (
          <Column gap="xs" style={styles.toolbar}>
            {toolbar}
          </Column>
        )}
        <SavedAtContext value={setSavedAt}>{children}</SavedAtContext>
      </View>
    </KeyboardAvoidingView>
  );
}

/** The band is dark in the light theme and light in the dark one. */
function BandStatusBar() {
  const { isDark } = useTheme();
  return useIsFocused() && <StatusBar barStyle={isDark ? 'dark-content' : 'light-content'} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  band: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.primary },
  content: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  toolbar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
}));
