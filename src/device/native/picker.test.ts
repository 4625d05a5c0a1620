import { keepLocalCopy, pick } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import ImagePicker from 'react-native-image-crop-picker';
import { picker } from './picker';

jest.mock('react-native-blob-util', () => jest.requireActual('@test/fakeBlobUtil'));
jest.mock('react-native-image-crop-picker', () => ({
  openCamera: jest.fn(),
  openPicker: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  types: {},
}));

const OPTIONS = { isPortrait: false };

test.each([
  ['E_PICKER_CANCELLED', 'canceled'],
  ['E_NO_CAMERA_PERMISSION', 'denied'],
  ['E_CAMERA_IS_NOT_AVAILABLE', 'denied'],
])('camera error %s is the result %s', async (code, status) => {
  ImagePicker.openCamera.mockRejectedValue({ code });

  expect(await picker.takePhoto(OPTIONS)).toEqual({ status });
});

test('a refused photo library permission is the result denied', async () => {
  ImagePicker.openPicker.mockRejectedValue({ code: 'E_NO_LIBRARY_PERMISSION' });

  expect(await picker.pickPhoto(OPTIONS)).toEqual({ status: 'denied' });
});

test('any other camera error rejects', async () => {
  ImagePicker.openCamera.mockRejectedValue({ code: 'E_CANNOT_SAVE_IMAGE' });

  await expect(picker.takePhoto(OPTIONS)).rejects.toEqual({ code: 'E_CANNOT_SAVE_IMAGE' });
});

test.each(['/tmp/a.jpg', 'file:///tmp/a.jpg'])('a photo at %s gets a file URI', async path => {
  ImagePicker.openPicker.mockResolvedValue({ path, mime: 'image/jpeg', size: 10 });

  const { file } = await picker.pickPhoto(OPTIONS);

  expect(file.uri).toMatch(/^file:\/\/\/cache\/mizania\/.+\/photo\.jpg$/);
  expect(BlobUtil.fs.cp).toHaveBeenLastCalledWith('/tmp/a.jpg', file.uri.slice('file://'.length));
});

test('a canceled file picker is the result canceled', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await picker.pickFile('document')).toEqual({ status: 'canceled' });
});

test('a document is copied from its percent-encoded URI and keeps its name', async () => {
  pick.mockResolvedValue([{ uri: 'content://docs/1', name: 'ID kadi.pdf', type: null, size: 5 }]);
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///c/ID%20kadi.pdf' }]);

  const { file } = await picker.pickFile('document');

  expect(BlobUtil.fs.cp).toHaveBeenLastCalledWith('/c/ID kadi.pdf', expect.any(String));
  expect(file).toMatchObject({ name: 'ID kadi.pdf', mimeType: 'application/octet-stream' });
});

test('a document that cannot be copied rejects', async () => {
  pick.mockResolvedValue([{ uri: 'content://docs/1', name: 'a.pdf' }]);
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'no space' }]);

  await expect(picker.pickFile('document')).rejects.toThrow('no space');
});
