import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { PICKED_FILE } from '@test/fakeDevice';
import { files, shareFile } from './files';

jest.mock('react-native-blob-util', () => jest.requireActual('@test/fakeBlobUtil'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

function downloadWithStatus(status, name = 'report.pdf') {
  BlobUtil.config.mockReturnValue({ fetch: async () => ({ info: () => ({ status }) }) });
  return files.download({ url: 'https://mizania.test/a', headers: {}, name, mimeType: '' });
}

test('a download returns a file URI in the cache directory', async () => {
  const { file } = await downloadWithStatus(200);

  expect(file.uri).toMatch(/^file:\/\/\/cache\/mizania\/[^/]+\/report\.pdf$/);
});

test('a file name cannot leave its directory', async () => {
  const { file } = await downloadWithStatus(200, '../../x y.pdf');

  expect(file.uri).toMatch(/^file:\/\/\/cache\/mizania\/[^/]+\/_\.\._x_y\.pdf$/);
});

test('a failed download returns the error body that was written to the file', async () => {
  BlobUtil.fs.readFile.mockResolvedValue('{"code":"not_found"}');

  expect(await downloadWithStatus(404)).toMatchObject({
    status: 404,
    body: '{"code":"not_found"}',
  });
});

test('a persisted file is in the document directory', async () => {
  expect((await files.persist(PICKED_FILE)).uri).toMatch(/^file:\/\/\/documents\/uploads\//);
});

test('a persisted file is found after the app container has moved', () => {
  const file = { ...PICKED_FILE, uri: 'file:///old-container/uploads/1234/photo.jpg' };

  expect(files.locate(file).uri).toBe('file:///documents/uploads/1234/photo.jpg');
});

test('a dismissed share sheet is not an error', async () => {
  await shareFile(PICKED_FILE);

  expect(Share.open).toHaveBeenCalledWith(expect.objectContaining({ failOnCancel: false }));
});
