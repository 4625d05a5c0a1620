import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** What belongs to the phone and outlives a sign-out: preferences and drafts. */
export const durableStorage = createAsyncStorage('mizania');

/** Copies of server records, cleared when a sign-in ends. */
export const cacheStorage = createAsyncStorage('mizania-cache');
