import type { Schemas } from '@/api/types';
import type { ScreenMap } from '@/navigation/types';
import { ClientImportScreen } from './screens/ClientImportScreen';
import { ImportsScreen } from './screens/ImportsScreen';
import { LoanImportScreen } from './screens/LoanImportScreen';
import { OpeningBalancesScreen } from './screens/OpeningBalancesScreen';
import { ReconciliationScreen } from './screens/ReconciliationScreen';
import { StatementGroupScreen } from './screens/StatementGroupScreen';
import { StatementImportScreen } from './screens/StatementImportScreen';

export type ImportsRoutes = {
  Imports: undefined;
  ClientImport: undefined;
  LoanImport: undefined;
  OpeningBalances: undefined;
  Reconciliation: undefined;
  StatementImport: undefined;
  StatementGroup: { group: Schemas['StatementGroup'] };
};

export const importsScreens: ScreenMap<ImportsRoutes> = {
  Imports: ImportsScreen,
  ClientImport: ClientImportScreen,
  LoanImport: LoanImportScreen,
  OpeningBalances: OpeningBalancesScreen,
  Reconciliation: ReconciliationScreen,
  StatementImport: StatementImportScreen,
  StatementGroup: StatementGroupScreen,
};
