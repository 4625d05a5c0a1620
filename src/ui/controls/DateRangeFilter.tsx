import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getMonthRange, getToday, shiftMonth, toMonth, type DateRange } from '@/lib/dates';
import { Column, Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { Chip } from './Chip';
import { ChipBar } from './ChipBar';
import { DateInput } from './DateInput';

const presetNames = ['thisMonth', 'lastMonth', 'threeMonths', 'thisYear', 'lastYear'] as const;

export function getPresetRange(name: (typeof presetNames)[number]): DateRange {
  const today = getToday();
  const month = toMonth(today);
  const year = Number(today.slice(0, 4));
  return {
    thisMonth: { from: `${month}-01`, to: today },
    lastMonth: getMonthRange(shiftMonth(month, -1)),
    threeMonths: { from: `${shiftMonth(month, -2)}-01`, to: today },
    thisYear: { from: `${year}-01-01`, to: today },
    lastYear: { from: `${year - 1}-01-01`, to: `${year - 1}-12-31` },
  }[name];
}

interface DateRangeFilterProps {
  value: DateRange;
  onChange: (range: DateRange) => void;
  /** Chips shown before the presets, such as the branch filter. */
  children?: ReactNode;
}

export function DateRangeFilter({ value, onChange, children }: DateRangeFilterProps) {
  const { t } = useTranslation();
  const isReversed = value.to < value.from;
  const selectedPreset = presetNames.find(name => {
    const range = getPresetRange(name);
    return range.from === value.from && range.to === value.to;
  });
  return (
    <Column gap="xs">
      <Row gap="sm">
        <Column isFlexible>
          <DateInput
            label={t('common.from')}
            value={value.from}
            onChange={from => onChange({ ...value, from })}
          />
        </Column>
        <Column isFlexible>
          <DateInput
            label={t('common.to')}
            value={value.to}
            isInvalid={isReversed}
            onChange={to => onChange({ ...value, to })}
          />
        </Column>
      </Row>
      {isReversed && (
        <Text role="alert" variant="secondary" color="danger">
          {t('errors.reversed_date_range')}
        </Text>
      )}
      <ChipBar>
        {children}
        {presetNames.map(name => (
          <Chip
            key={name}
            label={t(`dateRange.${name}`)}
            isSelected={name === selectedPreset}
            onPress={() => onChange(getPresetRange(name))}
          />
        ))}
      </ChipBar>
    </Column>
  );
}
