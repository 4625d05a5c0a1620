import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Schemas } from '@/api/types';
import { downloadRecords, loadSavedRecords, useSavedRecords, type ListName } from './savedRecords';

const MAX_AGE_MILLISECONDS = 30 * 60_000;
const CHECK_INTERVAL_MILLISECONDS = 5 * 60_000;

/** The roles that draft offline, and what their drafts refer to. */
export const listNamesByRole: Partial<Record<Schemas['Role'], ListName[]>> = {
  officer: [
    'clients',
    'loans',
    'overdue',
    'due_today',
    'due_this_week',
    'promises_due',
    'promises_kept',
    'promises_broken',
  ],
  hr: ['employees'],
};

async function downloadIfOutdated(listNames: ListName[]): Promise<null> {
  if (useSavedRecords.getState().savedAt === 0) {
    await loadSavedRecords();
  }
  if (Date.now() - useSavedRecords.getState().savedAt > MAX_AGE_MILLISECONDS) {
    await downloadRecords(listNames);
  }
  return null;
}

/** Keeps the saved records of the user's role current, in the background. */
export function useRecordDownload(role: Schemas['Role']): void {
  const listNames = listNamesByRole[role];
  // A query runs once at a time, and again on reconnect and on returning to the app.
  useQuery({
    queryKey: ['recordDownload', listNames],
    queryFn: () => downloadIfOutdated(listNames ?? []),
    enabled: listNames !== undefined,
    refetchInterval: CHECK_INTERVAL_MILLISECONDS,
    meta: { isBackground: true },
  });
  useEffect(() => () => useSavedRecords.setState(useSavedRecords.getInitialState()), []);
}
