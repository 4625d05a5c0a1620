import { useTranslation } from 'react-i18next';
import { formatCount, formatMoney } from '@/lib/money';
import type { RouteProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { EmptyState, MenuRow, RowGroup, Section } from '@/ui';
import { useDisbursementsReport } from '../api';
import { DailyTotals } from '../components/DailyTotals';
import { Footnote } from '../components/Footnote';
import { ReportHeadline } from '../components/ReportHeadline';
import { ReportScreen } from '../components/ReportScreen';
import { ShareRow } from '../components/ShareRow';
import { useReportFilter } from '../useReportFilter';

export function DisbursementsReportScreen({ route }: RouteProps<'DisbursementsReport'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [filter, setFilter] = useReportFilter(route.params);
  const query = useDisbursementsReport(filter);
  const formatCountLabel = (count: number) => t('reports.loanCount', { count });
  return (
    <ReportScreen report="disbursements" filter={filter} onFilterChange={setFilter} query={query}>
      {report => (
        <>
          <ReportHeadline
            label={t('reports.disbursements.principal')}
            value={formatMoney(report.principal)}
            figures={[
              { label: t('reports.disbursements.paidOut'), value: formatMoney(report.paidOut) },
              { label: t('reports.disbursements.fees'), value: formatMoney(report.fees) },
            ]}
          />
          {report.loanCount === 0 ? (
            <EmptyState
              icon="arrow-top-right"
              title={t('reports.disbursements.empty')}
              message={t('reports.tryOtherDates')}
            />
          ) : (
            <>
              <RowGroup>
                <MenuRow
                  icon="format-list-bulleted"
                  label={t('reports.titles.disbursed-loans')}
                  value={formatCount(report.loanCount)}
                  onPress={() => navigation.navigate('DisbursedLoans', filter)}
                />
              </RowGroup>
              <Section title={t('reports.disbursements.byProduct')}>
                <RowGroup>
                  {report.byProduct.map(item => (
                    <ShareRow
                      key={item.name}
                      label={item.name}
                      countLabel={formatCountLabel(item.count)}
                      subtotal={item}
                    />
                  ))}
                </RowGroup>
              </Section>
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
              <DailyTotals
                name={t('reports.disbursements.principal')}
                days={report.byDay}
                formatCountLabel={formatCountLabel}
                onDayPress={date =>
                  navigation.navigate('DisbursedLoans', { ...filter, from: date, to: date })
                }
              />
            </>
          )}
          <Footnote>{t('reports.disbursements.basis')}</Footnote>
        </>
      )}
    </ReportScreen>
  );
}
