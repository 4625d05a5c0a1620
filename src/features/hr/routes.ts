import type { ScreenMap } from '@/navigation/types';
import { AttendanceScreen } from './screens/AttendanceScreen';
import { EmployeeFormScreen } from './screens/EmployeeFormScreen';
import { EmployeeScreen } from './screens/EmployeeScreen';
import { EmployeesScreen } from './screens/EmployeesScreen';
import { PayrollRunScreen } from './screens/PayrollRunScreen';
import { PayrollScreen } from './screens/PayrollScreen';
import { PayslipScreen } from './screens/PayslipScreen';
import { WorkingWeekScreen } from './screens/WorkingWeekScreen';

export type HrRoutes = {
  Employees: undefined;
  Employee: { employeeId: string };
  EmployeeForm: { employeeId?: string } | undefined;
  Attendance: { date?: string } | undefined;
  Payroll: undefined;
  PayrollRun: { runId: string };
  Payslip: { runId: string; employeeId: string };
  WorkingWeek: undefined;
};

export const hrScreens: ScreenMap<HrRoutes> = {
  Employees: EmployeesScreen,
  Employee: EmployeeScreen,
  EmployeeForm: EmployeeFormScreen,
  Attendance: AttendanceScreen,
  Payroll: PayrollScreen,
  PayrollRun: PayrollRunScreen,
  Payslip: PayslipScreen,
  WorkingWeek: WorkingWeekScreen,
};
