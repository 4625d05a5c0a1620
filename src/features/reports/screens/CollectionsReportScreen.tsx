import { useTranslation } from 'react-i18next';
import { useLedgerFilter } from '@/features/finance/useLedgerFilter';
import type { RouteProps } from '@/navigation/types';
import { EmptyState, Headline, RowGroup, Section } from '@/ui';
import { useCollectionsReport } from '../api';
import { DailyTotals } from '../components/DailyTotals';
import { Footnote } from '../components/Footnote';
import { MethodSection } from '../components/MethodSection';
import { ReportScreen } from '../components/ReportScreen';
import { ShareRow } from '../components/ShareRow';

export function CollectionsReportScreen({ route }: RouteProps<'CollectionsReport'>) {
  const { t } = useTranslation();
  const [filter, setFilter] = useLedgerFilter(route.params);
  const query = useCollectionsReport(filter);
  const formatCountLabel = (count: number) => t('reports.paymentCount', { count });
  return (
    <ReportScreen report="collections" filter={filter} onFilterChange={setFilter} query={query}>
      {report => (
        <>
          <Headline
            label={t('reports.collections.collected')}
            amount={report.total}
            caption={formatCountLabel(report.paymentCount)}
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
              <MethodSection subtotals={report.byMethod} formatCountLabel={formatCountLabel} />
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
