import type { ApiUser } from '../support/ApiUser';
import type { AppDriver } from '../support/AppDriver';
import { captureScenes } from '../support/scenes';

async function openOfficer(app: AppDriver, admin: ApiUser) {
  await app.navigate('User', { userId: (await admin.getFirst('/users?role=officer')).id });
}

function openSheet(route: string, controlName: string) {
  return async (app: AppDriver) => {
    await app.navigate(route);
    await app.press(controlName);
  };
}

function openOfficerAction(controlName: string) {
  return async (app: AppDriver, admin: ApiUser) => {
    await openOfficer(app, admin);
    await app.press(controlName);
  };
}

captureScenes('settings', [
  { name: 'more', isStatic: true, open: app => app.navigate('More') },
  { name: 'more-officer', role: 'officer', isStatic: true, open: app => app.navigate('More') },
  { name: 'sign-out', role: 'hr', isStatic: true, open: openSheet('More', 'Sign out') },
  { name: 'profile', role: 'officer', isStatic: true, open: app => app.navigate('Profile') },
  { name: 'change-password', isStatic: true, open: app => app.navigate('ChangePassword') },
  { name: 'settings', isStatic: true, open: app => app.navigate('Settings') },
  { name: 'institution', open: app => app.navigate('Institution') },
  { name: 'branches', open: app => app.navigate('Branches') },
  { name: 'add-branch', isStatic: true, open: openSheet('Branches', 'Add branch') },
  { name: 'users', open: app => app.navigate('Users') },
  { name: 'add-user', isStatic: true, open: app => app.navigate('UserForm') },
  { name: 'user', open: openOfficer },
  { name: 'edit-user', isStatic: true, open: openOfficerAction('Edit details and role') },
  { name: 'set-password', isStatic: true, open: openOfficerAction('Set a new password') },
  { name: 'deactivate', isStatic: true, open: openOfficerAction('Deactivate') },
]);
