import type { ScreenMap } from '@/navigation/types';

export type HrRoutes = {
  Employees: undefined;
  Employee: { employeeId: string };
  Attendance: { date?: string } | undefined;
  Payroll: undefined;
  WorkingWeek: undefined;
};

export const hrScreens: Partial<ScreenMap<HrRoutes>> = {};
