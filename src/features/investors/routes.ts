import type { ScreenMap } from '@/navigation/types';

export type InvestorsRoutes = {
  Investors: undefined;
};

export const investorsScreens: Partial<ScreenMap<InvestorsRoutes>> = {};
