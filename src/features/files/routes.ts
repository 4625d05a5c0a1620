import type { RemoteFile } from '@/api/transfers';
import type { ScreenMap } from '@/navigation/types';
import { FileViewerScreen } from './screens/FileViewerScreen';

export type FilesRoutes = {
  FileViewer: { title: string; file: RemoteFile };
};

export const filesScreens: ScreenMap<FilesRoutes> = { FileViewer: FileViewerScreen };
