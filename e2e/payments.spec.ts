import { expect, test } from './support/fixtures';
import { postToPaybill, sendReceipt } from './support/paybill';

test('a receipt with an account number is matched and lowers the balance', async ({
  app,
  lender,
}) => {
  const loan = await lender.createActiveLoan();
  await app.open(lender.admin);

  await sendReceipt(lender, { BillRefNumber: loan.accountNo });

  await app.press(/^Payments/);
  await app.press(/Amina Otieno.*Matched/);
  await app.expectText(/Balance KES.10,400/);
});

test('a receipt changes the balance of an open loan with no refresh', async ({ app, lender }) => {
  const loan = await lender.createActiveLoan();
  await app.open(lender.admin);
  await app.navigate('Loan', { loanId: loan.id });
  await app.expectText(/^KES.15,600$/);

  await sendReceipt(lender, { BillRefNumber: loan.accountNo });

  await app.expectText(/^KES.10,400$/);
});

test('an unknown receipt sent twice is one entry, which can be assigned', async ({
  app,
  lender,
}) => {
  const loan = await lender.createActiveLoan();
  await sendReceipt(lender, { BillRefNumber: 'school fees' });
  await sendReceipt(lender, { BillRefNumber: 'school fees' });
  await app.open(await lender.createUser('accountant'));

  await app.press(/^Payments/);
  await app.press(/^Unmatched/);
  await expect(app.page.getByRole('button', { name: /school fees/ })).toHaveCount(1);
  await app.press(/school fees/);
  await app.press('Find loan');
  await app.press(new RegExp(loan.accountNo));
  await app.press(/^Assign KES.5,200/);

  await app.expectText(/Balance KES.10,400/);
});

test('a suggested loan is assigned in two taps', async ({ app, lender }) => {
  const loan = await lender.createActiveLoan();
  await sendReceipt(lender, { BillRefNumber: loan.accountNo.replace('LN', 'LM') });
  await app.open(lender.admin);
  await app.navigate('Payments');
  await app.press(/Amina/);

  await app.press(/Similar account number/);
  await app.press(/^Assign KES.5,200/);

  await app.expectText(/Balance KES.10,400/);
});

test('a cash payment is recorded and shows the new balance', async ({ app, lender }) => {
  const loan = await lender.createActiveLoan();
  await app.open(lender.admin);
  await app.navigate('Payments');

  await app.press('Record payment');
  await app.press(new RegExp(loan.accountNo));
  await app.press(/^Next due KES.5,200/);
  await app.press(/^Confirm KES.5,200/);

  await app.expectText('Payment recorded');
  await app.expectText(/^KES.10,400$/);
});

test('a reversal restores the balance', async ({ app, lender }) => {
  const loan = await lender.createActiveLoan();
  await sendReceipt(lender, { BillRefNumber: loan.accountNo });
  await app.open(lender.admin);
  await app.navigate('Payments');
  await app.press(/Amina Otieno/);

  await app.press('More actions');
  await app.press(/^Reverse/);
  await app.fill({ Reason: 'Safaricom took it back' });
  await app.press(/^Reverse KES.5,200/);

  await app.expectText(/Balance KES.15,600/);
});

test('a receipt is moved to another loan', async ({ app, lender }) => {
  const wrongLoan = await lender.createActiveLoan();
  const client = await lender.createClient({ fullName: 'Brian Kamau' });
  const loan = await lender.createActiveLoan({ client });
  await sendReceipt(lender, { BillRefNumber: wrongLoan.accountNo });
  await app.open(lender.admin);
  await app.navigate('Payments');
  await app.press(/Amina Otieno/);

  await app.press('More actions');
  await app.press(/^Move to another loan/);
  await app.press(/Brian Kamau/);
  await app.fill({ Reason: 'He typed the wrong account' });
  await app.press(/^Move KES.5,200/);

  await app.expectText(new RegExp(`${loan.accountNo} · Balance KES.10,400`));
});

test('an unreadable receipt is entered by hand and matched', async ({ app, lender }) => {
  const loan = await lender.createActiveLoan();
  await postToPaybill(lender, 'TransID=UCF7K2M9QD');
  await app.open(lender.admin);
  await app.navigate('Payments', { matchState: 'unmatched' });

  await app.press(/^Held receipts/);
  await app.expectText('TransID=UCF7K2M9QD');
  await app.press('Enter details');
  await app.fill({ 'M-PESA code': 'UCF7K2M9QD', Amount: '5200', 'Account typed': loan.accountNo });
  await app.press(/^Accept KES.5,200/);

  await app.expectText('Nothing is held');
  expect((await lender.admin.get(`/loans/${loan.id}`)).balance).toBe('10400.00');
});

test('USSD, once turned on, tells a client their balance', async ({ app, lender }) => {
  await lender.admin.put('/settings/ussd', { enabled: false });
  await lender.createActiveLoan({ client: await lender.createClient({ phone: '+254700000123' }) });
  await app.open(lender.admin);
  await app.navigate('UssdSettings');
  await app.press('Answer USSD requests');
  await app.expectText('USSD is on');
  const { callbackUrl } = await lender.admin.get('/settings/ussd');

  const response = await fetch(callbackUrl, {
    method: 'POST',
    body: new URLSearchParams({ sessionId: '1', phoneNumber: '+254700000123', text: '1' }),
  });

  expect(await response.text()).toBe('END Your balance is KES 15,600');
});
