import type { ComponentType } from 'react';

/** A file on the phone. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  size: number | null;
}

export type PickResult =
  | { status: 'picked'; file: LocalFile }
  | { status: 'canceled' }
  /** The permission was refused, or the phone has no camera. */
  | { status: 'denied' };

export interface PhotoOptions {
  /** Lets the user crop to a square. */
  isPortrait: boolean;
}

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
}

export interface UploadRequest extends TransferRequest {
  /** Sent as the multipart field `file`. */
  file: LocalFile;
  onProgress?: (ratio: number) => void;
}

export interface DownloadRequest extends TransferRequest {
  name: string;
  mimeType: string;
}

export interface TransferResponse {
  status: number;
  /** The text of an upload's response, or of a download's error response. */
  body: string;
}

export interface DatePickerProps {
  /** Dates are `YYYY-MM-DD`. */
  value: string;
  min?: string;
  max?: string;
  title: string;
  onPick: (date: string) => void;
  onCancel: () => void;
}

export interface PdfViewProps {
  file: LocalFile;
  onError: () => void;
}

export interface HtmlViewProps {
  html: string;
  label: string;
  /** Delivered to the page as a `message` event after it loads, and again when it changes. */
  message: string;
}

/** Everything that needs the phone's hardware or operating system. An entry point supplies it. */
export interface Device {
  secureStorage: {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
  };
  biometrics: {
    isAvailable(): Promise<boolean>;
    /** Resolves to false when the user cancels or is not recognized. */
    authenticate(labels: { prompt: string; cancel: string }): Promise<boolean>;
  };
  picker: {
    takePhoto(options: PhotoOptions): Promise<PickResult>;
    pickPhoto(options: PhotoOptions): Promise<PickResult>;
    pickFile(kind: 'image' | 'document' | 'spreadsheet'): Promise<PickResult>;
  };
  files: {
    /** Both transfers reject only when no response arrives. */
    upload(request: UploadRequest): Promise<TransferResponse>;
    download(request: DownloadRequest): Promise<TransferResponse & { file: LocalFile }>;
    clearDownloads(): Promise<void>;
    /** Copies a picked file to storage that the system does not purge. */
    persist(file: LocalFile): Promise<LocalFile>;
    /** Returns a persisted file with its current URI, which an app update can change. */
    locate(file: LocalFile): LocalFile;
    remove(file: LocalFile): Promise<void>;
  };
  /** Both resolve when the user cancels. */
  shareFile(file: LocalFile): Promise<void>;
  shareText(text: string): Promise<void>;
  dialPhone(phone: string): Promise<void>;
  playConfirmationHaptic(): void;
  /** Open while it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  PdfView: ComponentType<PdfViewProps>;
  HtmlView: ComponentType<HtmlViewProps>;
}
