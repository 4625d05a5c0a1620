import { expect, test } from './support/fixtures';

async function recordJanuaryIncome(lender) {
  await lender.admin.post('/other-income', {
    branchId: lender.branch.id,
    amount: '500',
    date: '2026-01-15',
    description: 'Passbooks',
    receivedIn: 'cash',
  });
}

test('a new institution shows zeros and its set-up steps', async ({ app, lender }) => {
  await app.open(lender.admin);

  await expect(app.findControl(/Portfolio outstanding/)).toContainText(/KES\s0/);
  await expect(app.findControl(/Collected today/)).toContainText(/KES\s0$/);
  await expect(app.findControl(/0 overdue/)).toContainText(/KES\s0$/);
  await expect(app.findControl(/PAR30/)).toContainText('0%');
  await app.expectText('0 of 4 done');
});

test('a recorded expense appears under its category in income and expenditure', async ({
  app,
  lender,
}) => {
  await app.open(lender.admin);

  await app.press('Record expense');
  await app.fill({ Amount: '3000', Payee: 'Kimathi House' });
  await app.press(/^Category/);
  await app.press('Rent');
  await app.press('Bank');
  await app.press('Save');
  await app.expectText(/Expense of KES\s3,000 recorded/);
  await app.press(/Deficit/);

  await expect(app.findControl(/^Rent/)).toContainText('3,000');
});

test("a contribution becomes the investor's capital and a bank balance", async ({
  app,
  lender,
}) => {
  await app.open(await lender.createUser('accountant'));

  await app.press('Investors');
  await app.press('Add investor');
  await app.fill({ Name: 'Jamii Fund', Phone: '0722000111' });
  await app.press('Save');
  await app.press('Contribution');
  await app.fill({ Amount: '100000' });
  await app.press(/^Record KES\s100,000/);

  await app.expectText('100% of all investor capital');
  await app.navigate('Finance');
  await expect(app.findControl(/^Bank/)).toContainText('100,000');
});

test('a closed month refuses a backdated record', async ({ app, lender }) => {
  await recordJanuaryIncome(lender);
  await app.open(await lender.createUser('accountant'));

  await app.navigate('Months');
  await app.press(/^January 2026/);
  await app.press('Close month');
  await app.expectText('January 2026 is closed');
  await app.navigate('IncomeForm');
  await app.fill({ Amount: '200', Description: 'Late entry' });
  await app.press('Cash');
  await app.pickDate('Date', '2026-01-31');
  await app.press('Save');

  await app.expectText(/The books are closed up to 31\sJan\s2026/);
});

test('a manual entry is refused until it balances', async ({ app, lender, page }) => {
  await app.open(lender.admin);
  await app.navigate('Journal');
  await app.expectText('No entries in this period');
  await app.press('Manual entry');
  await app.fill({ Description: 'Opening balance' });
  const amounts = page.getByLabel('Amount', { exact: true });
  for (const [index, account] of [/^Bank\s*1020/, /^Opening equity/].entries()) {
    await page
      .getByRole('button', { name: /^Account/ })
      .nth(index)
      .click();
    await app.press(account);
    await amounts.nth(index).fill(String(700 + index));
  }

  await app.press('Post entry');
  await app.expectText(/Debits are KES\s700 and credits are KES\s701/);
  await amounts.last().fill('700');
  await app.press('Post entry');

  await app.expectText(/Entry of KES\s700 posted/);
});

test('the books of an institution with a loan agree', async ({ app, lender }) => {
  await lender.createActiveLoan();
  await app.open(lender.admin);
  await app.navigate('BookCheck');

  await app.press('Run the check');

  await app.expectText('The books agree');
  await app.expectText('1 loan checked');
});
