import type { ScreenMap } from '@/navigation/types';

export type SupportRoutes = {
  Support: undefined;
  Guides: undefined;
};

export const supportScreens: Partial<ScreenMap<SupportRoutes>> = {};
