import { useTranslation } from 'react-i18next';
import type { RouteProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import {
  Avatar,
  Badge,
  DayHeader,
  EmptyState,
  listItems,
  PagedList,
  RecordCard,
  Screen,
} from '@/ui';
import { useDisbursedLoans } from '../api';
import { ExportActions } from '../components/ExportActions';
import { useReportExport } from '../exportSources';

export function DisbursedLoansScreen({ route: { params } }: RouteProps<'DisbursedLoans'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useDisbursedLoans(params);
  const source = useReportExport('disbursed-loans', params);
  return (
    <Screen title={source.title}>
      <PagedList
        query={query}
        empty={
          <EmptyState
            icon="arrow-top-right"
            title={t('reports.disbursements.empty')}
            message={t('reports.tryOtherDates')}
          />
        }
        renderItem={(loan, previousLoan) => (
          <>
            <DayHeader date={loan.disbursedOn} previousDate={previousLoan?.disbursedOn} />
            <RecordCard
              leading={<Avatar name={loan.clientName} />}
              title={loan.clientName}
              subtitle={`${loan.accountNo} · ${loan.productName}`}
              amount={loan.principal}
              badge={<Badge tone="muted" label={t(`cashAccounts.${loan.disburseMethod}`)} />}
              onPress={() => navigation.navigate('Loan', { loanId: loan.id })}
            />
          </>
        )}
      />
      {listItems(query.data).length > 0 && <ExportActions source={source} />}
    </Screen>
  );
}
