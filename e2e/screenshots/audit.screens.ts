import type { AppDriver } from '../support/AppDriver';
import { captureScenes } from '../support/scenes';

function openSheet(controlName: string | RegExp, filter = {}) {
  return async (app: AppDriver) => {
    await app.navigate('AuditLog', filter);
    await app.page.getByRole('button', { name: controlName }).first().click();
  };
}

captureScenes('audit', [
  { name: 'log', open: app => app.navigate('AuditLog') },
  {
    name: 'loan-history',
    isStatic: true,
    open: async (app, admin) =>
      app.navigate('AuditLog', { entityId: (await admin.getFirst('/loans?state=overdue')).id }),
  },
  { name: 'change', isStatic: true, open: openSheet(/^Loan disbursed/, { entity: 'loan' }) },
  { name: 'creation', isStatic: true, open: openSheet(/^Client added/, { entity: 'client' }) },
  { name: 'dates', isStatic: true, open: openSheet('Any date') },
]);
