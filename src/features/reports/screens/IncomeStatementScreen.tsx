import { useTranslation } from 'react-i18next';
import { useLedgerFilter } from '@/features/finance/useLedgerFilter';
import type { RouteProps } from '@/navigation/types';
import { useIncomeStatement } from '../api';
import { Footnote } from '../components/Footnote';
import { ReportScreen } from '../components/ReportScreen';
import { StatementSection } from '../components/StatementSection';
import { SurplusHeadline } from '../components/SurplusHeadline';

export function IncomeStatementScreen({ route }: RouteProps<'IncomeStatement'>) {
  const { t } = useTranslation();
  const [filter, setFilter] = useLedgerFilter(route.params);
  const query = useIncomeStatement(filter);
  return (
    <ReportScreen
      report="income-and-expenditure"
      filter={filter}
      onFilterChange={setFilter}
      query={query}
    >
      {statement => (
        <>
          <SurplusHeadline statement={statement} />
          <StatementSection
            title={t('reports.income.income')}
            totalLabel={t('reports.income.totalIncome')}
            section={statement.income}
            filter={filter}
          />
          <StatementSection
            title={t('reports.income.expenditure')}
            totalLabel={t('reports.income.totalExpenditure')}
            section={statement.expenses}
            filter={filter}
          />
          <Footnote>
            {t('reports.income.basis', {
              previousStart: statement.previousStart,
              previousEnd: statement.previousEnd,
            })}
          </Footnote>
        </>
      )}
    </ReportScreen>
  );
}
