import { useState } from 'react';
import { create } from 'zustand';
import { uploadFile, useDownloadedFile } from '@/api/transfers';
import type { Schemas } from '@/api/types';
import type { LocalFile } from '@/device/Device';
import { useDevice } from '@/device/DeviceContext';
import { toRemoteFile, type Attachment } from './attachment';

const useRatiosByUri = create<Record<string, number | undefined>>(() => ({}));

/** From 0 to 1 while `file` is being uploaded, otherwise undefined. */
export function useUploadProgress(file: LocalFile): number | undefined {
  return useRatiosByUri(ratios => ratios[file.uri]);
}

/**
 * Returns the function that a form's `onSubmit` calls to turn an attachment into a path.
 * A file is uploaded once, so submitting the form again sends the same path.
 */
export function useUploadAttachment() {
  const device = useDevice();
  const [pathsByUri] = useState(() => new Map<string, string>());

  async function uploadWithProgress(file: LocalFile): Promise<string> {
    const setRatio = (ratio?: number) => useRatiosByUri.setState({ [file.uri]: ratio });
    setRatio(0);
    try {
      const { path } = await uploadFile<Schemas['FileSummary']>(device, '/files', file, setRatio);
      pathsByUri.set(file.uri, path);
      return path;
    } finally {
      setRatio(undefined);
    }
  }

  function uploadAttachment(attachment: LocalFile): Promise<string>;
  function uploadAttachment(attachment: Attachment): Promise<string | null>;
  async function uploadAttachment(attachment: Attachment) {
    if (attachment === null || typeof attachment === 'string') {
      return attachment;
    }
    return pathsByUri.get(attachment.uri) ?? uploadWithProgress(attachment);
  }

  return uploadAttachment;
}

export function useThumbnail(path: string) {
  return useDownloadedFile(toRemoteFile(`${path}?size=thumbnail`, 'photo'));
}
