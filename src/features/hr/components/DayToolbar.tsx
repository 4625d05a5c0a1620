import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatShortDate, getToday, shiftDate, toMonth } from '@/lib/dates';
import { Chip, ChipBar, Icon, Row, Text } from '@/ui';
import { useAttendanceMonth } from '../api';
import { formatDay } from '../format';
import { DayPickerSheet } from './DayPickerSheet';
import { PeriodStepper } from './PeriodStepper';

interface DayToolbarProps {
  date: string;
  onChange: (date: string) => void;
}

/** Selects the day of the attendance sheet, and lists that month's incomplete days. */
export function DayToolbar({ date, onChange }: DayToolbarProps) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { data: month } = useAttendanceMonth(toMonth(date));
  const incompleteDays = month?.days.filter(day => day.missingCount > 0) ?? [];
  const today = getToday();
  return (
    <>
      <PeriodStepper
        previousLabel={t('hr.calendar.previousDay')}
        nextLabel={t('hr.calendar.nextDay')}
        onPrevious={() => onChange(shiftDate(date, -1))}
        onNext={date < today ? () => onChange(shiftDate(date, 1)) : undefined}
      >
        <Chip
          opensPicker
          icon="calendar-blank-outline"
          label={
            date === today ? `${t('common.today')}, ${formatShortDate(date)}` : formatDay(date)
          }
          onPress={() => setIsPickerOpen(true)}
        />
      </PeriodStepper>
      {incompleteDays.length > 0 && (
        <ChipBar>
          <Row gap="xs">
            <Icon name="alert-outline" size={16} color="warning" />
            <Text variant="secondary" weight="semibold" color="warning">
              {t('hr.attendance.incomplete')}
            </Text>
          </Row>
          {incompleteDays.map(day => (
            <Chip
              key={day.date}
              label={formatShortDate(day.date)}
              isSelected={day.date === date}
              onPress={() => onChange(day.date)}
            />
          ))}
        </ChipBar>
      )}
      {isPickerOpen && (
        <DayPickerSheet date={date} onPick={onChange} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
