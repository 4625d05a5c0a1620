import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildRecord } from '@test/records';
import { getCurrentRoute, renderScreen } from '@test/render';
import { createErrorResponse, server } from '@test/server';

const FILTER = { from: '2026-02-01', to: '2026-02-28', branchId: 'branch-1' };
const RENT = buildRecord('ReportAccount', { name: 'Rent' });

function respondWithExpense(account = RENT) {
  const lines = [buildRecord('StatementLine', { account, amount: '3000.00' })];
  const expenses = buildRecord('StatementSection', { lines, total: '3000.00' });
  const report = buildRecord('IncomeStatement', { expenses, surplus: '-3000.00' });
  server.respond('get', '/reports/income-and-expenditure', report);
}

async function openExportMenu() {
  const rendered = renderScreen('IncomeStatement', FILTER);
  await rendered.user.press(await screen.findByRole('button', { name: 'Export' }));
  return rendered;
}

test('a negative result is called a deficit', async () => {
  respondWithExpense();

  renderScreen('IncomeStatement', FILTER);

  expect(await screen.findByText('Deficit')).toBeOnTheScreen();
});

test('a standard account is named by its key, not by the name that the server stores', async () => {
  respondWithExpense(buildRecord('ReportAccount', { key: 'salaries', name: 'Stored name' }));

  renderScreen('IncomeStatement', FILTER);

  expect(await screen.findByText('Salaries')).toBeOnTheScreen();
});

test('a statement line opens its entries for the same dates and branch', async () => {
  respondWithExpense();
  const { user } = renderScreen('IncomeStatement', FILTER);

  await user.press(await screen.findByText('Rent'));

  expect(getCurrentRoute()).toEqual({
    name: 'AccountLedger',
    params: { ...FILTER, accountId: RENT.id },
  });
});

test('a reversed date range shows an error and is not requested', async () => {
  const { user } = renderScreen('IncomeStatement', FILTER);
  await screen.findByText('Total income');

  await user.press(screen.getByRole('button', { name: /^To: / }));
  fireEvent.press(screen.getByText('Pick date'), '2026-01-15');

  expect(await screen.findByText('The end date is before the start date.')).toBeOnTheScreen();
  expect(server.listRequests('get', '/reports/income-and-expenditure')).toHaveLength(1);
});

test('a shared CSV covers the dates and branch on screen', async () => {
  const { user, device } = await openExportMenu();

  await user.press(await screen.findByText('Share CSV'));

  await waitFor(() => expect(device.shareFile).toHaveBeenCalled());
  const [request] = server.listRequests('get', '/reports/{report}/export');
  expect(request.query).toEqual({ ...FILTER, format: 'csv' });
});

test('a PDF that is too long offers CSV', async () => {
  server.respond('get', '/reports/{report}/export', createErrorResponse(422, 'pdf_too_long'));
  const { user } = await openExportMenu();

  await user.press(await screen.findByText('Share PDF'));

  expect(await screen.findByText(/Export it as CSV/)).toBeOnTheScreen();
});

test('an emailed report covers the dates and branch on screen', async () => {
  const { user } = await openExportMenu();
  await user.press(await screen.findByText('Send by email'));
  await user.type(await screen.findByLabelText('Email address'), 'a@example.com');

  await user.press(screen.getByRole('button', { name: 'Send email' }));

  await screen.findByText('Sending to a@example.com');
  const [request] = server.listRequests('post', '/reports/{report}/email');
  expect(request.body).toEqual({ ...FILTER, format: 'pdf', recipient: 'a@example.com' });
});

test('a trial balance whose sides differ shows a warning', async () => {
  server.respond(
    'get',
    '/reports/trial-balance',
    buildRecord('TrialBalance', { totalDebit: '1.00' }),
  );

  renderScreen('TrialBalance', FILTER);

  expect(await screen.findByText(/Debits and credits differ/)).toBeOnTheScreen();
});

test('a user without finance rights is not offered the book check', async () => {
  renderScreen('Reports', undefined, { currentUser: { permissions: ['view_reports'] } });

  await screen.findByText('Trial balance');

  expect(screen.queryByText('Check the books')).toBeNull();
});
