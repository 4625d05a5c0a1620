import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { getToday } from '@/lib/dates';
import { createThemedStyles, radii, sizes, useTheme, type Tone } from '@/theme';
import { Icon, Row, Text, Touchable, type IconName } from '@/ui';
import { formatDay, formatShortWeekday, weekdayNumbers } from '../format';

export interface DayMarker {
  label: string;
  icon: IconName;
  tone: Tone;
}

interface MonthGridProps<Day> {
  days: Day[];
  getMarker: (day: Day) => DayMarker | undefined;
  onPressDay: (date: string) => void;
}

/** A calendar whose weeks start on Monday. Only working days up to today can be pressed. */
export function MonthGrid<Day extends Schemas['CalendarDay']>(props: MonthGridProps<Day>) {
  const { days, getMarker, onPressDay } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const leadingCellCount = days[0] ? getISODay(parseISO(days[0].date)) - 1 : 0;
  return (
    <Row wraps style={styles.grid}>
      {weekdayNumbers.map(weekdayNumber => (
        <View key={weekdayNumber} aria-hidden style={styles.cell}>
          <Text variant="caption" weight="semibold" color="muted" align="center" numberOfLines={1}>
            {formatShortWeekday(weekdayNumber)}
          </Text>
        </View>
      ))}
      {Array.from({ length: leadingCellCount }, (_, index) => (
        <View key={`leading-${index}`} style={styles.cell} />
      ))}
      {days.map(day => (
        <DayCell
          key={day.date}
          day={day}
          marker={
            day.kind === 'holiday'
              ? { label: t('hr.calendar.holiday'), icon: 'flag-variant-outline', tone: 'muted' }
              : getMarker(day)
          }
          onPress={() => onPressDay(day.date)}
        />
      ))}
    </Row>
  );
}

interface DayCellProps {
  day: Schemas['CalendarDay'];
  marker: DayMarker | undefined;
  onPress: () => void;
}

function DayCell({ day, marker, onPress }: DayCellProps) {
  const styles = useStyles();
  const { tints } = useTheme();
  const today = getToday();
  const isPressable = day.kind === 'working' && day.date <= today;
  return (
    <Touchable
      aria-label={marker ? `${formatDay(day.date)}: ${marker.label}` : formatDay(day.date)}
      disabled={!isPressable}
      onPress={onPress}
      style={styles.cell}
    >
      <View
        style={[
          styles.day,
          marker && { backgroundColor: tints[marker.tone] },
          day.date === today && styles.today,
        ]}
      >
        <Text
          isTabular
          variant="secondary"
          weight={isPressable ? 'semibold' : 'regular'}
          color={isPressable ? 'text' : 'muted'}
        >
          {parseISO(day.date).getDate()}
        </Text>
        {marker && <Icon name={marker.icon} size={13} color={marker.tone} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { gap: 0 },
  // Slightly under a seventh, so that rounding never wraps Sunday onto the next line.
  cell: { width: '14.28%', padding: 2 },
  day: {
    minHeight: sizes.touchTarget - 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
  today: { borderWidth: 1.5, borderColor: colors.primary },
}));
