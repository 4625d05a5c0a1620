import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { formatCount } from '@/lib/money';
import { Headline, ProgressBar } from '@/ui';
import { attendanceStatuses, getStatusCount } from '../attendance';
import { formatDay } from '../format';

export function TodayCard({ overview }: { overview: Schemas['HrOverview'] }) {
  const { t } = useTranslation();
  const { today, counts, employeeCount } = overview;
  const markedCount = employeeCount - counts.unmarked;
  const progress = t('hr.home.marked', { marked: markedCount, total: employeeCount });
  const label = `${t('hr.attendance.title')} · ${formatDay(today.date)}`;
  if (today.kind !== 'working') {
    return (
      <Headline
        label={label}
        value={today.holidayName ?? t('hr.attendance.nonWorkingTitle')}
        caption={t('hr.attendance.nonWorkingMessage')}
      />
    );
  }
  return (
    <Headline
      label={label}
      value={progress}
      figures={attendanceStatuses.map(status => ({
        label: t(`states.${status}`),
        value: formatCount(getStatusCount(counts, status)),
      }))}
    >
      <ProgressBar
        color="onPrimary"
        label={progress}
        ratio={employeeCount > 0 ? markedCount / employeeCount : 0}
      />
    </Headline>
  );
}
