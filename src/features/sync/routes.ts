import type { ScreenMap } from '@/navigation/types';
import { SyncScreen } from './screens/SyncScreen';

export type SyncRoutes = {
  Sync: undefined;
};

export const syncScreens: ScreenMap<SyncRoutes> = { Sync: SyncScreen };
