import type { ScreenMap } from '@/navigation/types';
import { HeldReceiptsScreen } from './screens/HeldReceiptsScreen';
import { PaybillSettingsScreen } from './screens/PaybillSettingsScreen';
import { UssdSettingsScreen } from './screens/UssdSettingsScreen';

export type PaybillRoutes = {
  HeldReceipts: undefined;
  PaybillSettings: undefined;
  UssdSettings: undefined;
};

export const paybillScreens: ScreenMap<PaybillRoutes> = {
  HeldReceipts: HeldReceiptsScreen,
  PaybillSettings: PaybillSettingsScreen,
  UssdSettings: UssdSettingsScreen,
};
