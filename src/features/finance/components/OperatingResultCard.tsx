import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { computeRatio, formatMoney, isNegative } from '@/lib/money';
import { Card, Column, Divider, KeyValue, ProgressBar } from '@/ui';

interface OperatingResultCardProps {
  result: Schemas['OperatingResultSummary'];
  onPress?: () => void;
}

/** Income and expenses as two bars on one scale, over the surplus or deficit. */
export function OperatingResultCard({ result, onPress }: OperatingResultCardProps) {
  const { t } = useTranslation();
  const { income, expenses, surplus } = result;
  const isDeficit = isNegative(surplus);
  const bars = [
    { label: t('finance.income.title'), amount: income, color: 'primary' },
    { label: t('finance.expenses.title'), amount: expenses, color: 'warning' },
  ] as const;
  return (
    <Card onPress={onPress}>
      {bars.map(({ label, amount, color }) => (
        <Column key={label} gap="sm">
          <KeyValue label={label} value={formatMoney(amount)} />
          <ProgressBar
            label={label}
            color={color}
            ratio={computeRatio(amount, isDeficit ? expenses : income)}
          />
        </Column>
      ))}
      <Divider />
      <KeyValue
        isTotal
        label={t(isDeficit ? 'finance.deficit' : 'finance.surplus')}
        value={formatMoney(surplus)}
        color={isDeficit ? 'danger' : 'success'}
      />
    </Card>
  );
}
