import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { formatMoney, isNegative } from '@/lib/money';
import { Headline } from '@/ui';

interface SurplusHeadlineProps {
  statement: Schemas['IncomeStatement'];
  caption?: string;
  onPress?: () => void;
}

export function SurplusHeadline({ statement, caption, onPress }: SurplusHeadlineProps) {
  const { t } = useTranslation();
  const { income, expenses, surplus } = statement;
  return (
    <Headline
      label={t(isNegative(surplus) ? 'reports.income.deficit' : 'reports.income.surplus')}
      amount={surplus}
      caption={caption}
      onPress={onPress}
      figures={[
        { label: t('reports.income.income'), value: formatMoney(income.total) },
        { label: t('reports.income.expenditure'), value: formatMoney(expenses.total) },
      ]}
    />
  );
}
