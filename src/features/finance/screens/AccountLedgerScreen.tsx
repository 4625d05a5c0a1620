import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { formatMoney } from '@/lib/money';
import type { RouteProps } from '@/navigation/types';
import { Card, Column, DayHeader, Divider, EmptyState, KeyValue, PagedList, Screen } from '@/ui';
import { getAccountName } from '../accountNames';
import { useAccountActivity, useAccountLines, useAccounts } from '../api';
import { EntryCard } from '../components/EntryCard';
import { LedgerFilterBar } from '../components/LedgerFilterBar';
import { useLedgerFilter } from '../useLedgerFilter';

export function AccountLedgerScreen({ route }: RouteProps<'AccountLedger'>) {
  const { t } = useTranslation();
  const { accountId } = route.params;
  const [filter, setFilter] = useLedgerFilter(route.params);
  const account = useAccounts().data?.find(item => item.id === accountId);
  const { data: activity } = useAccountActivity(accountId, filter);
  const query = useAccountLines(accountId, filter);
  return (
    <Screen
      title={account ? getAccountName(account) : t('finance.accounts.account')}
      subtitle={account && `${account.code} · ${t(`finance.accounts.types.${account.type}`)}`}
    >
      <PagedList
        query={query}
        header={
          <Column gap="xs">
            <LedgerFilterBar value={filter} onChange={setFilter} />
            {activity && <ActivityCard activity={activity} />}
          </Column>
        }
        renderItem={(line, previous) => (
          <>
            <DayHeader date={line.entry.date} previousDate={previous?.entry.date} />
            <EntryCard entry={line.entry} amount={line.amount} side={line.side} />
          </>
        )}
        empty={
          <EmptyState
            icon="book-open-outline"
            title={t('finance.journal.empty')}
            message={t('finance.journal.emptyHint')}
          />
        }
      />
    </Screen>
  );
}

function ActivityCard({ activity }: { activity: Schemas['AccountActivity'] }) {
  const { t } = useTranslation();
  return (
    <Card>
      <KeyValue
        label={t('finance.accounts.opening')}
        value={formatMoney(activity.openingBalance)}
      />
      <KeyValue label={t('finance.accounts.debits')} value={formatMoney(activity.totalDebit)} />
      <KeyValue label={t('finance.accounts.credits')} value={formatMoney(activity.totalCredit)} />
      <Divider />
      <KeyValue
        isTotal
        label={t('finance.accounts.closing')}
        value={formatMoney(activity.closingBalance)}
      />
    </Card>
  );
}
