import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getToday } from '@/lib/dates';
import type { RouteProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useSavedRecord } from '@/offline/savedFallback';
import {
  DiscardSheet,
  EmptyState,
  getVisibleData,
  QueryView,
  Screen,
  ScrollBody,
  UnsavedChangesGuard,
} from '@/ui';
import { useAttendanceSheet } from '../api';
import { AttendanceList } from '../components/AttendanceList';
import { DayToolbar } from '../components/DayToolbar';
import { applyDrafts, buildBlankSheet, useAttendanceDrafts } from '../offlineAttendance';
import { useUnsavedMarks } from '../useUnsavedMarks';

export function AttendanceScreen({ route }: RouteProps<'Attendance'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const date = route.params?.date ?? getToday();
  const query = useSavedRecord(
    useAttendanceSheet(date),
    ({ employees }) => employees && buildBlankSheet(date, employees),
  );
  const drafts = useAttendanceDrafts(date);
  const storedSheet = getVisibleData(query);
  const sheet = storedSheet && applyDrafts(storedSheet, drafts);
  const unsavedMarks = useUnsavedMarks(date);
  const hasUnsavedChanges = unsavedMarks.listChanges(sheet?.rows ?? []).length > 0;
  const [requestedDate, setRequestedDate] = useState<string | null>(null);

  /** Today is stored as no date, so that a tab left open overnight moves to the new day. */
  function openDate(nextDate: string) {
    unsavedMarks.discardAll();
    navigation.setParams({ date: nextDate === getToday() ? undefined : nextDate });
  }

  return (
    <Screen
      title={t('hr.attendance.title')}
      toolbar={
        <DayToolbar date={date} onChange={hasUnsavedChanges ? setRequestedDate : openDate} />
      }
    >
      {sheet?.kind === 'working' ? (
        <QueryView query={query}>
          {() => <AttendanceList sheet={sheet} unsavedMarks={unsavedMarks} />}
        </QueryView>
      ) : (
        <ScrollBody>
          <QueryView query={query}>
            {({ holidayName }) => (
              <EmptyState
                icon={holidayName ? 'flag-variant-outline' : 'calendar-blank-outline'}
                title={holidayName ?? t('hr.attendance.nonWorkingTitle')}
                message={t('hr.attendance.nonWorkingMessage')}
              />
            )}
          </QueryView>
        </ScrollBody>
      )}
      {requestedDate !== null && (
        <DiscardSheet
          onDiscard={() => openDate(requestedDate)}
          onClose={() => setRequestedDate(null)}
        />
      )}
      <UnsavedChangesGuard hasUnsavedChanges={hasUnsavedChanges} />
    </Screen>
  );
}
