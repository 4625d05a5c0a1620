import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Device } from '@/device/Device';
import type { Schemas } from './types';

interface Session {
  accessToken: string | null;
  refreshToken: string | null;
  user: Schemas['CurrentUser'] | null;
}

const signedOutSession: Session = { accessToken: null, refreshToken: null, user: null };

// The keychain comes from the Device, so `restoreSession` attaches it.
const detachedStorage = { getItem: () => null, setItem: () => {}, removeItem: () => {} };

export const useSession = create<Session>()(
  persist(() => signedOutSession, {
    name: 'session',
    version: 1,
    storage: createJSONStorage(() => detachedStorage),
    skipHydration: true,
  }),
);

export async function restoreSession(secureStorage: Device['secureStorage']): Promise<void> {
  useSession.persist.setOptions({ storage: createJSONStorage(() => secureStorage) });
  await useSession.persist.rehydrate();
}

export function startSession({ accessToken, refreshToken, user }: Schemas['AuthTokens']): void {
  useSession.setState({ accessToken, refreshToken, user });
}

export function endSession(): void {
  useSession.setState(signedOutSession);
}
