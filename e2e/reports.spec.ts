import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures';
import type { Lender } from './support/Lender';

async function recordRent(lender: Lender) {
  const { items: categories } = await lender.admin.get('/expense-categories');
  const { today } = await lender.admin.get('/dashboard');
  await lender.admin.post('/expenses', {
    branchId: lender.branch.id,
    categoryId: categories.find(category => category.name === 'Rent').id,
    amount: '3000',
    date: today,
    payee: 'Kimathi House',
    paidFrom: 'bank',
  });
}

test('a recorded expense appears under its category in the month’s report', async ({
  app,
  lender,
}) => {
  await recordRent(lender);
  await app.open(await lender.createUser('accountant'));

  await app.press('Reports');
  await app.press(/^Income and expenditure/);

  await expect(app.findControl(/^Rent/)).toContainText('3,000');
});

test('a report is shared as a CSV file with the figures on screen', async ({
  app,
  page,
  lender,
}) => {
  await recordRent(lender);
  await app.open(lender.admin);
  await app.navigate('IncomeStatement');
  await app.press('Export');

  const download = page.waitForEvent('download');
  await app.press(/^Share CSV/);

  expect(await readFile(await (await download).path(), 'utf8')).toContain(',Rent,3000.00,');
});

test('a report is sent by email', async ({ app, lender }) => {
  await app.open(lender.admin);
  await app.navigate('TrialBalance');
  await app.press('Export');
  await app.press(/^Send by email/);
  await app.fill({ 'Email address': 'auditor@example.com' });

  await app.press('Send email');

  await app.expectText('Sending to auditor@example.com');
});

test('a portfolio bucket opens into its loans', async ({ app, lender }) => {
  await lender.createActiveLoan();
  await app.open(lender.admin);
  await app.navigate('PortfolioAtRisk');

  await app.press(/^Not late/);

  await expect(app.findControl(/Amina Otieno/)).toContainText('12,000');
});
