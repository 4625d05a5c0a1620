import { useAppNavigation } from '@/navigation/useAppNavigation';
import { MenuRow } from '@/ui';
import { toRemoteFile } from '../attachment';
import { FileThumbnail } from './FileThumbnail';

interface StoredFileRowProps {
  title: string;
  path: string;
  /** Defaults to a photo. */
  mimeType?: string;
}

/** A row of a RowGroup that opens a record's attachment in the viewer. */
export function StoredFileRow({ title, path, mimeType }: StoredFileRowProps) {
  const navigation = useAppNavigation();
  const file = toRemoteFile(path, title, mimeType);
  return (
    <MenuRow
      label={title}
      leading={<FileThumbnail file={path} mimeType={mimeType} />}
      onPress={() => navigation.navigate('FileViewer', { title, file })}
    />
  );
}
