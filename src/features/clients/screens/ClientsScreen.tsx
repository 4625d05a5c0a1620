import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { BranchFilter } from '@/features/branches/components/BranchFilter';
import { DraftList } from '@/features/sync/components/DraftList';
import { useSearchText } from '@/lib/useSearchText';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { filterDrafts, useDrafts } from '@/offline/drafts';
import { matchesSearch } from '@/offline/matchesSearch';
import {
  Button,
  ChipBar,
  ChipOptions,
  EmptyState,
  FloatingActions,
  listItems,
  NoMatchesState,
  PagedList,
  Screen,
  SearchBox,
} from '@/ui';
import { useClientCounts, useClients } from '../api';
import { ClientCard } from '../components/ClientRow';

const STATUSES: Schemas['ClientStatus'][] = ['active', 'blacklisted', 'closed'];

export function ClientsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { box, search } = useSearchText();
  const [branchId, setBranchId] = useState<string>();
  const [status, setStatus] = useState<Schemas['ClientStatus']>();
  const query = useClients({ search, branchId, status });
  const { data: counts } = useClientCounts({ search, branchId });
  const drafts = filterDrafts(useDrafts(), 'client').filter(({ values }) =>
    matchesSearch(search, [values.fullName, values.nationalId], values.phone),
  );

  const isFiltered = Boolean(search ?? branchId ?? status);
  const hasNoClients =
    !isFiltered && drafts.length === 0 && query.isSuccess && listItems(query.data).length === 0;
  const statusOptions = [
    { value: undefined, label: t('common.all'), count: counts?.total },
    ...STATUSES.map(value => ({ value, label: t(`states.${value}`), count: counts?.[value] })),
  ];
  const addAction = {
    label: t('clients.add'),
    icon: 'account-plus-outline',
    onPress: () => navigation.navigate('ClientForm'),
  } as const;

  return (
    <Screen
      title={t('clients.title')}
      toolbar={
        <>
          <SearchBox placeholder={t('clients.searchPlaceholder')} {...box} />
          <ChipBar>
            <BranchFilter value={branchId} onChange={setBranchId} />
            <ChipOptions options={statusOptions} value={status} onChange={setStatus} />
          </ChipBar>
        </>
      }
    >
      <PagedList
        query={query}
        header={drafts.length > 0 && <DraftList drafts={drafts} />}
        renderItem={client => (
          <ClientCard
            client={client}
            onPress={() => navigation.navigate('Client', { clientId: client.id })}
          />
        )}
        empty={
          drafts.length > 0 ? null : isFiltered ? (
            <NoMatchesState />
          ) : (
            <EmptyState
              icon="account-group-outline"
              title={t('clients.emptyTitle')}
              message={t('clients.emptyMessage')}
              action={addAction}
            />
          )
        }
      />
      {!hasNoClients && (
        <FloatingActions>
          <Button {...addAction} />
        </FloatingActions>
      )}
    </Screen>
  );
}
