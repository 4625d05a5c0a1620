import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { getToday, toMonth } from '@/lib/dates';
import { QueryView, Sheet } from '@/ui';
import { useAttendanceMonth } from '../api';
import { MonthGrid, type DayMarker } from './MonthGrid';
import { MonthStepper } from './PeriodStepper';

interface DayPickerSheetProps {
  date: string;
  onPick: (date: string) => void;
  onClose: () => void;
}

export function DayPickerSheet({ date, onPick, onClose }: DayPickerSheetProps) {
  const { t } = useTranslation();
  const [month, setMonth] = useState(toMonth(date));
  const query = useAttendanceMonth(month);

  function getMarker(day: Schemas['AttendanceDay']): DayMarker | undefined {
    if (day.missingCount > 0) {
      const label = t('hr.attendance.unmarkedCount', { count: day.missingCount });
      return { label, icon: 'alert-outline', tone: 'warning' };
    }
    return day.kind === 'working' && day.date < getToday()
      ? { label: t('hr.attendance.complete'), icon: 'check', tone: 'success' }
      : undefined;
  }

  return (
    <Sheet
      title={t('hr.attendance.chooseDay')}
      subtitle={t('hr.attendance.chooseDayHint')}
      onClose={onClose}
    >
      <MonthStepper month={month} onChange={setMonth} />
      <QueryView query={query} skeletonRowCount={3}>
        {({ days }) => (
          <MonthGrid
            days={days}
            getMarker={getMarker}
            onPressDay={pickedDate => {
              onClose();
              onPick(pickedDate);
            }}
          />
        )}
      </QueryView>
    </Sheet>
  );
}
