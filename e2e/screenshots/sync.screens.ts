import {
  buildClientDraft,
  setConnection,
  storeDrafts,
  waitForSavedRecords,
} from '../support/offline';
import { captureScenes } from '../support/scenes';

async function restartWithDrafts(app, user) {
  await waitForSavedRecords(app.page);
  await setConnection(app.page, false);
  await storeDrafts(app.page, [
    buildClientDraft(user, '1', {
      title: 'Margaret Wanjiru Nyambura Kariuki-Otieno',
      rejection: { code: 'duplicate_national_id', fieldErrors: {}, details: {} },
    }),
    buildClientDraft(user, '2', { title: 'Halima Ng’ang’a' }),
    buildClientDraft(user, '3', {
      type: 'follow_up',
      title: 'Brian Otieno',
      values: { note: 'Visited the stall. He will pay on market day.' },
    }),
  ]);
  await app.restart();
}

async function restartLocked(app) {
  await app.page.evaluate(async () => {
    globalThis.preview.updatePreferences({ isBiometricUnlockEnabled: true });
    // A read waits for the write before it.
    await globalThis.preview.durableStorage.getItem('preferences');
  });
  await app.restart();
  await app.expectText('Mizania is locked');
}

const officerScene = { role: 'officer', isStatic: true } as const;

captureScenes('sync', [
  { ...officerScene, name: 'nothing-waiting', open: app => app.navigate('Sync') },
  {
    ...officerScene,
    name: 'drafts',
    open: async (app, user) => {
      await restartWithDrafts(app, user);
      await app.navigate('Sync');
    },
  },
  {
    ...officerScene,
    name: 'clients-with-drafts',
    open: async (app, user) => {
      await restartWithDrafts(app, user);
      await app.navigate('Clients');
    },
  },
  {
    ...officerScene,
    name: 'saved-client',
    open: async (app, user) => {
      await restartWithDrafts(app, user);
      await app.navigate('Client', {
        clientId: (await user.getFirst('/loans?state=overdue')).clientId,
      });
    },
  },
  {
    ...officerScene,
    name: 'saved-loan',
    open: async (app, user) => {
      await restartWithDrafts(app, user);
      await app.navigate('Loan', { loanId: (await user.getFirst('/loans?state=overdue')).id });
    },
  },
  {
    ...officerScene,
    name: 'sign-out-warning',
    open: async (app, user) => {
      await restartWithDrafts(app, user);
      await app.press('More');
      await app.press('Sign out');
    },
  },
  { ...officerScene, name: 'lock', open: restartLocked },
  {
    ...officerScene,
    name: 'lock-password',
    open: async app => {
      await restartLocked(app);
      await app.press('Use password instead');
    },
  },
]);
