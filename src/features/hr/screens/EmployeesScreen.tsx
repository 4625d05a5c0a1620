import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BranchFilter } from '@/features/branches/components/BranchFilter';
import { useSearchText } from '@/lib/useSearchText';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import {
  Avatar,
  Button,
  ChipBar,
  ChipOptions,
  EmptyState,
  FloatingActions,
  Icon,
  NoMatchesState,
  PagedList,
  RecordCard,
  Screen,
  SearchBox,
} from '@/ui';
import { useEmployees } from '../api';

export function EmployeesScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { box, search } = useSearchText();
  const [active, setActive] = useState(true);
  const [branchId, setBranchId] = useState<string>();
  const query = useEmployees({ search, active, branchId });
  const counts = query.data?.pages[0];
  const addAction = {
    label: t('hr.employees.add'),
    icon: 'plus',
    onPress: () => navigation.navigate('EmployeeForm'),
  } as const;
  return (
    <Screen
      title={t('hr.employees.title')}
      toolbar={
        <>
          <SearchBox placeholder={t('hr.employees.search')} {...box} />
          <ChipBar>
            <ChipOptions
              value={active}
              onChange={setActive}
              options={[
                { value: true, label: t('hr.employees.current'), count: counts?.activeCount },
                { value: false, label: t('hr.employees.former'), count: counts?.inactiveCount },
              ]}
            />
            <BranchFilter value={branchId} onChange={setBranchId} />
          </ChipBar>
        </>
      }
    >
      <PagedList
        query={query}
        renderItem={employee => (
          <RecordCard
            leading={<Avatar name={employee.name} />}
            title={employee.name}
            subtitle={`${employee.role} · ${employee.branchName}`}
            badge={<Icon name="chevron-right" color="muted" />}
            onPress={() => navigation.navigate('Employee', { employeeId: employee.id })}
          />
        )}
        empty={
          search || branchId || !active ? (
            <NoMatchesState />
          ) : (
            <EmptyState
              icon="badge-account-outline"
              title={t('hr.employees.emptyTitle')}
              message={t('hr.employees.emptyMessage')}
              action={addAction}
            />
          )
        }
      />
      <FloatingActions>
        <Button {...addAction} />
      </FloatingActions>
    </Screen>
  );
}
