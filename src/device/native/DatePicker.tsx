import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { toDateString } from '@/lib/dates';
import { useTheme } from '@/theme';
import { Button, Sheet } from '@/ui';
import type { DatePickerProps } from '../Device';

function parseLimits({ min, max }: DatePickerProps) {
  return {
    minimumDate: min ? parseISO(min) : undefined,
    maximumDate: max ? parseISO(max) : undefined,
  };
}

/** Opens the system dialog once. The library's component reopens it on every render. */
export function AndroidDatePicker(props: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseISO(props.value),
      ...parseLimits(props),
      onValueChange: (_, date) => props.onPick(toDateString(date)),
      onDismiss: props.onCancel,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

/** iOS has only an inline calendar, which reports every change, so a sheet confirms the date. */
export function IosDatePicker(props: DatePickerProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [date, setDate] = useState(() => parseISO(props.value));
  return (
    <Sheet
      title={props.title}
      onClose={props.onCancel}
      actions={<Button label={t('common.done')} onPress={() => props.onPick(toDateString(date))} />}
    >
      <DateTimePicker
        mode="date"
        display="inline"
        value={date}
        {...parseLimits(props)}
        accentColor={colors.primary}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_, pickedDate) => setDate(pickedDate)}
        style={{ alignSelf: 'center' }}
      />
    </Sheet>
  );
}

export const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
