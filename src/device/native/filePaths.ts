import BlobUtil from 'react-native-blob-util';
import { v4 as generateUuid } from 'uuid';

const { fs } = BlobUtil;

/** Picked and downloaded files. Android's share sheet can read only from the cache directory. */
export const TEMPORARY_DIRECTORY = `${fs.dirs.CacheDir}/mizania`;

export const PERSISTENT_DIRECTORY = `${fs.dirs.DocumentDir}/uploads`;

/** Keeps the file's name, which the share sheet shows, in characters that a URI need not escape. */
export async function createFilePath(parentDirectory: string, name: string): Promise<string> {
  const directory = `${parentDirectory}/${generateUuid()}`;
  await fs.mkdir(directory);
  return `${directory}/${name.replace(/[^\w.-]+/g, '_').replace(/^\.*/, '') || 'file'}`;
}

export function toUri(path: string): string {
  return `file://${path}`;
}

/** The pickers return plain paths on iOS, and `file://` URIs, some percent-encoded, elsewhere. */
export function toPath(uriOrPath: string): string {
  return uriOrPath.startsWith('file://')
    ? decodeURIComponent(uriOrPath.slice('file://'.length))
    : uriOrPath;
}

/** Returns the URI of the copy. */
export async function copyFile(source: string, directory: string, name: string): Promise<string> {
  const path = await createFilePath(directory, name);
  await fs.cp(toPath(source), path);
  return toUri(path);
}
