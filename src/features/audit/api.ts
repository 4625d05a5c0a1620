import { useMutation } from '@tanstack/react-query';
import { api, pagination } from '@/api/client';
import { buildPath, downloadFile } from '@/api/transfers';
import type { QueryOf } from '@/api/types';
import { useDevice } from '@/device/DeviceContext';
import { getToday } from '@/lib/dates';

export type AuditFilter = QueryOf<'/audit-log/export'>;

export function useAuditEntries(query: AuditFilter) {
  return api.useInfiniteQuery('get', '/audit-log', { params: { query } }, pagination);
}

export function useShareAuditLog() {
  const device = useDevice();
  return useMutation({
    mutationFn: async (query: AuditFilter) => {
      const file = await downloadFile(device, {
        path: buildPath('/audit-log/export', { query }),
        name: `audit-log-${getToday()}.csv`,
        mimeType: 'text/csv',
      });
      await device.shareFile(file);
    },
  });
}
