import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import testLogins from '../dev/test-logins.json';
import { ApiUser } from './support/ApiUser';
import { expect, test } from './support/fixtures';

test('an officer added to a new branch is limited to it', async ({ app, lender }) => {
  const email = `${randomUUID()}@example.com`;
  await app.open(lender.admin);
  await app.navigate('Branches');
  await app.press('Add branch');
  await app.fill({ Name: 'Thika' });
  await app.press('Save');
  await app.expectText('Saved');
  await app.navigate('Users');

  await app.press('Add user');
  await app.fill({
    'Full name': 'Mary Atieno',
    Email: email,
    'First password': testLogins.password,
  });
  await app.press('Thika');
  await app.press('Save');

  await app.expectText('Loan officer · Thika');
  expect((await ApiUser.signIn(email)).session.user.branchName).toBe('Thika');
});

test('a deactivated user is signed out', async ({ app, lender }) => {
  const officer = await lender.createUser('officer');
  await app.open(lender.admin);
  await app.navigate('User', { userId: officer.session.user.id });

  await app.press('Deactivate');
  await app.expectText('Deactivate Test officer?');
  await app.press('Deactivate');

  await app.expectText('Inactive');
  await expect(officer.get('/auth/me')).rejects.toThrow('401');
});

test('a changed name appears on the profile', async ({ app, lender }) => {
  await app.open(lender.admin);
  await app.navigate('Profile');

  await app.press('Change name');
  await app.fill({ Name: 'Grace Wanjiru' });
  await app.press('Save');

  await app.expectText('Grace Wanjiru');
});

test('the chosen language survives a restart', async ({ app, page, lender }) => {
  await app.open(lender.admin);
  await app.navigate('Settings');

  await app.press('Kiswahili');
  await app.expectText('Mipangilio');
  await page.reload();

  await expect(app.findControl('Wateja')).toBeVisible();
});

test('the audit log shows an old and a new credit limit', async ({ app, lender }) => {
  await lender.createClient();
  await app.open(lender.admin);

  await app.navigate('AuditLog');

  await app.expectText('Amina Otieno · by Test Administrator');
  await app.expectText(/Credit limit: KES.0 → KES.50,000/);
});

test('the audit log export has only the filtered records', async ({ app, page, lender }) => {
  await lender.createClient();
  await app.open(lender.admin);
  await app.navigate('AuditLog');
  await app.press('All records');
  await app.press('Branches');
  await app.expectNoText('Client added');
  const download = page.waitForEvent('download');

  await app.press('Export CSV');

  const csv = readFileSync(await (await download).path(), 'utf8');
  expect(csv).toContain('Branch created,Head Office');
  expect(csv).not.toContain('Amina Otieno');
});
