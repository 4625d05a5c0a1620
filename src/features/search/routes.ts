import type { ScreenMap } from '@/navigation/types';

export type SearchRoutes = {
  Search: undefined;
};

export const searchScreens: Partial<ScreenMap<SearchRoutes>> = {};
