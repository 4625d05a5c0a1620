import type { ScreenMap } from '@/navigation/types';

export type ImportsRoutes = {
  Imports: undefined;
  Reconciliation: undefined;
};

export const importsScreens: Partial<ScreenMap<ImportsRoutes>> = {};
