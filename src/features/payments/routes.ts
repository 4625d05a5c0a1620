import type { Schemas } from '@/api/types';
import type { ScreenMap } from '@/navigation/types';

export type PaymentsRoutes = {
  Payments: { matchState?: Schemas['MatchState']; branchId?: string } | undefined;
  Payment: { paymentId: string };
};

export const paymentsScreens: Partial<ScreenMap<PaymentsRoutes>> = {};
