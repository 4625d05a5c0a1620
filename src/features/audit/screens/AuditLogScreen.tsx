import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { formatRelativeDate, toLocalDate } from '@/lib/dates';
import type { RouteProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import {
  Button,
  EmptyState,
  FloatingActions,
  PagedList,
  Screen,
  SectionHeader,
  showErrorToast,
} from '@/ui';
import { useAuditEntries, useShareAuditLog } from '../api';
import { AuditEntryCard } from '../components/AuditEntryCard';
import { AuditEntrySheet } from '../components/AuditEntrySheet';
import { AuditFilterBar } from '../components/AuditFilterBar';

type AuditEntry = Schemas['AuditEntry'];

export function AuditLogScreen({ route }: RouteProps<'AuditLog'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState(route.params ?? {});
  const [openEntry, setOpenEntry] = useState<AuditEntry | null>(null);
  const query = useAuditEntries(filter);
  const shareLog = useShareAuditLog();
  const newestEntry = query.data?.pages[0]?.items[0];

  function showHistory({ entityId }: AuditEntry) {
    setOpenEntry(null);
    navigation.push('AuditLog', { entityId });
  }

  function renderEntry(entry: AuditEntry, previousEntry?: AuditEntry) {
    const day = toLocalDate(entry.at);
    const startsDay = !previousEntry || toLocalDate(previousEntry.at) !== day;
    return (
      <>
        {startsDay && <SectionHeader title={formatRelativeDate(day)} />}
        <AuditEntryCard entry={entry} onPress={() => setOpenEntry(entry)} />
      </>
    );
  }

  return (
    <Screen
      title={t('audit.title')}
      toolbar={
        <AuditFilterBar
          filter={filter}
          recordName={newestEntry?.recordName}
          onChange={changes => setFilter({ ...filter, ...changes })}
        />
      }
    >
      <PagedList
        query={query}
        renderItem={renderEntry}
        empty={
          <EmptyState
            icon="history"
            title={t('audit.emptyTitle')}
            message={t('audit.emptyMessage')}
          />
        }
      />
      {newestEntry && (
        <FloatingActions>
          <Button
            icon="tray-arrow-down"
            label={t('audit.export')}
            isLoading={shareLog.isPending}
            onPress={() => shareLog.mutate(filter, { onError: showErrorToast })}
          />
        </FloatingActions>
      )}
      {openEntry && (
        <AuditEntrySheet
          entry={openEntry}
          onShowHistory={filter.entityId ? undefined : () => showHistory(openEntry)}
          onClose={() => setOpenEntry(null)}
        />
      )}
    </Screen>
  );
}
