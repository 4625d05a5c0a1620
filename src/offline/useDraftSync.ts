import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useConnectionStatus } from '@/api/connection';
import { useDevice } from '@/device/DeviceContext';
import { loadDrafts, useDraftStore } from './drafts';
import { syncDrafts } from './syncDrafts';

const RETRY_INTERVAL_MILLISECONDS = 60_000;

/** Loads the user's drafts, and sends them on reconnect, on returning to the app, and on a timer. */
export function useDraftSync(userId: string): void {
  const device = useDevice();
  const isOnline = useConnectionStatus() === 'online';
  const waitingCount = useDraftStore(
    ({ drafts }) => drafts.filter(draft => !draft.rejection).length,
  );

  useEffect(() => {
    void loadDrafts(device, userId);
    return () => useDraftStore.setState(useDraftStore.getInitialState());
  }, [device, userId]);

  useEffect(() => {
    if (isOnline) {
      void syncDrafts(device);
    }
  }, [device, isOnline, waitingCount]);

  useEffect(() => {
    const timer = setInterval(() => syncDrafts(device), RETRY_INTERVAL_MILLISECONDS);
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        void syncDrafts(device);
      }
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [device]);
}
