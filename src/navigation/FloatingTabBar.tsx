import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';
import { Icon, Text, Touchable, useIsKeyboardVisible } from '@/ui';
import { tabIcons, type TabName } from './tabs';

const SLIDE_MILLISECONDS = 220;

interface FloatingTabBarProps {
  tabs: TabName[];
  selectedIndex: number;
  onSelect: (tab: TabName) => void;
}

export function FloatingTabBar({ tabs, selectedIndex, onSelect }: FloatingTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const tabWidthPct = 100 / tabs.length;
  const pillPosition = useAnimatedStyle(() => ({
    left: withTiming(`${selectedIndex * tabWidthPct}%` as const, { duration: SLIDE_MILLISECONDS }),
  }));

  if (isKeyboardVisible) {
    return null;
  }
  return (
    <View style={[styles.host, { paddingBottom: bottom + spacing.sm }]}>
      <View style={styles.underlay} />
      <View style={styles.card}>
        <View role="tablist" style={styles.tabs}>
          <Animated.View style={[styles.pill, { width: `${tabWidthPct}%` }, pillPosition]} />
          {tabs.map((tab, index) => {
            const isSelected = index === selectedIndex;
            const color = isSelected ? 'primary' : 'muted';
            return (
              <Touchable
                key={tab}
                role="tab"
                aria-label={t(`tabs.${tab}`)}
                aria-selected={isSelected}
                onPress={() => onSelect(tab)}
                style={styles.tab}
              >
                <Icon name={tabIcons[tab][isSelected ? 1 : 0]} size={22} color={color} />
                <Text
                  variant="caption"
                  weight={isSelected ? 'semibold' : 'medium'}
                  color={color}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1}
                  style={styles.label}
                >
                  {t(`tabs.${tab}`)}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tints, shadows }) => ({
  host: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.md,
    alignItems: 'center',
  },
  // Hides the content that scrolls past the card's lower half.
  underlay: {
    position: 'absolute',
    top: sizes.tabBar / 2,
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.background,
  },
  card: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    height: sizes.tabBar,
    padding: 5,
    borderRadius: radii.headline + 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  tabs: { flex: 1, flexDirection: 'row' },
  pill: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: radii.card,
    backgroundColor: tints.primary,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 1 },
  label: { fontSize: 11, letterSpacing: -0.2 },
}));
