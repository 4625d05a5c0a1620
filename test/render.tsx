import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, render, userEvent } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { useConnection } from '@/api/connection';
import { CurrentUserContext } from '@/api/currentUser';
import { queryClient } from '@/api/queryClient';
import { startSession } from '@/api/session';
import type { Schemas } from '@/api/types';
import { DeviceContext } from '@/device/DeviceContext';
import { authScreens } from '@/features/auth/routes';
import { signedInScreens } from '@/navigation/screens';
import type { Routes } from '@/navigation/types';
import { navigationRef } from '@/navigation/useAppNavigation';
import { useDraftStore } from '@/offline/drafts';
import { ToastHost } from '@/ui';
import openApi from '../server/openapi.json';
import { createFakeDevice } from './fakeDevice';
import { buildRecord } from './records';

const Stack = createNativeStackNavigator();

interface RenderOptions {
  /** Changes to the default user, an administrator with every permission. Null is signed out. */
  currentUser?: Partial<Schemas['CurrentUser']> | null;
  device?: ReturnType<typeof createFakeDevice>;
}

export function buildCurrentUser(values: Partial<Schemas['CurrentUser']> = {}) {
  const user = buildRecord('CurrentUser');
  const institution = { name: 'Test Credit', currency: 'KES', utcOffsetMinutes: 180 };
  return {
    ...user,
    id: 'user-1',
    name: 'Test User',
    role: 'admin',
    permissions: openApi.components.schemas.Permission.enum,
    institution: { ...user.institution, ...institution },
    ...values,
  };
}

export function signIn(values: Partial<Schemas['CurrentUser']> = {}) {
  const user = buildCurrentUser(values);
  startSession({ accessToken: 'access-1', refreshToken: 'refresh-1', user });
  useDraftStore.setState({ authorId: user.id });
  return user;
}

export function setNetwork(hasNetwork: boolean) {
  act(() => useConnection.setState({ hasNetwork }));
}

export function getCurrentRoute() {
  const { name, params } = navigationRef.getCurrentRoute();
  return { name, params };
}

/** Opens a screen over an empty one, in a stack that has every screen of the app. */
export function renderScreen<Name extends keyof Routes>(
  name: Name,
  params?: Routes[Name],
  options: RenderOptions = {},
) {
  return renderStack({ name, params }, {}, options);
}

/** Renders a component as the content of a screen. */
export function renderComponent(element: ReactElement, options: RenderOptions = {}) {
  return renderStack({ name: 'Component' }, { Component: () => element }, options);
}

function renderStack(route, extraScreens, { currentUser = {}, device = createFakeDevice() }) {
  const screens = { Tabs: () => null, ...authScreens, ...signedInScreens, ...extraScreens };
  render(
    <DeviceContext value={device}>
      <QueryClientProvider client={queryClient}>
        <CurrentUserContext value={currentUser && signIn(currentUser)}>
          <NavigationContainer
            ref={navigationRef}
            initialState={{ index: 1, routes: [{ name: 'Tabs' }, route] }}
          >
            <BottomSheetModalProvider>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                {Object.entries(screens).map(([name, component]) => (
                  <Stack.Screen key={name} name={name} component={component} />
                ))}
              </Stack.Navigator>
            </BottomSheetModalProvider>
          </NavigationContainer>
          <ToastHost />
        </CurrentUserContext>
      </QueryClientProvider>
    </DeviceContext>,
  );
  return { device, user: userEvent.setup({ advanceTimers: jest.advanceTimersByTime }) };
}
