import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { useLedgerFilter } from '@/features/finance/useLedgerFilter';
import { formatMoney, formatPercent } from '@/lib/money';
import type { RouteProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { Headline, RowGroup, Section } from '@/ui';
import { usePortfolioAtRisk } from '../api';
import { Footnote } from '../components/Footnote';
import { ReportScreen } from '../components/ReportScreen';
import { ShareRow } from '../components/ShareRow';
import { tonesByBucket } from '../riskBuckets';

export function PortfolioAtRiskScreen({ route }: RouteProps<'PortfolioAtRisk'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [filter, setFilter] = useLedgerFilter(route.params);
  const query = usePortfolioAtRisk(filter);

  function openLoans(asOf: string, bucket?: Schemas['RiskBucket']) {
    navigation.navigate('LoansAtRisk', { from: asOf, to: asOf, branchId: filter.branchId, bucket });
  }

  return (
    <ReportScreen
      report="portfolio-at-risk"
      filter={filter}
      onFilterChange={setFilter}
      query={query}
    >
      {report => (
        <>
          <Headline
            label={t('reports.risk.par30AsAt', { day: report.asOf })}
            value={formatPercent(report.par30Pct)}
            figures={[
              { label: t('reports.risk.over30'), value: formatMoney(report.par30Amount) },
              {
                label: t('reports.risk.portfolio'),
                value: formatMoney(report.portfolioOutstanding),
              },
            ]}
          />
          <Section
            title={t('reports.risk.byDaysLate')}
            action={{
              label: t('reports.risk.lateLoans', { count: report.lateLoanCount }),
              onPress: () => openLoans(report.asOf),
            }}
          >
            <RowGroup>
              {report.buckets.map(subtotal => (
                <ShareRow
                  key={subtotal.bucket}
                  label={t(`reports.risk.buckets.${subtotal.bucket}`)}
                  countLabel={t('reports.loanCount', { count: subtotal.count })}
                  subtotal={subtotal}
                  color={tonesByBucket[subtotal.bucket]}
                  onPress={() => openLoans(report.asOf, subtotal.bucket)}
                />
              ))}
            </RowGroup>
          </Section>
          <Footnote>{t('reports.risk.basis')}</Footnote>
        </>
      )}
    </ReportScreen>
  );
}
