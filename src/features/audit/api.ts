import { api, pagination } from '@/api/client';
import { buildPath, type RemoteFile } from '@/api/transfers';
import type { QueryOf } from '@/api/types';
import { getToday } from '@/lib/dates';

export type AuditFilter = QueryOf<'/audit-log/export'>;

export function useAuditEntries(query: AuditFilter) {
  return api.useInfiniteQuery('get', '/audit-log', { params: { query } }, pagination);
}

export function getAuditLogFile(query: AuditFilter): RemoteFile {
  return {
    path: buildPath('/audit-log/export', { query }),
    name: `audit-log-${getToday()}.csv`,
    mimeType: 'text/csv',
  };
}
