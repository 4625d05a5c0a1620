import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import type { RouteProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { QueryScreen, showToast } from '@/ui';
import { useCreateEmployee, useEmployee, useUpdateEmployee } from '../api';
import { EmployeeForm } from '../components/EmployeeForm';

export function EmployeeFormScreen({ route }: RouteProps<'EmployeeForm'>) {
  const employeeId = route.params?.employeeId;
  return employeeId ? <ExistingEmployeeForm employeeId={employeeId} /> : <NewEmployeeForm />;
}

function NewEmployeeForm() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const createEmployee = useCreateEmployee();

  async function saveEmployee(body: Schemas['EmployeeInput']) {
    const employee = await createEmployee.mutateAsync({ body });
    showToast(t('hr.employee.added', { name: employee.name }));
    navigation.replace('Employee', { employeeId: employee.id });
  }

  return <EmployeeForm title={t('hr.employee.newTitle')} onSubmit={saveEmployee} />;
}

function ExistingEmployeeForm({ employeeId }: { employeeId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useEmployee(employeeId);
  const updateEmployee = useUpdateEmployee();
  const title = t('hr.employee.editTitle');

  async function saveEmployee(body: Schemas['EmployeeInput']) {
    await updateEmployee.mutateAsync({ params: { path: { employee_id: employeeId } }, body });
    showToast(t('common.saved'));
    navigation.goBack();
  }

  return (
    <QueryScreen title={title} query={query}>
      {employee => <EmployeeForm title={title} employee={employee} onSubmit={saveEmployee} />}
    </QueryScreen>
  );
}
