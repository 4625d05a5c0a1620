import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '@/api/currentUser';
import type { Schemas } from '@/api/types';
import type { RouteProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import {
  Button,
  DayHeader,
  EmptyState,
  FloatingActions,
  PagedList,
  PickerChip,
  Screen,
} from '@/ui';
import { useJournalEntries } from '../api';
import { EntryCard } from '../components/EntryCard';
import { LedgerFilterBar } from '../components/LedgerFilterBar';
import { entryKindIcons } from '../icons';
import { useLedgerFilter } from '../useLedgerFilter';

const entryKinds = Object.keys(entryKindIcons) as Schemas['EntryKind'][];

export function JournalScreen({ route }: RouteProps<'Journal'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canManageFinance = usePermission('manage_finance');
  const [filter, setFilter] = useLedgerFilter(route.params);
  const [kind, setKind] = useState<Schemas['EntryKind']>();
  const query = useJournalEntries({ ...filter, kind });
  return (
    <Screen title={t('finance.journal.title')}>
      <PagedList
        query={query}
        header={
          <LedgerFilterBar value={filter} onChange={setFilter}>
            <PickerChip
              title={t('finance.journal.kind')}
              value={kind}
              onChange={setKind}
              options={[
                { value: undefined, label: t('finance.allTypes') },
                ...entryKinds.map(value => ({ value, label: t(`finance.entryKinds.${value}`) })),
              ]}
            />
          </LedgerFilterBar>
        }
        renderItem={(entry, previous) => (
          <>
            <DayHeader date={entry.date} previousDate={previous?.date} />
            <EntryCard entry={entry} amount={entry.amount} />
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
      {canManageFinance && (
        <FloatingActions>
          <Button
            icon="plus"
            label={t('finance.entryKinds.manual')}
            onPress={() => navigation.navigate('ManualEntryForm')}
          />
        </FloatingActions>
      )}
    </Screen>
  );
}
