import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { DraftList } from '@/features/sync/components/DraftList';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { Button, EmptyState, FloatingActions, Notice, RecordList, showErrorToast } from '@/ui';
import { useAttendanceDrafts, useSaveAttendance } from '../offlineAttendance';
import type { UnsavedMarks } from '../useUnsavedMarks';
import { AttendanceCard } from './AttendanceCard';
import { AttendanceTally } from './AttendanceTally';

interface AttendanceListProps {
  sheet: Schemas['AttendanceSheet'];
  unsavedMarks: UnsavedMarks;
}

/** The employees of one working day. */
export function AttendanceList({ sheet, unsavedMarks }: AttendanceListProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { saveAttendance, isSaving } = useSaveAttendance(sheet.date);
  const drafts = useAttendanceDrafts(sheet.date);
  const rows = sheet.rows.map(row => ({
    ...row,
    id: row.employeeId,
    status: unsavedMarks.getStatus(row),
  }));
  const unmarkedRows = rows.filter(row => row.status === null);
  const changedMarks = unsavedMarks.listChanges(sheet.rows);

  async function saveMarks(marks: Schemas['AttendanceMark'][]) {
    try {
      await saveAttendance(marks);
      unsavedMarks.removeSaved(marks);
    } catch (error) {
      showErrorToast(error);
    }
  }

  function markRestPresent() {
    const marks = unmarkedRows.map(
      ({ employeeId }) => ({ employeeId, status: 'present' }) as const,
    );
    void saveMarks([...changedMarks, ...marks]);
  }

  return (
    <>
      <RecordList
        items={rows}
        header={
          rows.length > 0 && (
            <>
              <DraftList drafts={drafts} />
              {rows.some(row => row.locked) && <Notice message={t('hr.attendance.locked')} />}
              <AttendanceTally rows={rows} hasUnsavedChanges={changedMarks.length > 0} />
            </>
          )
        }
        renderItem={row => (
          <AttendanceCard
            row={row}
            onChange={status => unsavedMarks.setStatus(row.employeeId, status)}
          />
        )}
        empty={
          <EmptyState
            icon="badge-account-outline"
            title={t('hr.attendance.emptyTitle')}
            message={t('hr.attendance.emptyMessage')}
            action={{
              label: t('hr.employees.add'),
              icon: 'plus',
              onPress: () => navigation.navigate('EmployeeForm'),
            }}
          />
        }
      />
      <FloatingActions>
        {unmarkedRows.length > 0 && (
          <Button
            variant={changedMarks.length > 0 ? 'secondary' : 'primary'}
            icon="check-all"
            label={t(
              unmarkedRows.length === rows.length
                ? 'hr.attendance.allPresent'
                : 'hr.attendance.restPresent',
            )}
            isLoading={isSaving}
            onPress={markRestPresent}
          />
        )}
        {changedMarks.length > 0 && (
          <Button
            label={t('hr.attendance.saveChanges', { count: changedMarks.length })}
            isLoading={isSaving}
            onPress={() => saveMarks(changedMarks)}
          />
        )}
      </FloatingActions>
    </>
  );
}
