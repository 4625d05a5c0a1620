import type { ScreenMap } from '@/navigation/types';

export type PaybillRoutes = {
  PaybillSettings: undefined;
  UssdSettings: undefined;
};

export const paybillScreens: Partial<ScreenMap<PaybillRoutes>> = {};
