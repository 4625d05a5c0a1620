import { Image, StyleSheet, View } from 'react-native';
import type { LocalFile } from '@/device/Device';
import { IconTile } from '@/ui';
import { useThumbnail } from '../api';
import { isImageType } from '../attachment';

interface FileThumbnailProps {
  /** A picked file, or the path of a stored one. */
  file: LocalFile | string;
  mimeType?: string;
  size?: number;
}

/** A picture, over the icon that shows for a PDF and while the picture loads. */
export function FileThumbnail({ file, mimeType = 'image/jpeg', size = 44 }: FileThumbnailProps) {
  const isStored = typeof file === 'string';
  if (!isImageType(isStored ? mimeType : file.mimeType)) {
    return <IconTile name="file-pdf-box" tone="danger" size={size} />;
  }
  return (
    <View aria-hidden style={{ borderRadius: size * 0.3, overflow: 'hidden' }}>
      <IconTile name="image-outline" tone="info" size={size} />
      {isStored ? (
        <StoredThumbnail path={file} />
      ) : (
        <Image source={{ uri: file.uri }} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

function StoredThumbnail({ path }: { path: string }) {
  const { data } = useThumbnail(path);
  return data && <Image source={{ uri: data.uri }} style={StyleSheet.absoluteFill} />;
}
