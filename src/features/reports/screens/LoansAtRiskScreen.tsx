import { useTranslation } from 'react-i18next';
import type { RouteProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import {
  Avatar,
  Badge,
  EmptyState,
  listItems,
  PagedList,
  RecordCard,
  Screen,
  SectionHeader,
} from '@/ui';
import { useLoansAtRisk } from '../api';
import { ExportActions } from '../components/ExportActions';
import { useReportExport } from '../exportSources';
import { tonesByBucket } from '../riskBuckets';

export function LoansAtRiskScreen({ route: { params } }: RouteProps<'LoansAtRisk'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useLoansAtRisk(params);
  const source = useReportExport('loans-at-risk', params);
  const title = params.bucket ? t(`reports.risk.buckets.${params.bucket}`) : source.title;
  return (
    <Screen title={title}>
      <PagedList
        query={query}
        header={<SectionHeader title={t('reports.risk.principalAsAt', { day: params.to })} />}
        empty={
          <EmptyState
            icon="check-circle-outline"
            tone="success"
            title={t('reports.risk.empty')}
            message={t('reports.risk.emptyHint')}
          />
        }
        renderItem={loan => (
          <RecordCard
            leading={<Avatar name={loan.clientName} />}
            title={loan.clientName}
            subtitle={`${loan.accountNo} · ${loan.branchName}`}
            amount={loan.principalOutstanding}
            badge={
              loan.daysLate > 0 && (
                <Badge
                  tone={tonesByBucket[loan.bucket]}
                  label={t('reports.risk.daysLate', { count: loan.daysLate })}
                />
              )
            }
            onPress={() => navigation.navigate('Loan', { loanId: loan.id })}
          />
        )}
      />
      {listItems(query.data).length > 0 && <ExportActions source={{ ...source, title }} />}
    </Screen>
  );
}
