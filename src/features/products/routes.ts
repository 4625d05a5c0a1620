import type { ScreenMap } from '@/navigation/types';

export type ProductsRoutes = {
  LoanProducts: undefined;
};

export const productsScreens: Partial<ScreenMap<ProductsRoutes>> = {};
