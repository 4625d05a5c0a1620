import { useTranslation } from 'react-i18next';
import { formatMoney } from '@/lib/money';
import type { RouteProps } from '@/navigation/types';
import { useIncomeStatement } from '../api';
import { Footnote } from '../components/Footnote';
import { ReportHeadline } from '../components/ReportHeadline';
import { ReportScreen } from '../components/ReportScreen';
import { StatementSection } from '../components/StatementSection';
import { useReportFilter } from '../useReportFilter';

export function IncomeStatementScreen({ route }: RouteProps<'IncomeStatement'>) {
  const { t } = useTranslation();
  const [filter, setFilter] = useReportFilter(route.params);
  const query = useIncomeStatement(filter);
  return (
    <ReportScreen
      report="income-and-expenditure"
      filter={filter}
      onFilterChange={setFilter}
      query={query}
    >
      {({ income, expenses, surplus, previousStart, previousEnd }) => (
        <>
          <ReportHeadline
            label={t(surplus.startsWith('-') ? 'reports.income.deficit' : 'reports.income.surplus')}
            value={formatMoney(surplus)}
            figures={[
              { label: t('reports.income.income'), value: formatMoney(income.total) },
              { label: t('reports.income.expenditure'), value: formatMoney(expenses.total) },
            ]}
          />
          <StatementSection
            title={t('reports.income.income')}
            totalLabel={t('reports.income.totalIncome')}
            section={income}
            filter={filter}
          />
          <StatementSection
            title={t('reports.income.expenditure')}
            totalLabel={t('reports.income.totalExpenditure')}
            section={expenses}
            filter={filter}
          />
          <Footnote>{t('reports.income.basis', { previousStart, previousEnd })}</Footnote>
        </>
      )}
    </ReportScreen>
  );
}
