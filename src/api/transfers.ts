/** Uploads and downloads, which go through the Device because `fetch` cannot stream files. */
import { useQuery } from '@tanstack/react-query';
import { createFinalURL, createQuerySerializer, defaultPathSerializer } from 'openapi-fetch';
import type { Device, LocalFile, TransferResponse } from '@/device/Device';
import { useDevice } from '@/device/DeviceContext';
import { sendAuthorized } from './authorization';
import { sendIdempotent } from './idempotency';
import type { paths } from './schema';
import { getServerUrl } from './serverUrl';
import { performExchange, type Exchange } from './transport';

export interface RemoteFile {
  /** From `buildPath`, or a path that the server returned. */
  path: string;
  name: string;
  mimeType: string;
}

export function buildPath(
  route: keyof paths,
  params: { path?: Record<string, unknown>; query?: Record<string, unknown> } = {},
): string {
  return createFinalURL(route, {
    baseUrl: '',
    params,
    querySerializer: createQuerySerializer(),
    pathSerializer: defaultPathSerializer,
  });
}

function toExchange<Result>(response: TransferResponse, result: Result): Exchange<Result> {
  return { status: response.status, result, readBody: async () => response.body };
}

export async function uploadFile<ResponseBody>(
  device: Device,
  path: string,
  file: LocalFile,
  onProgress?: (ratio: number) => void,
): Promise<ResponseBody> {
  const url = getServerUrl() + path;
  const body = await sendIdempotent(`${url}#${file.uri}`, keyHeader =>
    sendAuthorized(authorizationHeader =>
      performExchange(async () => {
        const headers = { ...keyHeader, ...authorizationHeader };
        const response = await device.files.upload({ url, headers, file, onProgress });
        return toExchange(response, response.body);
      }),
    ),
  );
  return JSON.parse(body);
}

export function downloadFile(device: Device, { path, ...file }: RemoteFile): Promise<LocalFile> {
  return sendAuthorized(headers =>
    performExchange(async () => {
      const url = getServerUrl() + path;
      const response = await device.files.download({ url, headers, ...file });
      return toExchange(response, response.file);
    }),
  );
}

/** Downloads once for as long as the file is on screen. */
export function useDownloadedFile(file: RemoteFile) {
  const device = useDevice();
  return useQuery({
    queryKey: ['download', file.path],
    queryFn: () => downloadFile(device, file),
    staleTime: 'static',
    // An uploaded file never changes, unlike an export.
    gcTime: file.path.startsWith('/files/') ? Infinity : 0,
  });
}
