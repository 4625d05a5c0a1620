import type { Device, LocalFile, PickResult } from '@/device/Device';
import { sendForm } from '@/device/sendForm';
import { DatePicker, HtmlView, PdfView } from './browserViews';

const acceptedTypes = {
  image: 'image/*',
  document: 'image/*,application/pdf',
  spreadsheet: '.csv,.txt,.xls,.xlsx',
};

function toLocalFile(blob: Blob, name: string): LocalFile {
  return { uri: URL.createObjectURL(blob), name, mimeType: blob.type, size: blob.size };
}

async function readBlob(file: LocalFile): Promise<Blob> {
  return (await fetch(file.uri)).blob();
}

function pickFile(kind: keyof typeof acceptedTypes): Promise<PickResult> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = acceptedTypes[kind];
    input.oncancel = () => resolve({ status: 'canceled' });
    input.onchange = () => {
      const [file] = input.files;
      resolve({ status: 'picked', file: toLocalFile(file, file.name) });
    };
    input.click();
  });
}

/** An object URL dies with the page, so a persisted file holds its content in a data URL. */
async function persistFile(file: LocalFile): Promise<LocalFile> {
  const reader = new FileReader();
  reader.readAsDataURL(await readBlob(file));
  await new Promise(resolve => (reader.onload = resolve));
  return { ...file, uri: String(reader.result) };
}

export const browserDevice: Device = {
  secureStorage: {
    getItem: async key => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async key => localStorage.removeItem(key),
  },
  biometrics: {
    isAvailable: async () => true,
    authenticate: async ({ prompt }) => confirm(prompt),
  },
  picker: {
    takePhoto: () => pickFile('image'),
    pickPhoto: () => pickFile('image'),
    pickFile,
  },
  files: {
    async upload(request) {
      const form = new FormData();
      form.append('file', await readBlob(request.file), request.file.name);
      return sendForm(request, form);
    },
    async download({ url, headers, name }) {
      const response = await fetch(url, { headers });
      const blob = await response.blob();
      const body = response.ok ? '' : await blob.text();
      return { status: response.status, body, file: toLocalFile(blob, name) };
    },
    clearDownloads: async () => {},
    persist: persistFile,
    locate: file => file,
    remove: async file => URL.revokeObjectURL(file.uri),
  },
  async shareFile(file) {
    Object.assign(document.createElement('a'), { href: file.uri, download: file.name }).click();
  },
  shareText: async text => alert(text),
  dialPhone: async phone => alert(`Calling ${phone}`),
  playConfirmationHaptic: () => {},
  DatePicker,
  PdfView,
  HtmlView,
};
