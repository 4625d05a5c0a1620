import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentsSection } from '@/features/documents/components/DocumentsSection';
import type { RouteProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { getVisibleData, QueryView, Screen, ScrollBody, UnderlinedTabs } from '@/ui';
import { useEmployee } from '../api';
import { EmployeeAttendance } from '../components/EmployeeAttendance';
import { EmployeePay } from '../components/EmployeePay';
import { EmployeeProfileCard } from '../components/EmployeeProfileCard';

const tabs = ['attendance', 'pay', 'documents'] as const;

export function EmployeeScreen({ route }: RouteProps<'Employee'>) {
  const { employeeId } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useEmployee(employeeId);
  const [tab, setTab] = useState<(typeof tabs)[number]>('attendance');
  return (
    <Screen
      hasBand
      title={t('hr.employee.title')}
      headerAction={
        getVisibleData(query) && {
          icon: 'pencil-outline',
          label: t('common.edit'),
          onPress: () => navigation.navigate('EmployeeForm', { employeeId }),
        }
      }
    >
      <ScrollBody>
        <QueryView query={query}>
          {employee => (
            <>
              <EmployeeProfileCard employee={employee} />
              <UnderlinedTabs
                value={tab}
                onChange={setTab}
                options={tabs.map(value => ({ value, label: t(`hr.employee.tabs.${value}`) }))}
              />
              {tab === 'attendance' && <EmployeeAttendance employeeId={employeeId} />}
              {tab === 'pay' && <EmployeePay employee={employee} />}
              {tab === 'documents' && (
                <DocumentsSection ownerType="employee" ownerId={employeeId} />
              )}
            </>
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
