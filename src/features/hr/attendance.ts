import type { Schemas } from '@/api/types';
import type { IconName } from '@/ui';

export type AttendanceStatus = Schemas['AttendanceStatus'];

/** In display order. */
export const attendanceStatuses = [
  'present',
  'half_day',
  'leave',
  'absent',
] as const satisfies AttendanceStatus[];

export const statusIcons = {
  present: 'check',
  half_day: 'circle-half-full',
  leave: 'umbrella-beach-outline',
  absent: 'close',
} as const satisfies Record<AttendanceStatus, IconName>;

export function getStatusCount(counts: Schemas['AttendanceCounts'], status: AttendanceStatus) {
  return counts[status === 'half_day' ? 'halfDay' : status];
}
