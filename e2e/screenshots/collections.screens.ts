import type { AppDriver } from '../support/AppDriver';
import { captureScenes } from '../support/scenes';

const WORKLISTS = [
  'due_today',
  'overdue',
  'due_this_week',
  'promises_due',
  'promises_broken',
  'promises_kept',
];

async function openAndPress(app: AppDriver, route: string, control: string | RegExp) {
  await app.navigate(route);
  await app.press(control);
}

captureScenes('collections', [
  { name: 'overdue', open: app => app.navigate('Overdue') },
  ...WORKLISTS.map(worklist => ({
    name: `collect-${worklist.replaceAll('_', '-')}`,
    role: 'officer' as const,
    open: (app: AppDriver) => app.navigate('Collect', { worklist }),
  })),
  {
    name: 'follow-up-sheet',
    isStatic: true,
    open: async app => {
      await openAndPress(app, 'Overdue', /^Add follow-up for/);
      await app.press('Visited');
      await app.pickDate('Promised to pay by', '2099-03-12');
    },
  },
  { name: 'reminders', open: app => app.navigate('ReminderSettings') },
  {
    name: 'reminder-days-sheet',
    isStatic: true,
    open: app => openAndPress(app, 'ReminderSettings', /Due soon/),
  },
  {
    name: 'run-now-sheet',
    isStatic: true,
    open: app => openAndPress(app, 'ReminderSettings', 'Run now'),
  },
]);
