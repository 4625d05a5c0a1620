import type { QueryOf } from '@/api/types';
import type { ScreenMap } from '@/navigation/types';
import { AuditLogScreen } from './screens/AuditLogScreen';

export type AuditRoutes = {
  AuditLog: QueryOf<'/audit-log/export'> | undefined;
};

export const auditScreens: ScreenMap<AuditRoutes> = { AuditLog: AuditLogScreen };
