import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { getToday, toMonth } from '@/lib/dates';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { Card, Column, Divider, getStateTone, Icon, QueryView, Row, Text } from '@/ui';
import { useEmployeeAttendance } from '../api';
import {
  attendanceStatuses,
  getStatusCount,
  statusIcons,
  type AttendanceStatus,
} from '../attendance';
import { MonthGrid, type DayMarker } from './MonthGrid';
import { MonthStepper } from './PeriodStepper';

export function EmployeeAttendance({ employeeId }: { employeeId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [month, setMonth] = useState(toMonth(getToday()));
  const query = useEmployeeAttendance(employeeId, month);
  const unmarkedMarker: DayMarker = {
    label: t('hr.attendance.unmarked'),
    icon: 'help',
    tone: 'muted',
  };

  function getStatusMarker(status: AttendanceStatus): DayMarker {
    return { label: t(`states.${status}`), icon: statusIcons[status], tone: getStateTone(status) };
  }

  function getDayMarker({ status, missing }: Schemas['EmployeeDay']) {
    if (status) {
      return getStatusMarker(status);
    }
    return missing ? unmarkedMarker : undefined;
  }

  return (
    <Column gap="xs">
      <MonthStepper month={month} onChange={setMonth} />
      <QueryView query={query} skeletonRowCount={3}>
        {({ days, counts }) => (
          <Card>
            <MonthGrid
              days={days}
              getMarker={getDayMarker}
              onPressDay={date => navigation.navigate('Attendance', { date })}
            />
            <Divider />
            <Row wraps>
              {attendanceStatuses.map(status => (
                <LegendItem
                  key={status}
                  marker={getStatusMarker(status)}
                  count={getStatusCount(counts, status)}
                />
              ))}
              {counts.unmarked > 0 && (
                <LegendItem marker={unmarkedMarker} count={counts.unmarked} />
              )}
            </Row>
          </Card>
        )}
      </QueryView>
    </Column>
  );
}

function LegendItem({ marker, count }: { marker: DayMarker; count: number }) {
  return (
    <Row gap="xs">
      <Icon name={marker.icon} size={14} color={marker.tone} />
      <Text variant="caption" color="muted">
        {marker.label}
      </Text>
      <Text variant="caption" weight="bold">
        {count}
      </Text>
    </Row>
  );
}
