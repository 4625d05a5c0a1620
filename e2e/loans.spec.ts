import { getLocalDate } from './support/dates';
import { expect, test } from './support/fixtures';

test('an application over the credit limit is blocked with a message', async ({ app, lender }) => {
  const [client] = await Promise.all([lender.createClient(), lender.createProduct()]);
  await app.open(lender.admin);
  await app.navigate('LoanApplication', { clientId: client.id });

  await app.fill({ Amount: '60000', Term: '3', Purpose: 'Stock' });
  await app.press('Submit application');

  await app.expectText(/Over the limit. This client can borrow up to KES.50,000/);
  expect((await lender.admin.get('/loans')).items).toEqual([]);
});

test('a flat loan of 12,000 at 10% over 3 months has three installments of 5,200', async ({
  app,
  page,
  lender,
}) => {
  await Promise.all([lender.createClient(), lender.createProduct()]);
  await app.open(await lender.createUser('officer'));
  await app.press('Loans');
  await app.press('New loan');
  await app.press(/Amina Otieno/);

  await app.fill({ Amount: '12000', Term: '3', Purpose: 'Stock' });
  await expect(page.getByText('Includes 1,200 interest')).toHaveCount(3);
  await app.press('Submit application');
  await app.press('Schedule');

  await expect(page.getByText(/^KES.5,200$/).filter({ visible: true })).toHaveCount(3);
});

test('the officer who applied cannot approve', async ({ app, lender }) => {
  const officer = await lender.createUser('officer');
  const loan = await lender.createPendingLoan({ applicant: officer });
  await app.open(officer);

  await app.navigate('Loan', { loanId: loan.id });

  await app.expectText('You applied for it');
  await expect(app.findControl('Approve')).toBeHidden();
});

test('a manager approves and disburses a loan, which becomes active', async ({ app, lender }) => {
  const loan = await lender.createPendingLoan({ applicant: await lender.createUser('officer') });
  await app.open(await lender.createUser('manager'));
  await app.navigate('Loan', { loanId: loan.id });

  await app.press('Approve');
  await app.press(/^Approve KES.12,000/);
  await app.press('Disburse');
  await app.fill({ Reference: 'UBA1234567' });
  await app.press(/^Disburse KES.12,000/);

  await app.expectText(/^Active$/);
  await app.expectText('0 of 3 installments');
});

test('the only approver is offered to add a user', async ({ app, lender }) => {
  const loan = await lender.createPendingLoan();
  await app.open(lender.admin);

  await app.navigate('Loan', { loanId: loan.id });

  await expect(app.findControl('Approve')).toBeDisabled();
  await expect(app.findControl('Add a user')).toBeVisible();
});

test('a waived penalty leaves the balance and joins the activity', async ({ app, lender }) => {
  const loan = await lender.createActiveLoan({ disbursedOn: getLocalDate(lender, -40) });
  await app.open(lender.admin);
  await app.navigate('Loan', { loanId: loan.id });

  await app.press('More actions');
  await app.press(/Waive penalty/);
  await app.fill({ Reason: 'In hospital' });
  await app.press(/^Waive KES/);

  await app.expectNoText(/With KES.* penalty/);
  await app.press('Activity');
  await app.expectText('In hospital');
  expect((await lender.admin.get(`/loans/${loan.id}`)).balance).toBe('15600.00');
});

test('credit is moved to another loan of the client', async ({ app, lender }) => {
  const client = await lender.createClient();
  const loan = await lender.createActiveLoan({ client });
  const target = await lender.createActiveLoan({ client });
  const paidAt = new Date().toISOString();
  await lender.admin.post('/payments', {
    loanId: loan.id,
    source: 'cash',
    amount: '16000',
    paidAt,
  });
  await app.open(lender.admin);
  await app.navigate('Loan', { loanId: loan.id });

  await app.press('More actions');
  await app.press(/Move credit/);
  await app.press(new RegExp(target.accountNo));
  await app.press(/^Move KES.400/);

  await app.expectText(/KES.400 moved/);
  expect((await lender.admin.get(`/loans/${target.id}`)).balance).toBe('15200.00');
});

test('a new product appears in the list', async ({ app, lender }) => {
  await app.open(lender.admin);
  await app.navigate('LoanProducts');

  await app.press('Add product');
  await app.fill({
    Name: 'Biashara',
    'Interest per month': '10',
    'Smallest loan': '1000',
    'Largest loan': '100000',
    'Penalty per day': '1',
  });
  await app.press('Save');

  await app.expectText('10% a month, flat');
  await app.expectText('1% a day, up to 100%');
});
