import type { AppDriver } from '../support/AppDriver';
import { captureScenes } from '../support/scenes';

async function openAndPress(app: AppDriver, route: string, ...controls: (string | RegExp)[]) {
  await app.navigate(route);
  for (const control of controls) {
    await app.press(control);
  }
}

captureScenes('messaging', [
  { name: 'send-log', open: app => app.navigate('Communication') },
  {
    name: 'failed-message-sheet',
    isStatic: true,
    open: async app => {
      await openAndPress(app, 'Communication', 'Failed');
      await app.page
        .getByRole('button', { name: /didn't reach/ })
        .first()
        .click();
    },
  },
  { name: 'bulk-history', open: app => openAndPress(app, 'Communication', 'Bulk history') },
  {
    name: 'bulk-progress',
    open: app => openAndPress(app, 'Communication', 'Bulk history', /\d+ clients/),
  },
  {
    name: 'bulk-form',
    isStatic: true,
    open: async app => {
      await openAndPress(app, 'BulkSms', 'Missed payment');
      await app.expectText('Example');
    },
  },
  {
    name: 'bulk-review-sheet',
    isStatic: true,
    open: app => openAndPress(app, 'BulkSms', 'Missed payment', 'Review'),
  },
  {
    name: 'sms-sheet',
    isStatic: true,
    open: async app => {
      await openAndPress(app, 'Overdue', /^Send SMS to/, 'Missed payment');
      await app.expectText('Preview');
    },
  },
  { name: 'templates', open: app => app.navigate('SmsTemplates') },
  {
    name: 'template-form',
    isStatic: true,
    open: app => openAndPress(app, 'SmsTemplates', /Missed payment/),
  },
  {
    name: 'delete-template-sheet',
    isStatic: true,
    open: app => openAndPress(app, 'SmsTemplates', /Call us/, 'Delete template'),
  },
]);
