import { cleanup, configure } from '@testing-library/react-native';
import '@/i18n';
import { useConnection } from '@/api/connection';
import { clearUnresolvedKeys } from '@/api/idempotency';
import { queryClient } from '@/api/queryClient';
import { setDefaultServerUrl } from '@/api/serverUrl';
import { useSession } from '@/api/session';
import { useLock } from '@/features/lock/lockState';
import { usePreferences } from '@/lib/preferences';
import { cacheStorage, durableStorage } from '@/lib/storage';
import { useDraftStore } from '@/offline/drafts';
import { useSavedRecords } from '@/offline/savedRecords';
import { useSyncStatus } from '@/offline/syncDrafts';
import { hideToast } from '@/ui';
import { server, SERVER_URL } from './server';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('socket.io-client', () => ({
  io: () => ({ on: jest.fn(), onAny: jest.fn(), off: jest.fn(), disconnect: jest.fn() }),
}));

/** The bottom sheet logs these because the test renderer has no native views. */
const IGNORED_WARNINGS = /Dependencies should only be used on the web|scrollable node handle/;
const printWarning = console.warn;
console.warn = (...values) => IGNORED_WARNINGS.test(values[0]) || printWarning(...values);

configure({ asyncUtilTimeout: 5_000 });

beforeEach(() => {
  // 09:00 in Nairobi.
  jest.useFakeTimers({ now: new Date('2026-03-10T06:00:00Z') });
  globalThis.fetch = server.fetch;
  setDefaultServerUrl(SERVER_URL);
});

afterEach(async () => {
  cleanup();
  queryClient.clear();
  jest.clearAllTimers();
  server.reset();
  clearUnresolvedKeys();
  hideToast();
  for (const store of [
    useConnection,
    useDraftStore,
    useLock,
    usePreferences,
    useSavedRecords,
    useSession,
    useSyncStatus,
  ]) {
    store.setState(store.getInitialState());
  }
  await Promise.all([cacheStorage.clear(), durableStorage.clear()]);
});
