import type { Schemas } from '@/api/types';
import type { ScreenMap } from '@/navigation/types';
import { LoanProductFormScreen } from './screens/LoanProductFormScreen';
import { LoanProductsScreen } from './screens/LoanProductsScreen';

export type ProductsRoutes = {
  LoanProducts: undefined;
  LoanProductForm: { product: Schemas['LoanProductDetail'] } | undefined;
};

export const productsScreens: ScreenMap<ProductsRoutes> = {
  LoanProducts: LoanProductsScreen,
  LoanProductForm: LoanProductFormScreen,
};
