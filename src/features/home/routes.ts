import type { ScreenMap } from '@/navigation/types';
import { HomeScreen } from './screens/HomeScreen';

export type HomeRoutes = {
  Home: undefined;
};

export const homeScreens: ScreenMap<HomeRoutes> = { Home: HomeScreen };
