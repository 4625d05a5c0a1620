import { api, pagination } from '@/api/client';
import { queryClient } from '@/api/queryClient';
import { buildPath, type RemoteFile } from '@/api/transfers';
import type { QueryOf, Schemas } from '@/api/types';

export function useHrOverview() {
  return api.useQuery('get', '/hr/overview');
}

export function useEmployees(query: QueryOf<'/employees'>) {
  return api.useInfiniteQuery('get', '/employees', { params: { query } }, pagination);
}

export function useEmployee(employeeId: string) {
  return api.useQuery('get', '/employees/{employee_id}', {
    params: { path: { employee_id: employeeId } },
  });
}

export function useCreateEmployee() {
  return api.useMutation('post', '/employees');
}

export function useUpdateEmployee() {
  return api.useMutation('put', '/employees/{employee_id}');
}

export function useEmployeeAttendance(employeeId: string, month: string) {
  return api.useQuery('get', '/employees/{employee_id}/attendance', {
    params: { path: { employee_id: employeeId }, query: { month } },
  });
}

export function useEmployeePayslips(employeeId: string) {
  return api.useQuery('get', '/employees/{employee_id}/payslips', {
    params: { path: { employee_id: employeeId } },
  });
}

export function useAttendanceMonth(month: string) {
  return api.useQuery('get', '/attendance', { params: { query: { month } } });
}

export function useAttendanceSheet(day: string) {
  return api.useQuery('get', '/attendance/{day}', { params: { path: { day } } });
}

/** Stores the returned sheet at once, so that saved marks never flash back to their old values. */
export function useMarkAttendance() {
  return api.useMutation('put', '/attendance/{day}', {
    onSuccess: (sheet, { params }) => {
      const { queryKey } = api.queryOptions('get', '/attendance/{day}', { params });
      queryClient.setQueryData(queryKey, sheet);
    },
  });
}

export function useWorkingWeek() {
  return api.useQuery('get', '/settings/working-week');
}

export function useSetWorkingWeek() {
  return api.useMutation('put', '/settings/working-week');
}

export function usePublicHolidays() {
  return api.useQuery('get', '/public-holidays');
}

export function usePayrollRuns() {
  return api.useInfiniteQuery('get', '/payroll-runs', { params: { query: {} } }, pagination);
}

export function usePayrollRun(runId: string) {
  return api.useQuery('get', '/payroll-runs/{run_id}', { params: { path: { run_id: runId } } });
}

export function useCreatePayrollRun() {
  return api.useMutation('post', '/payroll-runs');
}

export function useDeletePayrollRun() {
  return api.useMutation('delete', '/payroll-runs/{run_id}');
}

export function useApprovePayrollRun() {
  return api.useMutation('post', '/payroll-runs/{run_id}/approve');
}

export function usePayPayrollRun() {
  return api.useMutation('post', '/payroll-runs/{run_id}/pay');
}

export function getPaymentListFile(run: Schemas['PayrollRunSummary']): RemoteFile {
  return {
    path: buildPath('/payroll-runs/{run_id}/payment-list', { path: { run_id: run.id } }),
    name: `payment-list-${run.month}.csv`,
    mimeType: 'text/csv',
  };
}

export function getPayslipFile(run: Schemas['PayrollRunSummary'], employeeId: string): RemoteFile {
  return {
    path: buildPath('/payroll-runs/{run_id}/payslips/{employee_id}', {
      path: { run_id: run.id, employee_id: employeeId },
    }),
    name: `payslip-${run.month}.pdf`,
    mimeType: 'application/pdf',
  };
}
