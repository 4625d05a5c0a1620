import type { Schemas } from '@/api/types';
import type { ScreenMap } from '@/navigation/types';
import { PaymentScreen } from './screens/PaymentScreen';
import { PaymentsScreen } from './screens/PaymentsScreen';

export type PaymentsRoutes = {
  Payments: { matchState?: Schemas['MatchState']; branchId?: string } | undefined;
  Payment: { paymentId: string };
};

export const paymentsScreens: ScreenMap<PaymentsRoutes> = {
  Payments: PaymentsScreen,
  Payment: PaymentScreen,
};
