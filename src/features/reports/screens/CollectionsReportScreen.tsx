import { useTranslation } from 'react-i18next';
import { formatCount, formatMoney } from '@/lib/money';
import type { RouteProps } from '@/navigation/types';
import { EmptyState, FigureTiles, RowGroup, Section } from '@/ui';
import { useCollectionsReport } from '../api';
import { DailyTotals } from '../components/DailyTotals';
import { Footnote } from '../components/Footnote';
import { ReportScreen } from '../components/ReportScreen';
import { ShareRow } from '../components/ShareRow';
import { useReportFilter } from '../useReportFilter';

export function CollectionsReportScreen({ route }: RouteProps<'CollectionsReport'>) {
  const { t } = useTranslation();
  const [filter, setFilter] = useReportFilter(route.params);
  const query = useCollectionsReport(filter);
  const formatCountLabel = (count: number) => t('reports.paymentCount', { count });
  return (
    <ReportScreen report="collections" filter={filter} onFilterChange={setFilter} query={query}>
      {report => (
        <>
          <FigureTiles
            figures={[
              {
                label: t('reports.collections.collected'),
                value: formatMoney(report.total),
                color: 'success',
              },
              { label: t('reports.collections.payments'), value: formatCount(report.paymentCount) },
            ]}
          />
          {report.paymentCount === 0 ? (
            <EmptyState
              icon="arrow-bottom-left"
              title={t('reports.collections.empty')}
              message={t('reports.tryOtherDates')}
            />
          ) : (
            <>
              <DailyTotals
                name={t('reports.collections.collected')}
                days={report.byDay}
                formatCountLabel={formatCountLabel}
              />
              <Section title={t('reports.byMethod')}>
                <RowGroup>
                  {report.byMethod.map(item => (
                    <ShareRow
                      key={item.method}
                      label={t(`cashAccounts.${item.method}`)}
                      countLabel={formatCountLabel(item.count)}
                      subtotal={item}
                    />
                  ))}
                </RowGroup>
              </Section>
              <Section title={t('reports.collections.byUser')}>
                <RowGroup>
                  {report.byUser.map((item, index) => (
                    <ShareRow
                      key={index}
                      label={item.name ?? t('reports.collections.automatic')}
                      countLabel={formatCountLabel(item.count)}
                      subtotal={item}
                    />
                  ))}
                </RowGroup>
              </Section>
            </>
          )}
          <Footnote>{t('reports.collections.basis')}</Footnote>
        </>
      )}
    </ReportScreen>
  );
}
