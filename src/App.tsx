import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import '@/i18n';
import { watchNetwork } from '@/api/connection';
import { queryClient } from '@/api/queryClient';
import { setDefaultServerUrl } from '@/api/serverUrl';
import { restoreSession, useSession } from '@/api/session';
import type { Device } from '@/device/Device';
import { DeviceContext } from '@/device/DeviceContext';
import { lockIfEnabled, unlock } from '@/features/lock/lockState';
import { usePreferences } from '@/lib/preferences';
import { RootNavigator } from '@/navigation/RootNavigator';
import { clearCachedRecords } from '@/offline/clearCachedRecords';
import { useTheme } from '@/theme';
import { CrashScreen, ToastHost } from '@/ui';
import { SignedInApp } from './SignedInApp';

interface AppProps {
  device: Device;
  defaultServerUrl: string;
}

export function App({ device, defaultServerUrl }: AppProps) {
  const { colors, isDark } = useTheme();
  const [isRestored, setIsRestored] = useState(false);
  const user = useSession(session => session.user);
  const isSignedOut = isRestored && !user;

  useEffect(() => {
    setDefaultServerUrl(defaultServerUrl);
    void Promise.all([
      usePreferences.persist.rehydrate(),
      restoreSession(device.secureStorage),
    ]).then(() => {
      lockIfEnabled();
      setIsRestored(true);
    });
    return watchNetwork();
  }, [device, defaultServerUrl]);

  useEffect(() => {
    if (isSignedOut) {
      unlock();
      void clearCachedRecords(device);
    }
  }, [device, isSignedOut]);

  return (
    <GestureHandlerRootView
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}
    >
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider>
        <DeviceContext value={device}>
          <QueryClientProvider client={queryClient}>
            <ErrorBoundary FallbackComponent={CrashScreen}>
              {isSignedOut && <RootNavigator isSignedIn={false} />}
              {isRestored && user && <SignedInApp key={`${user.id}:${user.role}`} user={user} />}
              <ToastHost />
            </ErrorBoundary>
          </QueryClientProvider>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
