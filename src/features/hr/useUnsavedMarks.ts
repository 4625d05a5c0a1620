import { useState } from 'react';
import type { Schemas } from '@/api/types';
import type { AttendanceStatus } from './attendance';

type Row = Schemas['AttendanceRow'];
type Mark = Schemas['AttendanceMark'];

export type UnsavedMarks = ReturnType<typeof useUnsavedMarks>;

/** The statuses chosen on `date`. Kept by date, because a link can change the day at any time. */
export function useUnsavedMarks(date: string) {
  const [marksByDate, setMarksByDate] = useState<Record<string, Mark[]>>({});
  const statuses = new Map(marksByDate[date]?.map(mark => [mark.employeeId, mark.status]));

  function updateMarks(update: (marks: Mark[]) => Mark[]) {
    setMarksByDate(previous => ({ ...previous, [date]: update(previous[date] ?? []) }));
  }

  function getStatus(row: Row): AttendanceStatus | null {
    return row.locked ? row.status : (statuses.get(row.employeeId) ?? row.status);
  }

  function setStatus(employeeId: string, status: AttendanceStatus) {
    updateMarks(marks => [
      ...marks.filter(mark => mark.employeeId !== employeeId),
      { employeeId, status },
    ]);
  }

  function listChanges(rows: Row[]): Mark[] {
    return rows.flatMap(row => {
      const status = getStatus(row);
      return status && status !== row.status ? [{ employeeId: row.employeeId, status }] : [];
    });
  }

  /** Keeps a status that was chosen while the request was running. */
  function removeSaved(savedMarks: Mark[]) {
    const savedStatuses = new Map(savedMarks.map(mark => [mark.employeeId, mark.status]));
    updateMarks(marks => marks.filter(mark => savedStatuses.get(mark.employeeId) !== mark.status));
  }

  function discardAll() {
    updateMarks(() => []);
  }

  return { getStatus, setStatus, listChanges, removeSaved, discardAll };
}
