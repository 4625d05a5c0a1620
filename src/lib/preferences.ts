import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { durableStorage } from './storage';

export interface Preferences {
  appearance: 'system' | 'light' | 'dark';
  language: 'en' | 'sw';
  /** Replaces the build's default server address. */
  serverUrl: string | null;
  isBiometricUnlockEnabled: boolean;
}

const defaultPreferences: Preferences = {
  appearance: 'system',
  language: 'en',
  serverUrl: null,
  isBiometricUnlockEnabled: false,
};

export const usePreferences = create<Preferences>()(
  persist(() => defaultPreferences, {
    name: 'preferences',
    version: 1,
    storage: createJSONStorage(() => durableStorage),
    skipHydration: true,
  }),
);

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferences.setState(changes);
}
