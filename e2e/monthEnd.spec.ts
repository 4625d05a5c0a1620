import { endOfMonth, format, subDays, subMonths } from 'date-fns';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

const lastMonthEnd = endOfMonth(subMonths(new Date(), 1));
const monthName = format(lastMonthEnd, 'MMMM yyyy');
/** Late in the month, so that few days need attendance. */
const startDate = format(subDays(lastMonthEnd, 4), 'yyyy-MM-dd');

async function pressEach(app: AppDriver, ...controlNames: (string | RegExp)[]) {
  for (const name of controlNames) {
    await app.press(name);
  }
}

async function recordCapital(app: AppDriver) {
  await pressEach(app, /^Investors/, 'Add investor');
  await app.fill({ Name: 'Jamii Fund', Phone: '0722000111' });
  await pressEach(app, 'Save', 'Contribution');
  await app.fill({ Amount: '100000' });
  await app.pickDate('Date', startDate);
  await app.press(/^Record KES/);
  await app.expectText('100% of all investor capital');
  await pressEach(app, 'Back', 'Back');
}

async function recordRent(app: AppDriver) {
  await app.press('Record expense');
  await app.fill({ Amount: '3000', Payee: 'Kimathi House' });
  await pressEach(app, /^Category/, 'Rent', 'Bank');
  await app.pickDate('Date', startDate);
  await app.press('Save');
  await app.expectText(/Expense of KES\s3,000 recorded/);
}

async function transferFromBankToCash(app: AppDriver) {
  await pressEach(app, /^Cash and transfers/, 'Record transfer');
  await app.fill({ Amount: '5000' });
  const findAccounts = (name: string) => app.page.getByRole('radiogroup', { name });
  await findAccounts('From account').getByText('Bank').click();
  await findAccounts('To account').getByText('Cash').click();
  await app.press('Save');
  await app.expectText(/Transfer of KES\s5,000 recorded/);
  await app.press('Back');
}

async function addEmployee(app: AppDriver) {
  await pressEach(app, 'Employees', 'Add employee');
  await app.fill({
    'Full name': 'Mary Wanjiru',
    'National ID': '12345678',
    Phone: '0712345678',
    'Job title': 'Cashier',
    'Basic pay': '22000',
  });
  await app.pickDate('Start date', startDate);
  await app.press('Save');
  await app.expectText('Mary Wanjiru added');
  await app.press('Back');
}

async function markMissingDaysPresent(app: AppDriver) {
  const missingDays = app.page.getByRole('button', { name: /Not marked: Mary Wanjiru/ });
  await app.expectText('Fix before approving');
  while (await missingDays.first().isVisible()) {
    const day = await missingDays.first().textContent();
    await missingDays.first().click();
    await app.press('Mark all present');
    await app.expectText('1 of 1 marked');
    await app.press('Back');
    await app.expectText('Total net pay');
    await expect(missingDays.filter({ hasText: day })).toBeHidden();
  }
}

test('an accountant traces a closed month from its statement to an entry', async ({
  app,
  lender,
}) => {
  await app.open(await lender.createUser('accountant'));
  await app.press('Finance');
  await recordCapital(app);
  await recordRent(app);
  await transferFromBankToCash(app);
  await pressEach(app, /^Check the books/, 'Run the check');
  await app.expectText('The books agree');
  await pressEach(app, 'Back', /^Month end/, `Close ${monthName}`, 'Close month');
  await app.expectText(`${monthName} is closed`);

  await pressEach(app, new RegExp(`^${monthName}`), /^Rent/, /^Kimathi House/);

  await expect(app.findControl(/^Bank/)).toContainText('3,000');
});

test('an administrator reopens a closed month', async ({ app, lender }) => {
  await app.open(lender.admin);
  await pressEach(app, 'More', 'Finance');
  await recordRent(app);
  await pressEach(app, /^Month end/, `Close ${monthName}`, 'Close month');

  await app.press(`Reopen ${monthName}`);
  await app.fill({ Reason: 'A late invoice' });
  await app.press('Reopen month');

  await app.expectText(`${monthName} is open again`);
});

test('an HR officer takes a new employee from their first day to a paid payslip', async ({
  app,
  lender,
}) => {
  await app.open(await lender.createUser('hr'));
  await addEmployee(app);
  await pressEach(app, 'Payroll', 'New run', /^Month: /, monthName, 'Create draft');
  await markMissingDaysPresent(app);

  await pressEach(app, 'Approve', /^Approve KES/, 'Mark as paid', /^Record KES.* as paid$/);
  await app.expectText(/Paid on .* from Bank/);
  await pressEach(app, /^Mary Wanjiru/, 'View PDF');

  await expect(app.findControl('Share')).toBeVisible();
});
