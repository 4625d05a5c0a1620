import { t } from 'i18next';
import { z } from 'zod';
import type { RemoteFile } from '@/api/transfers';
import type { LocalFile } from '@/device/Device';

export const MAX_FILE_BYTES = 20 * 1024 * 1024;

/** The value of an attachment field: a picked file, the path of a stored one, or nothing. */
export type Attachment = LocalFile | string | null;

export const attachmentSchema = z.custom<Attachment>();

export function isImageType(mimeType: string): boolean {
  return mimeType.startsWith('image/');
}

/** Describes a stored file for the FileViewer route. `title` becomes its name when shared. */
export function toRemoteFile(path: string, title: string, mimeType = 'image/jpeg'): RemoteFile {
  const extension = mimeType.split('/')[1];
  return { path, mimeType, name: `${title.replace(/[\\/:*?"<>|]/g, '-')}.${extension}` };
}

/** `320 KB` or `1.4 MB` */
export function formatFileSize(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1024);
  return kilobytes < 1000
    ? t('files.kilobytes', { size: kilobytes })
    : t('files.megabytes', { size: (kilobytes / 1024).toFixed(1) });
}
