import type { Schemas } from '@/api/types';
import type { ScreenMap } from '@/navigation/types';
import { BalanceSheetScreen } from './screens/BalanceSheetScreen';
import { CollectionsReportScreen } from './screens/CollectionsReportScreen';
import { DisbursedLoansScreen } from './screens/DisbursedLoansScreen';
import { DisbursementsReportScreen } from './screens/DisbursementsReportScreen';
import { GeneralLedgerScreen } from './screens/GeneralLedgerScreen';
import { IncomeStatementScreen } from './screens/IncomeStatementScreen';
import { LoansAtRiskScreen } from './screens/LoansAtRiskScreen';
import { LoanStatementScreen } from './screens/LoanStatementScreen';
import { PortfolioAtRiskScreen } from './screens/PortfolioAtRiskScreen';
import { ReportsScreen } from './screens/ReportsScreen';
import { TrialBalanceScreen } from './screens/TrialBalanceScreen';
import type { ReportFilter } from './useReportFilter';

type InitialFilter = Partial<ReportFilter> | undefined;

export type ReportsRoutes = {
  Reports: undefined;
  IncomeStatement: InitialFilter;
  BalanceSheet: InitialFilter;
  TrialBalance: InitialFilter;
  GeneralLedger: InitialFilter;
  PortfolioAtRisk: InitialFilter;
  LoansAtRisk: ReportFilter & { bucket?: Schemas['RiskBucket'] };
  CollectionsReport: InitialFilter;
  DisbursementsReport: InitialFilter;
  DisbursedLoans: ReportFilter;
  LoanStatement: { loanId: string };
};

export const reportsScreens: ScreenMap<ReportsRoutes> = {
  Reports: ReportsScreen,
  IncomeStatement: IncomeStatementScreen,
  BalanceSheet: BalanceSheetScreen,
  TrialBalance: TrialBalanceScreen,
  GeneralLedger: GeneralLedgerScreen,
  PortfolioAtRisk: PortfolioAtRiskScreen,
  LoansAtRisk: LoansAtRiskScreen,
  CollectionsReport: CollectionsReportScreen,
  DisbursementsReport: DisbursementsReportScreen,
  DisbursedLoans: DisbursedLoansScreen,
  LoanStatement: LoanStatementScreen,
};
