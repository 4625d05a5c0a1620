import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { Button, MenuRow, RowGroup, Section } from '@/ui';
import { formatDay, formatNames } from '../format';

const COLLAPSED_DAY_COUNT = 3;

/** What must be corrected before a draft can be approved, each with a link to its screen. */
export function RunBlockers({ run }: { run: Schemas['PayrollRunDetail'] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { missingAttendance, negativeNetEmployees } = run;
  if (missingAttendance.length === 0 && negativeNetEmployees.length === 0) {
    return null;
  }
  const days = isExpanded ? missingAttendance : missingAttendance.slice(0, COLLAPSED_DAY_COUNT);
  return (
    <Section title={t('hr.payroll.blockers')}>
      <RowGroup>
        {negativeNetEmployees.map(({ employeeId, name }) => (
          <MenuRow
            key={employeeId}
            icon="cash-remove"
            tone="danger"
            label={name}
            description={t('hr.payroll.negativeNet')}
            onPress={() => navigation.navigate('Payslip', { runId: run.id, employeeId })}
          />
        ))}
        {days.map(({ date, employees }) => (
          <MenuRow
            key={date}
            icon="calendar-alert-outline"
            tone="warning"
            label={formatDay(date)}
            description={t('hr.payroll.unmarkedNames', { names: formatNames(employees) })}
            onPress={() => navigation.navigate('Attendance', { date })}
          />
        ))}
        {days.length < missingAttendance.length && (
          <Button
            variant="plain"
            label={t('hr.payroll.showAllDays', { count: missingAttendance.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
