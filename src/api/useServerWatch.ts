import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { api } from './client';
import { useConnectionStatus } from './connection';
import { useLiveEvents } from './liveEvents';
import { refreshQueries } from './queryClient';
import { useSession } from './session';

const RECONNECT_INTERVAL_MILLISECONDS = 20_000;

/** Keeps what a signed-in user sees current: their own role, and the data on open screens. */
export function useServerWatch(): void {
  const status = useConnectionStatus();
  const { data: user } = api.useQuery('get', '/auth/me', {}, { persister: undefined });
  useLiveEvents();

  useEffect(() => {
    if (user && user.id === useSession.getState().user?.id) {
      useSession.setState({ user });
    }
  }, [user]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (status === 'server_unreachable') {
      const timer = setInterval(refreshQueries, RECONNECT_INTERVAL_MILLISECONDS);
      return () => clearInterval(timer);
    }
  }, [status]);
}
