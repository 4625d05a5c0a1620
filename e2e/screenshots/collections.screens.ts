import { captureScenes } from '../support/scenes';
import { openAndPress, openRoute } from '../support/steps';

const WORKLISTS = [
  'due_today',
  'overdue',
  'due_this_week',
  'promises_due',
  'promises_broken',
  'promises_kept',
];

captureScenes('collections', [
  { name: 'overdue', open: app => app.navigate('Overdue') },
  ...WORKLISTS.map(worklist => ({
    name: `collect-${worklist.replaceAll('_', '-')}`,
    role: 'officer' as const,
    open: openRoute('Collect', { worklist }),
  })),
  {
    name: 'follow-up-sheet',
    isStatic: true,
    open: async (app, user) => {
      await openAndPress(openRoute('Overdue'), /^Add follow-up for/)(app, user);
      await app.press('Visited');
      await app.pickDate('Promised to pay by', '2099-03-12');
    },
  },
  { name: 'reminders', open: app => app.navigate('ReminderSettings') },
  {
    name: 'reminder-days-sheet',
    isStatic: true,
    open: openAndPress(openRoute('ReminderSettings'), /Due soon/),
  },
  {
    name: 'run-now-sheet',
    isStatic: true,
    open: openAndPress(openRoute('ReminderSettings'), 'Run now'),
  },
]);
