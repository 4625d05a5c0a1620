import type { ScreenMap } from '@/navigation/types';

export type SyncRoutes = {
  Sync: undefined;
};

export const syncScreens: Partial<ScreenMap<SyncRoutes>> = {};
