import { randomUUID } from 'node:crypto';
import testLogins from '../dev/test-logins.json';
import type { AppDriver } from './support/AppDriver';
import { API_URL, PREVIEW_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { waitForEmail } from './support/mail';

const NEW_PASSWORD = 'a different passphrase';

async function signIn(app: AppDriver, email: string, password = testLogins.password) {
  await app.fill({ Email: email, Password: password });
  await app.press('Sign in');
}

async function signOut(app: AppDriver) {
  await app.press('More');
  await app.press('Sign out');
  await app.expectText('Sign out?');
  await app.press('Sign out');
  await app.expectText('Welcome back');
}

async function createInstitution(app: AppDriver) {
  await app.open();
  await app.press(/^Create institution/);
  await app.fill({
    'Institution name': 'Imara Credit',
    'First branch': 'Kisumu',
    'Your name': 'Mary Atieno',
    Email: `${randomUUID()}@example.com`,
    Password: NEW_PASSWORD,
  });
  await app.press('Create institution');
}

test('an officer signs in to the tabs of their role', async ({ app }) => {
  await app.open();

  await signIn(app, testLogins.emails.officer);

  await expect(app.findControl('Collect')).toBeVisible();
  await expect(app.findControl('Payments')).toBeHidden();
});

test('a wrong password is refused and the email is kept', async ({ app, lender }) => {
  const { email } = lender.admin.session.user;
  await app.open();

  await signIn(app, email, 'wrong password');

  await app.expectText("That email or password isn't right.");
  await expect(app.findField('Email')).toHaveValue(email);
});

test('signing out ends the sign-in on the server', async ({ app, lender }) => {
  await app.open(lender.admin);

  await signOut(app);

  await expect(lender.admin.get('/auth/me')).rejects.toThrow('401');
});

test('a forgotten password is reset with the emailed code', async ({ app, lender }) => {
  const { email } = lender.admin.session.user;
  await app.open();
  await app.press('Forgot password?');
  await app.fill({ Email: email });
  await app.press('Send code');
  const [, code] = (await waitForEmail(email)).match(/^ +(\d{8})$/m);

  await app.fill({ Code: code, 'New password': NEW_PASSWORD });
  await app.press('Save and sign in');

  await signOut(app);
  await signIn(app, email, NEW_PASSWORD);
  await expect(app.findControl('More')).toBeVisible();
});

test('a changed password works at the next sign-in', async ({ app, lender }) => {
  await app.open(lender.admin);
  await app.navigate('ChangePassword');

  await app.fill({ 'Current password': testLogins.password, 'New password': NEW_PASSWORD });
  await app.press('Save');

  await app.expectText('Password changed');
  await signOut(app);
  await signIn(app, lender.admin.session.user.email, NEW_PASSWORD);
  await expect(app.findControl('More')).toBeVisible();
});

test('the creator of an institution becomes its administrator', async ({ app }) => {
  await createInstitution(app);

  await app.press('More');

  await app.expectText('Administrator · Imara Credit');
});

test('a new institution has zero totals and an empty client list', async ({ app, page }) => {
  await createInstitution(app);

  await app.expectText('Portfolio outstanding');
  const figures = await page.getByText(/^(KES\s[\d,.]+|[\d.]+%)$/).allTextContents();
  expect(new Set(figures)).toEqual(new Set(['KES\u00a00', '0%']));
  await app.press('Clients');
  await app.expectText('No clients yet');
});

test('a changed server address is used for the sign-in', async ({ app, page }) => {
  const otherUrl = API_URL.replace('localhost', '127.0.0.1');
  await app.open();
  await app.press(/^Server/);
  await app.fill({ 'Server address': `${otherUrl}/` });
  await app.press('Connect');
  await app.expectNoText('Server address');
  const response = page.waitForResponse(`${otherUrl}/auth/login`);

  await signIn(app, testLogins.emails.hr);

  expect((await response).ok()).toBe(true);
});

test('an address that is not a Mizania server is refused', async ({ app }) => {
  await app.open();
  await app.press(/^Server/);

  await app.fill({ 'Server address': PREVIEW_URL });
  await app.press('Connect');

  await app.expectText('No Mizania server answered there.');
});
