import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '@/theme';

/** The same screen is a tab for one role and is opened from More by another. */
export function useIsTabScreen(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

export function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsVisible(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return isVisible;
}

/** The distance from the bottom edge that clears the home bar and the tab bar. */
export function useBottomClearance(): number {
  const { bottom } = useSafeAreaInsets();
  const tabBarSpace = useIsTabScreen() ? sizes.tabBar + spacing.sm : 0;
  return spacing.lg + (useIsKeyboardVisible() ? 0 : bottom + tabBarSpace);
}

/** The padding under scrolling content, which also clears the floating actions. */
export function useContentBottomPadding(): number {
  return useBottomClearance() + sizes.touchTarget + spacing.xl;
}
