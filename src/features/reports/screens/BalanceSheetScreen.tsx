import { useTranslation } from 'react-i18next';
import { useLedgerFilter } from '@/features/finance/useLedgerFilter';
import { formatMoney } from '@/lib/money';
import type { RouteProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { Headline, RowGroup } from '@/ui';
import { useBalanceSheet } from '../api';
import { Footnote } from '../components/Footnote';
import { ReportScreen } from '../components/ReportScreen';
import { StatementRow } from '../components/StatementRow';
import { describePreviousAmount, StatementSection } from '../components/StatementSection';

export function BalanceSheetScreen({ route }: RouteProps<'BalanceSheet'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [filter, setFilter] = useLedgerFilter(route.params);
  const query = useBalanceSheet(filter);
  return (
    <ReportScreen report="balance-sheet" filter={filter} onFilterChange={setFilter} query={query}>
      {report => (
        <>
          <Headline
            label={t('reports.balance.assetsAsAt', { day: filter.to })}
            amount={report.assets.total}
            figures={[
              {
                label: t('reports.balance.liabilities'),
                value: formatMoney(report.liabilities.total),
              },
              { label: t('reports.balance.equity'), value: formatMoney(report.equity.total) },
            ]}
          />
          <StatementSection
            title={t('reports.balance.assets')}
            totalLabel={t('reports.balance.totalAssets')}
            section={report.assets}
            filter={filter}
          />
          <StatementSection
            title={t('reports.balance.liabilities')}
            totalLabel={t('reports.balance.totalLiabilities')}
            section={report.liabilities}
            filter={filter}
          />
          <StatementSection
            title={t('reports.balance.equity')}
            totalLabel={t('reports.balance.totalEquity')}
            section={report.equity}
            filter={filter}
          >
            <StatementRow
              label={t('reports.balance.accumulatedSurplus')}
              amount={report.accumulatedSurplus}
              amountCaption={describePreviousAmount(report.previousAccumulatedSurplus)}
              onPress={() => navigation.navigate('IncomeStatement', filter)}
            />
          </StatementSection>
          <RowGroup>
            <StatementRow
              isTotal
              label={t('reports.balance.liabilitiesAndEquity')}
              amount={report.liabilitiesAndEquity}
              amountCaption={describePreviousAmount(report.previousLiabilitiesAndEquity)}
            />
          </RowGroup>
          <Footnote>{t('reports.balance.basis', { previousEnd: report.previousEnd })}</Footnote>
        </>
      )}
    </ReportScreen>
  );
}
