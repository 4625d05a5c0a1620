import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { useShareFile } from '@/features/files/useShareFile';
import { toLocalDate } from '@/lib/dates';
import type { RouteProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { Button, DayHeader, EmptyState, FloatingActions, PagedList, Screen } from '@/ui';
import { getAuditLogFile, useAuditEntries } from '../api';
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
  const { shareFile, isDownloading } = useShareFile();
  const newestEntry = query.data?.pages[0]?.items[0];

  function showHistory({ entityId }: AuditEntry) {
    setOpenEntry(null);
    navigation.push('AuditLog', { entityId });
  }

  function renderEntry(entry: AuditEntry, previousEntry?: AuditEntry) {
    return (
      <>
        <DayHeader
          date={toLocalDate(entry.at)}
          previousDate={previousEntry && toLocalDate(previousEntry.at)}
        />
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
            isLoading={isDownloading}
            onPress={() => shareFile(getAuditLogFile(filter))}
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
