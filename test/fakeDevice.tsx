import { Button, View } from 'react-native';
import type { Device, LocalFile } from '@/device/Device';
import { server } from './server';

export const PICKED_FILE: LocalFile = {
  uri: 'file:///cache/photo.jpg',
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  size: 1024,
};

async function transferFile(method: string, { url, headers }) {
  const response = await server.fetch(new Request(url, { method, headers }));
  return { status: response.status, body: await response.text() };
}

/** Every function is a Jest mock. Transfers go to the in-memory server. */
export function createFakeDevice() {
  const secrets = new Map<string, string>();
  const createPicker = () => jest.fn(async () => ({ status: 'picked', file: PICKED_FILE }));
  return {
    secureStorage: {
      getItem: async key => secrets.get(key) ?? null,
      setItem: async (key, value) => void secrets.set(key, value),
      removeItem: async key => void secrets.delete(key),
    },
    biometrics: { isAvailable: jest.fn(async () => true), authenticate: jest.fn(async () => true) },
    picker: { takePhoto: createPicker(), pickPhoto: createPicker(), pickFile: createPicker() },
    files: {
      upload: jest.fn(request => transferFile('POST', request)),
      download: jest.fn(async ({ name, mimeType, ...request }) => ({
        ...(await transferFile('GET', request)),
        file: { uri: `file:///downloads/${name}`, name, mimeType, size: 1024 },
      })),
      clearDownloads: jest.fn(async () => {}),
      persist: jest.fn(async file => ({ ...file, uri: `file:///documents/${file.name}` })),
      locate: file => file,
      remove: jest.fn(async () => {}),
    },
    shareFile: jest.fn(async () => {}),
    shareText: jest.fn(async () => {}),
    dialPhone: jest.fn(async () => {}),
    playConfirmationHaptic: jest.fn(),
    // fireEvent.press(screen.getByText('Pick date'), '2026-03-01') picks that date.
    DatePicker: ({ onPick }) => <Button title="Pick date" onPress={onPick} />,
    PdfView: ({ file }) => <View aria-label={file.name} />,
    HtmlView: ({ label }) => <View aria-label={label} />,
  } satisfies Device;
}
