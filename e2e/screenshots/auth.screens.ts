import { captureScenes } from '../support/scenes';

const signedOut = { role: null, isStatic: true };

captureScenes('auth', [
  { ...signedOut, name: 'sign-in', open: app => app.expectText('Welcome back') },
  {
    ...signedOut,
    name: 'sign-in-refused',
    open: async app => {
      await app.fill({ Email: 'nobody@example.com', Password: 'wrong password' });
      await app.press('Sign in');
      await app.expectText("isn't right");
    },
  },
  {
    ...signedOut,
    name: 'no-server',
    open: app => app.page.evaluate(() => globalThis.preview.updatePreferences({ serverUrl: '' })),
  },
  { ...signedOut, name: 'server', open: app => app.press(/^Server/) },
  { ...signedOut, name: 'forgot-password', open: app => app.press('Forgot password?') },
  {
    ...signedOut,
    name: 'reset-password',
    open: app => app.navigate('ResetPassword', { email: 'grace@example.com' }),
  },
  { ...signedOut, name: 'create-institution', open: app => app.navigate('CreateInstitution') },
]);
