import { useTranslation } from 'react-i18next';
import { useLedgerFilter } from '@/features/finance/useLedgerFilter';
import { formatCount, formatMoney } from '@/lib/money';
import type { RouteProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { EmptyState, Headline, MenuRow, RowGroup, Section } from '@/ui';
import { useDisbursementsReport } from '../api';
import { DailyTotals } from '../components/DailyTotals';
import { Footnote } from '../components/Footnote';
import { MethodSection } from '../components/MethodSection';
import { ReportScreen } from '../components/ReportScreen';
import { ShareRow } from '../components/ShareRow';

export function DisbursementsReportScreen({ route }: RouteProps<'DisbursementsReport'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [filter, setFilter] = useLedgerFilter(route.params);
  const query = useDisbursementsReport(filter);
  const formatCountLabel = (count: number) => t('reports.loanCount', { count });
  return (
    <ReportScreen report="disbursements" filter={filter} onFilterChange={setFilter} query={query}>
      {report => (
        <>
          <Headline
            label={t('reports.disbursements.principal')}
            amount={report.principal}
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
              <MethodSection subtotals={report.byMethod} formatCountLabel={formatCountLabel} />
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
