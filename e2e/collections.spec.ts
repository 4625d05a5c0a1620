import { getLocalDate } from './support/dates';
import { expect, test } from './support/fixtures';
import type { Lender } from './support/Lender';

/** Its first installment of 5,200 was due yesterday, with no grace days. */
async function createLoanDueYesterday(lender: Lender, client = null) {
  const product = await lender.createProduct({ period: 'weekly' });
  return lender.createActiveLoan({ client, product, disbursedOn: getLocalDate(lender, -8) });
}

test('the daily job queues the missed reminder for a loan that was due yesterday', async ({
  app,
  lender,
}) => {
  const loan = await createLoanDueYesterday(lender);
  await app.open(lender.admin);

  await app.navigate('ReminderSettings');
  await app.press('Run now');
  await app.expectText('Run the daily jobs now?');
  await app.press('Run now');
  await app.expectText('Daily jobs finished');

  await app.navigate('Overdue');
  await app.expectText('1 day late');
  await app.navigate('Communication');
  await app.expectText(`Please pay KES 5,252 today by M-PESA Paybill, account ${loan.accountNo}`);
});

test('a promise noted on an overdue loan is kept when the client pays', async ({ app, lender }) => {
  const loan = await createLoanDueYesterday(lender);
  await app.open(await lender.createUser('officer'));
  await app.navigate('Collect', { worklist: 'overdue' });

  await app.press('Add follow-up for Amina Otieno');
  await app.fill({ Note: 'Will pay on market day' });
  await app.pickDate('Promised to pay by', getLocalDate(lender, 2));
  await app.fill({ 'Amount promised': '2000' });
  await app.press('Save');
  await app.expectText(/KES\s2,000 by/);

  const paidAt = new Date().toISOString();
  await lender.admin.post('/payments', { loanId: loan.id, source: 'cash', amount: '2000', paidAt });
  await app.expectText('Promise kept');
});

test('a bulk SMS reaches only the overdue client and shows its delivery', async ({
  app,
  lender,
}) => {
  await createLoanDueYesterday(lender);
  await lender.createClient({ fullName: 'Brian Kamau' });
  await app.open(lender.admin);
  await app.navigate('BulkSms');

  await app.fill({ Message: 'Dear {name}, please pay ' });
  await app.press('Amount');
  await app.press('Review');
  await app.press('Send to 1 client');

  await app.expectText('Dear Amina Otieno, please pay KES 5,252');
  await expect(app.findControl(/Amina Otieno.*Delivered/)).toBeVisible({ timeout: 30_000 });
});
