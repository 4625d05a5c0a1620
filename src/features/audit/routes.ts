import type { ScreenMap } from '@/navigation/types';

export type AuditRoutes = {
  AuditLog: { entityId?: string } | undefined;
};

export const auditScreens: Partial<ScreenMap<AuditRoutes>> = {};
