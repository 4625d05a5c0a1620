import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { api, pagination } from '@/api/client';
import type { paths } from '@/api/schema';
import { buildPath, downloadFile, uploadFile, type RemoteFile } from '@/api/transfers';
import type { LocalFile } from '@/device/Device';
import { useDevice } from '@/device/DeviceContext';
import { getToday } from '@/lib/dates';

const PROGRESS_INTERVAL_MILLISECONDS = 1000;

export type ImportRoute = '/imports/clients' | '/imports/loans' | '/imports/mpesa-statement';

type Operation<Route extends ImportRoute> = paths[Route]['post'];

export type ImportQuery<Route extends ImportRoute> = Operation<Route>['parameters']['query'];

export type ImportResult<Route extends ImportRoute = ImportRoute> =
  Operation<Route>['responses'][200]['content']['application/json'];

export function useImportOverview() {
  return api.useQuery('get', '/imports/overview');
}

export function useImportHistory() {
  return api.useInfiniteQuery('get', '/imports', { params: { query: { limit: 5 } } }, pagination);
}

export function useStatementHistory() {
  const params = { query: { limit: 10 } };
  return api.useInfiniteQuery('get', '/imports/mpesa-statement', { params }, pagination);
}

export function useHeldReversals() {
  return api.useInfiniteQuery('get', '/held-reversals', { params: { query: {} } }, pagination);
}

export function useReviewReversal() {
  return api.useMutation('post', '/held-reversals/{row_id}/review');
}

export function useSetOpeningBalance() {
  return api.useMutation('put', '/branches/{branch_id}/opening-balance');
}

/** Polls while mounted. Nothing is kept, so a new import never shows the last one's progress. */
export function useImportProgress() {
  return api.useQuery('get', '/imports/progress', undefined, {
    refetchInterval: PROGRESS_INTERVAL_MILLISECONDS,
    gcTime: 0,
    persister: undefined,
  });
}

export function useUploadImport<Route extends ImportRoute>(
  route: Route,
  query: ImportQuery<Route>,
) {
  const device = useDevice();
  const [uploadedRatio, setUploadedRatio] = useState(0);
  const mutation = useMutation({
    mutationFn: ({ file, dryRun }: { file: LocalFile; dryRun: boolean }) => {
      setUploadedRatio(0);
      const path = buildPath(route, { query: { ...query, dryRun } });
      return uploadFile<ImportResult<Route>>(device, path, file, setUploadedRatio);
    },
  });
  return { mutation, uploadedRatio };
}

/** Rejects on failure, so that the confirmation sheet shows the error. */
export function useShareAllRecords() {
  const device = useDevice();
  return useMutation({
    mutationFn: async () => {
      const name = `mizania-${getToday()}.zip`;
      const file = { path: buildPath('/export'), name, mimeType: 'application/zip' };
      await device.shareFile(await downloadFile(device, file));
    },
  });
}

export function getTemplateFile(kind: 'clients' | 'loans'): RemoteFile {
  return {
    path: buildPath('/imports/{kind}/template', { path: { kind } }),
    name: `${kind}-template.csv`,
    mimeType: 'text/csv',
  };
}
