import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { formatMonth, toMonth } from '@/lib/dates';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { Column, EmptyState, MenuRow, QueryView, RowGroup, Section } from '@/ui';
import { useHrOverview } from '../api';
import { PayrollRunCard } from './PayrollRunCard';
import { TodayCard } from './TodayCard';

/** The body of Home for an HR officer. */
export function HrHomeSection() {
  const query = useHrOverview();
  return (
    <QueryView query={query} skeletonRowCount={3}>
      {overview => (
        <Column gap="lg">
          <TodayCard overview={overview} />
          <Tasks overview={overview} />
          <OpenRuns overview={overview} />
        </Column>
      )}
    </QueryView>
  );
}

function Tasks({ overview }: { overview: Schemas['HrOverview'] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { today, counts, employeeCount, incompleteDays } = overview;
  const addEmployee = () => navigation.navigate('EmployeeForm');
  if (employeeCount === 0) {
    return (
      <EmptyState
        icon="badge-account-outline"
        title={t('hr.employees.emptyTitle')}
        message={t('hr.employees.emptyMessage')}
        action={{ label: t('hr.employees.add'), icon: 'plus', onPress: addEmployee }}
      />
    );
  }
  return (
    <RowGroup>
      {today.kind === 'working' && (
        <MenuRow
          icon="calendar-check-outline"
          label={t('hr.home.markAttendance')}
          description={
            counts.unmarked > 0
              ? t('hr.attendance.unmarkedCount', { count: counts.unmarked })
              : t('hr.attendance.complete')
          }
          onPress={() => navigation.navigate('Attendance', { date: today.date })}
        />
      )}
      {incompleteDays.length > 0 && (
        <MenuRow
          icon="calendar-alert-outline"
          tone="warning"
          label={t('hr.home.incompleteDays')}
          description={t('hr.home.incompleteDaysHint')}
          count={incompleteDays.length}
          onPress={() => navigation.navigate('Attendance', { date: incompleteDays[0] })}
        />
      )}
      <MenuRow
        icon="account-plus-outline"
        label={t('hr.employees.add')}
        description={t('hr.employeeCount', { count: employeeCount })}
        onPress={addEmployee}
      />
    </RowGroup>
  );
}

function OpenRuns({ overview }: { overview: Schemas['HrOverview'] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { today, currentRun, earlierUnpaidRuns } = overview;
  const openPayroll = () => navigation.navigate('Payroll');
  return (
    <Section
      title={t('hr.payroll.title')}
      action={{ label: t('common.viewAll'), onPress: openPayroll }}
    >
      {earlierUnpaidRuns.map(run => (
        <PayrollRunCard key={run.id} run={run} />
      ))}
      {currentRun ? (
        <PayrollRunCard run={currentRun} />
      ) : (
        <RowGroup>
          <MenuRow
            icon="account-cash-outline"
            label={formatMonth(toMonth(today.date))}
            description={t('hr.home.notStarted')}
            onPress={openPayroll}
          />
        </RowGroup>
      )}
    </Section>
  );
}
