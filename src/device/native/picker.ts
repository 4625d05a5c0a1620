import { keepLocalCopy, pick, types } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import ImagePicker, { type Image } from 'react-native-image-crop-picker';
import type { Device, LocalFile, PhotoOptions, PickResult } from '../Device';
import { copyFile, TEMPORARY_DIRECTORY, toPath } from './filePaths';

const statusesByErrorCode: Record<string, 'canceled' | 'denied'> = {
  E_PICKER_CANCELLED: 'canceled',
  OPERATION_CANCELED: 'canceled',
  // A second tap while the picker is opening.
  ASYNC_OP_IN_PROGRESS: 'canceled',
  E_NO_CAMERA_PERMISSION: 'denied',
  E_NO_LIBRARY_PERMISSION: 'denied',
  E_CAMERA_IS_NOT_AVAILABLE: 'denied',
  E_CANNOT_LAUNCH_CAMERA: 'denied',
  E_PICKER_CANNOT_RUN_CAMERA_ON_SIMULATOR: 'denied',
};

const fileTypes = {
  image: [types.images],
  document: [types.images, types.pdf],
  // Android has two MIME types for CSV, and labels some CSV files as plain text.
  spreadsheet: [types.csv, types.plainText, types.xls, types.xlsx].flat(),
};

/** Both libraries report a cancellation or a refused permission as an error with a code. */
async function runPicker(pickFile: () => Promise<LocalFile>): Promise<PickResult> {
  try {
    return { status: 'picked', file: await pickFile() };
  } catch (error) {
    const status = statusesByErrorCode[String((error as { code?: unknown }).code)];
    if (!status) {
      throw error;
    }
    return { status };
  }
}

function buildPhotoOptions({ isPortrait }: PhotoOptions) {
  return {
    mediaType: 'photo',
    forceJpg: true,
    compressImageQuality: 0.8,
    compressImageMaxWidth: 2000,
    compressImageMaxHeight: 2000,
    ...(isPortrait && { cropping: true, cropperCircleOverlay: true, width: 800, height: 800 }),
  } as const;
}

/** A copy of our own is removed on sign-out, and its URI has one form on both systems. */
async function copyPhoto(image: Image): Promise<LocalFile> {
  const name = image.mime === 'image/png' ? 'photo.png' : 'photo.jpg';
  const uri = await copyFile(image.path, TEMPORARY_DIRECTORY, name);
  return { uri, name, mimeType: image.mime, size: image.size };
}

async function pickDocument(kind: keyof typeof fileTypes): Promise<LocalFile> {
  const [document] = await pick({ type: fileTypes[kind] });
  const name = document.name ?? 'document';
  // The picked URI belongs to another app and may stop being readable.
  const [copy] = await keepLocalCopy({
    files: [{ uri: document.uri, fileName: name }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  const uri = await copyFile(copy.localUri, TEMPORARY_DIRECTORY, name);
  await BlobUtil.fs.unlink(toPath(copy.localUri));
  // Android refuses to upload a part that has no type.
  return { uri, name, mimeType: document.type ?? 'application/octet-stream', size: document.size };
}

export const picker: Device['picker'] = {
  takePhoto: options =>
    runPicker(async () => copyPhoto(await ImagePicker.openCamera(buildPhotoOptions(options)))),
  pickPhoto: options =>
    runPicker(async () => copyPhoto(await ImagePicker.openPicker(buildPhotoOptions(options)))),
  pickFile: kind => runPicker(() => pickDocument(kind)),
};
