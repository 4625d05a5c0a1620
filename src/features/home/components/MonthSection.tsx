import { useTranslation } from 'react-i18next';
import { OperatingResultCard } from '@/features/finance/components/OperatingResultCard';
import { formatMonth, toMonth } from '@/lib/dates';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { Section } from '@/ui';
import type { DashboardProps } from './DashboardProps';

export function MonthSection({ dashboard, branchId }: DashboardProps) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { monthIncome: income, monthExpenses: expenses, monthSurplus: surplus } = dashboard;
  if (income === null || expenses === null || surplus === null) {
    return null;
  }
  return (
    <Section title={t('dateRange.thisMonth')} detail={formatMonth(toMonth(dashboard.today))}>
      <OperatingResultCard
        result={{ income, expenses, surplus }}
        onPress={() => navigate('IncomeStatement', { branchId })}
      />
    </Section>
  );
}
