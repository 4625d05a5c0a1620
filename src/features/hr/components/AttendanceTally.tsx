import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { formatCount } from '@/lib/money';
import { Card, Column, getStateTone, ProgressBar, Row, Text } from '@/ui';
import { attendanceStatuses } from '../attendance';

interface AttendanceTallyProps {
  rows: Schemas['AttendanceRow'][];
  hasUnsavedChanges: boolean;
}

/** How many of a day's employees have each status, including the marks not yet saved. */
export function AttendanceTally({ rows, hasUnsavedChanges }: AttendanceTallyProps) {
  const { t } = useTranslation();
  const markedCount = rows.filter(row => row.status !== null).length;
  const progress = t('hr.home.marked', { marked: markedCount, total: rows.length });
  return (
    <Card>
      <Row wraps gap="xs" justify="space-between">
        <Text isTabular variant="subheading">
          {progress}
        </Text>
        {hasUnsavedChanges && (
          <Text variant="secondary" weight="semibold" color="warning">
            {t('hr.attendance.unsaved')}
          </Text>
        )}
      </Row>
      <ProgressBar label={progress} ratio={markedCount / rows.length} />
      <Row gap="xs" align="flex-start">
        {attendanceStatuses.map(status => {
          const count = rows.filter(row => row.status === status).length;
          return (
            <Column key={status} isFlexible align="center">
              <Text isTabular variant="heading" color={count > 0 ? getStateTone(status) : 'muted'}>
                {formatCount(count)}
              </Text>
              <Text variant="caption" color="muted" align="center">
                {t(`states.${status}`)}
              </Text>
            </Column>
          );
        })}
      </Row>
    </Card>
  );
}
