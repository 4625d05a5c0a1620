import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDevice } from '@/device/DeviceContext';
import { formatDate, getToday } from '@/lib/dates';
import { SelectBox } from './SelectBox';

export interface DateInputProps {
  label: string;
  /** `YYYY-MM-DD`, or '' when no date is chosen. */
  value: string;
  onChange: (date: string) => void;
  min?: string;
  max?: string;
  /** Where the picker opens while `value` is empty. Defaults to today. */
  initialDate?: string;
  isInvalid?: boolean;
}

export function DateInput(props: DateInputProps) {
  const { label, value, onChange, min, max, initialDate, isInvalid } = props;
  const { t } = useTranslation();
  const { DatePicker } = useDevice();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectBox
        label={label}
        icon="calendar-blank-outline"
        text={value ? formatDate(value) : undefined}
        placeholder={t('common.chooseDate')}
        isInvalid={isInvalid}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {isOpen && (
        <DatePicker
          title={label}
          value={value || (initialDate ?? getToday())}
          min={min}
          max={max}
          onCancel={() => setIsOpen(false)}
          onPick={date => {
            setIsOpen(false);
            onChange(date);
          }}
        />
      )}
    </>
  );
}
