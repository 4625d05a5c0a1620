import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { authScreens } from '@/features/auth/routes';
import { useTheme } from '@/theme';
import { RoleTabs } from './RoleTabs';
import { signedInScreens } from './screens';
import { navigationRef } from './useAppNavigation';

const Stack = createNativeStackNavigator();

/** Every tab's screen is also in the stack, for the roles that open it from elsewhere. */
export function RootNavigator({ isSignedIn }: { isSignedIn: boolean }) {
  const { colors, isDark } = useTheme();
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  const screens = isSignedIn ? { Tabs: RoleTabs, ...signedInScreens } : authScreens;
  return (
    <NavigationContainer ref={navigationRef} theme={theme} documentTitle={{ enabled: false }}>
      <BottomSheetModalProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {Object.entries(screens).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component as ComponentType} />
          ))}
        </Stack.Navigator>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
