import type { ScreenMap } from '@/navigation/types';

export type HomeRoutes = {
  Home: undefined;
};

export const homeScreens: Partial<ScreenMap<HomeRoutes>> = {};
