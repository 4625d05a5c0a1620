import type { ScreenMap } from '@/navigation/types';
import { DocumentsScreen } from './screens/DocumentsScreen';

export type DocumentsRoutes = {
  Documents: undefined;
};

export const documentsScreens: ScreenMap<DocumentsRoutes> = { Documents: DocumentsScreen };
