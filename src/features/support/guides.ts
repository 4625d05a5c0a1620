/** The training guides. Their text is under `support.guides` in the string files. */
import type { Permission } from '@/api/types';
import type { IconName } from '@/ui';

export const guideTopics = ['setup', 'lending', 'payments', 'books', 'people'] as const;

interface Guide {
  topic: (typeof guideTopics)[number];
  icon: IconName;
  /** Only users with this permission see the guide. */
  permission: Permission;
  /** The screen that the guide's button opens. */
  route: string;
}

export const guides = {
  addEmployee: {
    topic: 'people',
    icon: 'account-plus-outline',
    permission: 'manage_hr',
    route: 'Employees',
  },
  markAttendance: {
    topic: 'people',
    icon: 'calendar-check-outline',
    permission: 'manage_hr',
    route: 'Attendance',
  },
  runPayroll: {
    topic: 'people',
    icon: 'account-cash-outline',
    permission: 'manage_hr',
    route: 'Payroll',
  },
} as const satisfies Record<string, Guide>;

export type GuideId = keyof typeof guides;

export function listGuideIds(topic: Guide['topic'], permissions: Permission[]): GuideId[] {
  return (Object.keys(guides) as GuideId[]).filter(
    id => guides[id].topic === topic && permissions.includes(guides[id].permission),
  );
}
