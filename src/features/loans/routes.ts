import type { Schemas } from '@/api/types';
import type { ScreenMap } from '@/navigation/types';
import { LoanApplicationScreen } from './screens/LoanApplicationScreen';
import { LoanScreen } from './screens/LoanScreen';
import { LoansScreen } from './screens/LoansScreen';

export type LoansRoutes = {
  Loans: { state?: Schemas['LoanState']; branchId?: string } | undefined;
  Loan: { loanId: string };
  LoanApplication: { clientId?: string } | undefined;
};

export const loansScreens: ScreenMap<LoansRoutes> = {
  Loans: LoansScreen,
  Loan: LoanScreen,
  LoanApplication: LoanApplicationScreen,
};
