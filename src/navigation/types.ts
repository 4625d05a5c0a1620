import type { RouteProp } from '@react-navigation/native';
import type { ComponentType } from 'react';
import type { AuditRoutes } from '@/features/audit/routes';
import type { AuthRoutes } from '@/features/auth/routes';
import type { ClientsRoutes } from '@/features/clients/routes';
import type { CollectionsRoutes } from '@/features/collections/routes';
import type { DocumentsRoutes } from '@/features/documents/routes';
import type { FilesRoutes } from '@/features/files/routes';
import type { FinanceRoutes } from '@/features/finance/routes';
import type { HomeRoutes } from '@/features/home/routes';
import type { HrRoutes } from '@/features/hr/routes';
import type { ImportsRoutes } from '@/features/imports/routes';
import type { InvestorsRoutes } from '@/features/investors/routes';
import type { LoansRoutes } from '@/features/loans/routes';
import type { MessagingRoutes } from '@/features/messaging/routes';
import type { PaybillRoutes } from '@/features/paybill/routes';
import type { PaymentsRoutes } from '@/features/payments/routes';
import type { ProductsRoutes } from '@/features/products/routes';
import type { ReportsRoutes } from '@/features/reports/routes';
import type { SearchRoutes } from '@/features/search/routes';
import type { SettingsRoutes } from '@/features/settings/routes';
import type { SupportRoutes } from '@/features/support/routes';
import type { SyncRoutes } from '@/features/sync/routes';

/** The parameters of every screen, by route name. */
export type Routes = { Tabs: undefined } & AuditRoutes &
  AuthRoutes &
  ClientsRoutes &
  CollectionsRoutes &
  DocumentsRoutes &
  FilesRoutes &
  FinanceRoutes &
  HomeRoutes &
  HrRoutes &
  ImportsRoutes &
  InvestorsRoutes &
  LoansRoutes &
  MessagingRoutes &
  PaybillRoutes &
  PaymentsRoutes &
  ProductsRoutes &
  ReportsRoutes &
  SearchRoutes &
  SettingsRoutes &
  SupportRoutes &
  SyncRoutes;

export interface RouteProps<Name extends keyof Routes> {
  route: RouteProp<Routes, Name>;
}

/** The screen of each of a feature's routes. */
export type ScreenMap<FeatureRoutes> = {
  [Name in keyof FeatureRoutes & keyof Routes]: ComponentType<RouteProps<Name>>;
};
