import type { Page } from '@playwright/test';
import testLogins from '../dev/test-logins.json';
import type { AppDriver } from './support/AppDriver';
import {
  buildClientDraft,
  setConnection,
  storeDrafts,
  waitForSavedRecords,
} from './support/offline';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';

const NEW_CLIENT = { 'Full name': 'Wanjirũ Kamau', 'National ID': '90000011', Phone: '0712345678' };

async function openOffline(app: AppDriver, user) {
  await app.open(user);
  await waitForSavedRecords(app.page);
  await setConnection(app.page, false);
}

async function addClient(app: AppDriver) {
  await app.navigate('ClientForm');
  await app.fill(NEW_CLIENT);
  await app.press('Save');
}

/** The next POST to `path` reaches the server, but its response does not reach the app. */
async function dropNextResponse(page: Page, path: string) {
  let isDropped = false;
  await page.route(API_URL + path, async route => {
    if (isDropped || route.request().method() !== 'POST') {
      return route.fallback();
    }
    isDropped = true;
    await route.fetch();
    return route.abort();
  });
}

async function countClients(lender) {
  return (await lender.admin.get('/clients/counts')).total;
}

test('a client added offline syncs on reconnect and loses its badge', async ({
  app,
  page,
  lender,
}) => {
  await openOffline(app, await lender.createUser('officer'));
  await app.press('Clients');
  await app.navigate('ClientForm');
  await app.press('Add a photo');
  await app.pickFile('Take a photo', 'e2e/files/portrait.jpg');
  await app.fill(NEW_CLIENT);
  await app.press('Save');
  await app.expectText('Pending');

  await setConnection(page, true);

  await app.expectText('ID 90000011');
  await app.expectNoText('Pending');
  expect((await lender.admin.getFirst('/clients')).photoPath).toMatch(/^\/files\//);
});

test('of 100 drafts with one conflict, 99 sync and one shows its reason', async ({
  app,
  page,
  lender,
}) => {
  await lender.createClient({ nationalId: '1050' });
  const officer = await lender.createUser('officer');
  await app.open(officer);
  const drafts = Array.from({ length: 100 }, (_, index) =>
    buildClientDraft(officer, `${1000 + index}`),
  );
  await storeDrafts(page, drafts);

  await app.restart();
  await app.navigate('Sync');

  await app.expectText('A client with this ID is already registered');
  await app.expectNoText('Waiting to send');
  expect(await countClients(lender)).toBe(100);
});

test('a rejected draft is corrected in its form', async ({ app, page, lender }) => {
  await lender.createClient({ nationalId: '90000011' });
  await openOffline(app, await lender.createUser('officer'));
  await app.press('Clients');
  await addClient(app);
  await app.expectText('Pending');
  await setConnection(page, true);

  await app.press('Correct');
  await app.fill({ 'National ID': '90000012' });
  await app.press('Save');

  await app.expectText('ID 90000012');
  await app.navigate('Sync');
  await app.expectText('Everything is sent');
});

test('a draft survives a restart while offline', async ({ app, lender }) => {
  await openOffline(app, await lender.createUser('officer'));
  await addClient(app);
  await app.expectText('Saved on this phone');

  await app.restart();
  await app.press('Clients');

  await app.expectText('Wanjirũ Kamau');
  await app.expectText('Pending');
});

test('a client never opened is found and read after a restart offline', async ({ app, lender }) => {
  await lender.createActiveLoan();
  await openOffline(app, await lender.createUser('officer'));
  await app.restart();

  await app.press('Clients');
  await app.page.getByRole('searchbox').fill('otieno');
  await app.press(/Amina Otieno/);

  await app.expectText('No connection');
  await app.expectText(/15,600/);
});

test('a follow-up written offline reaches its loan', async ({ app, page, lender }) => {
  const loan = await lender.createActiveLoan();
  await openOffline(app, await lender.createUser('officer'));
  await app.navigate('Loan', { loanId: loan.id });
  await app.press('Add follow-up');
  await app.fill({ Note: 'Visited the stall' });
  await app.press('Save');
  await app.expectText('Pending');

  await setConnection(page, true);

  await expect
    .poll(async () => (await lender.admin.getFirst(`/follow-ups?loanId=${loan.id}`))?.note)
    .toBe('Visited the stall');
});

test('a response lost after the commit creates no second client', async ({ app, page, lender }) => {
  await app.open(await lender.createUser('officer'));
  await app.press('Clients');
  await dropNextResponse(page, '/clients');

  await addClient(app);

  await app.expectText('ID 90000011');
  await app.navigate('Sync');
  await app.expectText('Everything is sent');
  expect(await countClients(lender)).toBe(1);
});

test('a payment repeated after a lost response is recorded once', async ({ app, page, lender }) => {
  const loan = await lender.createActiveLoan();
  await app.open(lender.admin);
  await app.navigate('Loan', { loanId: loan.id });
  await dropNextResponse(page, '/payments');
  await app.press('Record payment');
  await app.fill({ Amount: '5200' });
  await app.press('Cash');
  await app.press(/^Confirm/);
  await app.expectText("The server didn't answer");

  await app.press(/^Confirm/);

  await app.expectText('Payment recorded');
  expect((await lender.admin.get(`/loans/${loan.id}`)).balance).toBe('10400.00');
});

test('a draft outlives a sign-in that ends while offline', async ({ app, page, lender }) => {
  const officer = await lender.createUser('officer');
  await openOffline(app, officer);
  await addClient(app);
  await app.expectText('Saved on this phone');
  await officer.post('/auth/logout');
  await setConnection(page, true);

  await app.fill({ Email: officer.session.user.email, Password: testLogins.password });
  await app.press('Sign in');

  await expect.poll(() => countClients(lender)).toBe(1);
});

test('signing out warns of unsent work and leaves no saved records', async ({
  app,
  page,
  lender,
}) => {
  await lender.createClient();
  await openOffline(app, await lender.createUser('officer'));
  await addClient(app);
  await app.press('More');
  await app.press('Sign out');
  await app.expectText("1 item hasn't been sent");

  await app.press('Sign out');

  await app.expectText('Welcome back');
  await expect
    .poll(() => page.evaluate(() => globalThis.preview.cacheStorage.getAllKeys()))
    .toEqual([]);
});

test('attendance marked offline is stored on reconnect', async ({ app, page, lender }) => {
  const date = '2026-09-01';
  const hr = await lender.createUser('hr');
  await hr.post('/employees', {
    branchId: lender.branch.id,
    name: 'Grace Njeri',
    nationalId: '20000001',
    phone: '0712345678',
    role: 'Teller',
    basicPay: '22000',
    startDate: date,
  });
  await openOffline(app, hr);
  await app.navigate('Attendance', { date });
  await app.press('Mark all present');
  await app.expectText('Pending');

  await setConnection(page, true);

  await expect
    .poll(async () => (await hr.get(`/attendance/${date}`)).rows[0].status)
    .toBe('present');
});
