import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { formatCount } from '@/lib/money';
import { Column, HeadlineCard, ProgressBar, Text } from '@/ui';
import { attendanceStatuses, getStatusCount } from '../attendance';
import { formatDay } from '../format';
import { HeadlineFigures } from './HeadlineFigures';

export function TodayCard({ overview }: { overview: Schemas['HrOverview'] }) {
  const { t } = useTranslation();
  const { today, counts, employeeCount } = overview;
  const markedCount = employeeCount - counts.unmarked;
  const progress = t('hr.home.marked', { marked: markedCount, total: employeeCount });
  const isWorkingDay = today.kind === 'working';
  return (
    <HeadlineCard>
      <Column gap="xs">
        <Text variant="secondary" weight="medium" color="onPrimary">
          {`${t('hr.attendance.title')} · ${formatDay(today.date)}`}
        </Text>
        <Text isTabular variant={isWorkingDay ? 'display' : 'largeTitle'} color="onPrimary">
          {isWorkingDay ? progress : (today.holidayName ?? t('hr.attendance.nonWorkingTitle'))}
        </Text>
      </Column>
      {isWorkingDay ? (
        <>
          <ProgressBar
            color="onPrimary"
            label={progress}
            ratio={employeeCount > 0 ? markedCount / employeeCount : 0}
          />
          <HeadlineFigures
            figures={attendanceStatuses.map(status => ({
              label: t(`states.${status}`),
              value: formatCount(getStatusCount(counts, status)),
            }))}
          />
        </>
      ) : (
        <Text color="onPrimary">{t('hr.attendance.nonWorkingMessage')}</Text>
      )}
    </HeadlineCard>
  );
}
