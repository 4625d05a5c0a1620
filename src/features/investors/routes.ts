import type { ScreenMap } from '@/navigation/types';
import { InvestorScreen } from './screens/InvestorScreen';
import { InvestorsScreen } from './screens/InvestorsScreen';

export type InvestorsRoutes = {
  Investors: undefined;
  Investor: { investorId: string };
};

export const investorsScreens: ScreenMap<InvestorsRoutes> = {
  Investors: InvestorsScreen,
  Investor: InvestorScreen,
};
