import type { RemoteFile } from '@/api/transfers';
import type { ScreenMap } from '@/navigation/types';

export type FilesRoutes = {
  FileViewer: { title: string; file: RemoteFile };
};

export const filesScreens: Partial<ScreenMap<FilesRoutes>> = {};
