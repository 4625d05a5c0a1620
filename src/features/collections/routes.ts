import type { ScreenMap } from '@/navigation/types';

export type CollectionsRoutes = {
  Collect: undefined;
  Overdue: { branchId?: string } | undefined;
  ReminderSettings: undefined;
};

export const collectionsScreens: Partial<ScreenMap<CollectionsRoutes>> = {};
