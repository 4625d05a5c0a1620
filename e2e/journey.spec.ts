/** Whole jobs done by taps alone, without `app.navigate`. */
import { randomUUID } from 'node:crypto';
import testLogins from '../dev/test-logins.json';
import { ApiUser } from './support/ApiUser';
import type { AppDriver } from './support/AppDriver';
import { getLocalDate } from './support/dates';
import { expect, test } from './support/fixtures';
import { Lender } from './support/Lender';
import { sendReceipt } from './support/paybill';

const { password } = testLogins;

async function createInstitution(app: AppDriver, email: string) {
  await app.press(/^Create institution/);
  await app.fill({
    'Institution name': 'Imara Credit',
    'First branch': 'Kisumu',
    'Your name': 'Mary Atieno',
    Email: email,
    Password: password,
  });
  await app.press('Create institution');
}

async function addManager(app: AppDriver, email: string) {
  await app.press(/^Add a manager/);
  await app.fill({ 'Full name': 'Peter Ouma', Email: email, 'First password': password });
  await app.press('Save');
  await app.expectText('1 of 4 done');
}

async function addProduct(app: AppDriver) {
  await app.press(/^Create a loan product/);
  await app.fill({
    Name: 'Biashara',
    'Interest per month': '10',
    'Smallest loan': '1000',
    'Largest loan': '100000',
  });
  await app.press('Save');
  await app.expectText('2 of 4 done');
}

async function connectPaybill(app: AppDriver) {
  await app.press(/^Connect your Paybill/);
  await app.press('Add Paybill number');
  await app.fill({ 'Paybill number': '600123' });
  await app.press('Save');
  await app.expectText(/^600123$/);
  await app.press('Back');
}

async function addClient(app: AppDriver) {
  await app.press(/^Add your first client/);
  await app.fill({ 'Full name': 'Amina Otieno', 'National ID': '30000101', Phone: '0700000101' });
  await app.press('Save');
}

async function setLimitAndApply(app: AppDriver) {
  await app.expectText('No credit limit yet');
  await app.press('New loan');
  await expect(app.findField('Purpose')).toBeVisible();
  await app.press('Set limit');
  await app.fill({ 'New limit': '50000' });
  await app.press(/^Set limit to KES.50,000/);
  await app.expectText(/Can borrow up to KES.50,000/);
  await app.fill({ Purpose: 'Stock', Amount: '12000', Term: '3' });
  await app.press('Submit application');
  await app.expectText('You applied for it');
}

async function approveAndDisburse(app: AppDriver) {
  await app.press(/^1 loan to approve/);
  await app.press(/Amina Otieno/);
  await app.press('Approve');
  await app.press(/^Approve KES.12,000/);
  await app.press('Disburse');
  await app.press(/^Disburse KES.12,000/);
  await app.expectText(/^KES.15,600$/);
}

test('a new institution lends 12,000, and a receipt of 5,200 leaves 10,400', async ({ app }) => {
  test.slow();
  const adminEmail = `${randomUUID()}@example.com`;
  const managerEmail = `${randomUUID()}@example.com`;
  await app.open();
  await createInstitution(app, adminEmail);
  await addManager(app, managerEmail);
  await addProduct(app);
  await connectPaybill(app);
  await addClient(app);
  await setLimitAndApply(app);

  // The manager uses another phone.
  await app.open();
  await app.fill({ Email: managerEmail, Password: password });
  await app.press('Sign in');
  await approveAndDisburse(app);

  const admin = await ApiUser.signIn(adminEmail);
  const lender = new Lender(admin, await admin.getFirst('/branches'));
  await sendReceipt(lender, { BillRefNumber: await app.findText(/^LN\d+$/).innerText() });

  await app.expectText(/^KES.10,400$/);
});

test("a promise noted on an overdue loan appears on the officer's Home", async ({
  app,
  lender,
}) => {
  await lender.createActiveLoan({ disbursedOn: getLocalDate(lender, -40) });
  await app.open(await lender.createUser('officer'));

  await app.press(/^1 overdue/);
  await app.press('Add follow-up for Amina Otieno');
  await app.press('Called');
  await app.pickDate('Promised to pay by', getLocalDate(lender, 3));
  await app.press('Save');
  await app.expectText('Follow-up saved');
  await app.press('Back');

  await app.expectText('1 promise to pay');
});
