import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type { Device, LocalFile } from '../Device';
import { sendForm } from '../sendForm';
import {
  copyFile,
  createFilePath,
  PERSISTENT_DIRECTORY,
  TEMPORARY_DIRECTORY,
  toPath,
  toUri,
} from './filePaths';

/** The export of all records is built before its first byte is sent. */
const DOWNLOAD_TIMEOUT_MILLISECONDS = 5 * 60_000;

async function removeIfPresent(path: string): Promise<void> {
  if (await BlobUtil.fs.exists(path)) {
    await BlobUtil.fs.unlink(path);
  }
}

export const files: Device['files'] = {
  upload(request) {
    const { uri, name, mimeType } = request.file;
    const form = new FormData();
    form.append('file', { uri, name, type: mimeType });
    return sendForm(request, form);
  },

  async download({ url, headers, name, mimeType }) {
    const path = await createFilePath(TEMPORARY_DIRECTORY, name);
    const task = BlobUtil.config({ path, timeout: DOWNLOAD_TIMEOUT_MILLISECONDS });
    const { status } = (await task.fetch('GET', url, headers)).info();
    // The library also writes an error response to the file.
    const body = status >= 400 ? await BlobUtil.fs.readFile(path, 'utf8') : '';
    return { status, body, file: { uri: toUri(path), name, mimeType, size: null } };
  },

  clearDownloads: () => removeIfPresent(TEMPORARY_DIRECTORY),

  async persist(file) {
    return { ...file, uri: await copyFile(file.uri, PERSISTENT_DIRECTORY, file.name) };
  },

  locate(file) {
    // iOS moves the app's container on every update.
    const relativePath = file.uri.split('/').slice(-2).join('/');
    return { ...file, uri: toUri(`${PERSISTENT_DIRECTORY}/${relativePath}`) };
  },

  remove: file => removeIfPresent(toPath(file.uri).replace(/\/[^/]+$/, '')),
};

export async function shareFile(file: LocalFile): Promise<void> {
  await Share.open({ url: file.uri, type: file.mimeType, failOnCancel: false });
}
