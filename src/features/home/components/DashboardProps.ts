import type { Schemas } from '@/api/types';

export interface DashboardProps {
  dashboard: Schemas['Dashboard'];
  /** The branch filter, which is passed on to the screens that a figure opens. */
  branchId: string | undefined;
}
