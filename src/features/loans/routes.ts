import type { Schemas } from '@/api/types';
import type { ScreenMap } from '@/navigation/types';

export type LoansRoutes = {
  Loans: { state?: Schemas['LoanState']; branchId?: string } | undefined;
  Loan: { loanId: string };
  LoanApplication: { clientId?: string } | undefined;
};

export const loansScreens: Partial<ScreenMap<LoansRoutes>> = {};
