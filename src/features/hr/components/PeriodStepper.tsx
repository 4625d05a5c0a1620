import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { formatMonth, getToday, shiftMonth, toMonth } from '@/lib/dates';
import { sizes } from '@/theme';
import { Column, IconButton, Row, Text } from '@/ui';

interface PeriodStepperProps {
  previousLabel: string;
  nextLabel: string;
  onPrevious: () => void;
  /** Undefined at the latest period. */
  onNext?: () => void;
  children: ReactNode;
}

export function PeriodStepper(props: PeriodStepperProps) {
  const { previousLabel, nextLabel, onPrevious, onNext, children } = props;
  return (
    <Row gap="xs">
      <IconButton icon="chevron-left" label={previousLabel} onPress={onPrevious} />
      <Column isFlexible align="center">
        {children}
      </Column>
      {onNext ? (
        <IconButton icon="chevron-right" label={nextLabel} onPress={onNext} />
      ) : (
        <View style={styles.spacer} />
      )}
    </Row>
  );
}

interface MonthStepperProps {
  month: string;
  onChange: (month: string) => void;
}

export function MonthStepper({ month, onChange }: MonthStepperProps) {
  const { t } = useTranslation();
  return (
    <PeriodStepper
      previousLabel={t('hr.calendar.previousMonth')}
      nextLabel={t('hr.calendar.nextMonth')}
      onPrevious={() => onChange(shiftMonth(month, -1))}
      onNext={month < toMonth(getToday()) ? () => onChange(shiftMonth(month, 1)) : undefined}
    >
      <Text variant="subheading">{formatMonth(month)}</Text>
    </PeriodStepper>
  );
}

const styles = StyleSheet.create({ spacer: { width: sizes.touchTarget } });
