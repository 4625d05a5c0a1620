import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { usePreferences } from '@/lib/preferences';

/** Long enough to take a photo or make a short call, both of which leave the app. */
export const LOCK_DELAY_MINUTES = 2;

export const useLock = create(() => ({ isLocked: false }));

export function lockIfEnabled(): void {
  useLock.setState({ isLocked: usePreferences.getState().isBiometricUnlockEnabled });
}

export function unlock(): void {
  useLock.setState({ isLocked: false });
}

export function useLockAfterBackground(): void {
  useEffect(() => {
    let leftAt: number | null = null;
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'background') {
        leftAt = Date.now();
      } else if (state === 'active' && leftAt !== null) {
        // A negative duration means that the phone's clock was set back.
        const minutes = (Date.now() - leftAt) / 60_000;
        if (minutes >= LOCK_DELAY_MINUTES || minutes < 0) {
          lockIfEnabled();
        }
        leftAt = null;
      }
    });
    return () => subscription.remove();
  }, []);
}
