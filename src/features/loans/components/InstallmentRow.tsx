import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '@/api/types';
import { formatDate } from '@/lib/dates';
import { formatAmount } from '@/lib/money';
import { radii, useTheme, type Tone } from '@/theme';
import { MenuRow, Money, Text } from '@/ui';

/** An installment that is only planned, or one of a loan that was never disbursed. */
export function PlannedInstallmentRow({
  installment,
}: {
  installment: Schemas['PreviewInstallment'];
}) {
  const { t } = useTranslation();
  return (
    <MenuRow
      leading={<InstallmentNumber no={installment.no} tone="muted" />}
      label={formatDate(installment.dueDate)}
      description={t('loans.schedule.breakdown', {
        interest: formatAmount(installment.interestDue),
      })}
      accessory={<Money amount={installment.amount} />}
    />
  );
}

export function InstallmentNumber({ no, tone }: { no: number; tone: Tone }) {
  const { tints } = useTheme();
  return (
    <View style={[styles.circle, { backgroundColor: tints[tone] }]}>
      <Text isTabular variant="caption" weight="bold" color={tone}>
        {no}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    minWidth: 32,
    minHeight: 32,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
