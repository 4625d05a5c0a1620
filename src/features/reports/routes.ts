import type { ScreenMap } from '@/navigation/types';

export type ReportsRoutes = {
  Reports: undefined;
  IncomeStatement: { from?: string; to?: string; branchId?: string } | undefined;
  PortfolioAtRisk: { from?: string; to?: string; branchId?: string } | undefined;
  CollectionsReport: { from?: string; to?: string; branchId?: string } | undefined;
  LoanStatement: { loanId: string };
};

export const reportsScreens: Partial<ScreenMap<ReportsRoutes>> = {};
