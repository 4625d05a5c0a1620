/** The part of react-native-blob-util that the native Device uses. */
export default {
  config: jest.fn(),
  fs: {
    dirs: { CacheDir: '/cache', DocumentDir: '/documents' },
    cp: jest.fn(),
    exists: jest.fn(),
    mkdir: jest.fn(),
    readFile: jest.fn(),
    unlink: jest.fn(),
  },
};
