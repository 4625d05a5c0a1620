import type { ScreenMap } from '@/navigation/types';

export type DocumentsRoutes = {
  Documents: undefined;
};

export const documentsScreens: Partial<ScreenMap<DocumentsRoutes>> = {};
