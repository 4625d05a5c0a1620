import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { useCurrentUser } from '@/api/currentUser';
import type { Schemas } from '@/api/types';
import { useDevice } from '@/device/DeviceContext';
import { formatDate } from '@/lib/dates';
import { filterDrafts, saveDraft, useDrafts, type Draft } from '@/offline/drafts';
import { useSendOrSaveDraft } from '@/offline/useSendOrSaveDraft';
import { showToast } from '@/ui';
import { useMarkAttendance } from './api';

type Sheet = Schemas['AttendanceSheet'];

/** A sheet for a day that was never loaded. The server refuses its draft if it is a holiday. */
export function buildBlankSheet(date: string, employees: Schemas['EmployeeDetail'][]): Sheet {
  const rows = employees
    .filter(({ startDate, endDate }) => startDate <= date && (!endDate || date <= endDate))
    .map(({ id, name, role, branchName }) => ({
      employeeId: id,
      name,
      role,
      branchName,
      status: null,
      locked: false,
    }));
  return { date, kind: 'working', holidayName: null, rows };
}

export function useAttendanceDrafts(date: string): Draft<'attendance'>[] {
  return filterDrafts(useDrafts(), 'attendance').filter(draft => draft.values.date === date);
}

/** Returns `sheet` as it will be once the drafts that are waiting have been sent. */
export function applyDrafts(sheet: Sheet, drafts: Draft<'attendance'>[]): Sheet {
  const marks = drafts.flatMap(draft => (draft.rejection ? [] : draft.values.marks));
  const statuses = new Map(marks.map(mark => [mark.employeeId, mark.status]));
  const rows = sheet.rows.map(row => ({
    ...row,
    status: statuses.get(row.employeeId) ?? row.status,
  }));
  return { ...sheet, rows };
}

/** Sends a day's marks, or saves them as a draft, and confirms which it did. */
export function useSaveAttendance(date: string) {
  const { t } = useTranslation();
  const device = useDevice();
  const user = useCurrentUser();
  const markAttendance = useMarkAttendance();
  const sendOrSaveDraft = useSendOrSaveDraft();
  const hasWaitingDraft = useAttendanceDrafts(date).some(draft => !draft.rejection);

  async function saveAttendance(marks: Schemas['AttendanceMark'][]): Promise<void> {
    const values = { date, marks };
    const draft = {
      id: generateUuid(),
      type: 'attendance',
      title: formatDate(date),
      values,
    } as const;
    const send = () =>
      markAttendance.mutateAsync({ params: { path: { day: date } }, body: { marks } });
    // Marks sent ahead of a waiting draft would be overwritten by it.
    const sheet = hasWaitingDraft
      ? await saveDraft(device, user.id, draft)
      : await sendOrSaveDraft(draft, send);
    showToast(t(sheet ? 'hr.attendance.saved' : 'sync.draftSaved'));
  }

  return { saveAttendance, isSaving: markAttendance.isPending };
}
