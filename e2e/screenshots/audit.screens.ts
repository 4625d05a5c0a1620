import type { ApiUser } from '../support/ApiUser';
import type { AppDriver } from '../support/AppDriver';
import { captureScenes } from '../support/scenes';

async function openLoanHistory(app: AppDriver, admin: ApiUser) {
  await app.navigate('AuditLog', { entityId: (await admin.getFirst('/loans?state=overdue')).id });
}

function openLoanEntry(name: RegExp) {
  return async (app: AppDriver, admin: ApiUser) => {
    await openLoanHistory(app, admin);
    await app.press(name);
  };
}

captureScenes('audit', [
  { name: 'log', open: app => app.navigate('AuditLog') },
  { name: 'loan-history', isStatic: true, open: openLoanHistory },
  { name: 'change', isStatic: true, open: openLoanEntry(/^Loan approved/) },
  { name: 'creation', isStatic: true, open: openLoanEntry(/^Loan applied for/) },
  {
    name: 'dates',
    isStatic: true,
    open: async app => {
      await app.navigate('AuditLog');
      await app.press('Any date');
    },
  },
]);
