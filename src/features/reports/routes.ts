import type { Schemas } from '@/api/types';
import type { LedgerFilter, LedgerParams } from '@/features/finance/useLedgerFilter';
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

type InitialFilter = LedgerParams | undefined;

export type ReportsRoutes = {
  Reports: undefined;
  IncomeStatement: InitialFilter;
  BalanceSheet: InitialFilter;
  TrialBalance: InitialFilter;
  GeneralLedger: InitialFilter;
  PortfolioAtRisk: InitialFilter;
  LoansAtRisk: LedgerFilter & { bucket?: Schemas['RiskBucket'] };
  CollectionsReport: InitialFilter;
  DisbursementsReport: InitialFilter;
  DisbursedLoans: LedgerFilter;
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
