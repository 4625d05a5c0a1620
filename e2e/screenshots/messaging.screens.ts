import { captureScenes } from '../support/scenes';
import { openAndPress, openRoute } from '../support/steps';

captureScenes('messaging', [
  { name: 'send-log', open: app => app.navigate('Communication') },
  {
    name: 'failed-message-sheet',
    isStatic: true,
    open: async (app, user) => {
      await openAndPress(openRoute('Communication'), 'Failed')(app, user);
      await app.page
        .getByRole('button', { name: /didn't reach/ })
        .first()
        .click();
    },
  },
  { name: 'bulk-history', open: openAndPress(openRoute('Communication'), 'Bulk history') },
  {
    name: 'bulk-progress',
    open: openAndPress(openRoute('Communication'), 'Bulk history', /\d+ clients/),
  },
  {
    name: 'bulk-form',
    isStatic: true,
    open: async (app, user) => {
      await openAndPress(openRoute('BulkSms'), 'Missed payment')(app, user);
      await app.expectText('Example');
    },
  },
  {
    name: 'bulk-review-sheet',
    isStatic: true,
    open: openAndPress(openRoute('BulkSms'), 'Missed payment', 'Review'),
  },
  {
    name: 'sms-sheet',
    isStatic: true,
    open: async (app, user) => {
      await openAndPress(openRoute('Overdue'), /^Send SMS to/, 'Missed payment')(app, user);
      await app.expectText('Preview');
    },
  },
  { name: 'templates', open: app => app.navigate('SmsTemplates') },
  {
    name: 'template-form',
    isStatic: true,
    open: openAndPress(openRoute('SmsTemplates'), /Missed payment/),
  },
  {
    name: 'delete-template-sheet',
    isStatic: true,
    open: openAndPress(openRoute('SmsTemplates'), /Call us/, 'Delete template'),
  },
]);
