import { screen } from '@testing-library/react-native';
import { buildRecord } from '@test/records';
import { getCurrentRoute, renderScreen } from '@test/render';
import { createErrorResponse, server } from '@test/server';

const manager = { role: 'manager', permissions: ['view_reports'] };

function renderEntry(values, options = {}) {
  const entry = buildRecord('JournalEntryDetail', {
    branchName: 'Thika',
    amount: '500.00',
    ...values,
  });
  server.respond('get', '/journal-entries/{entry_id}', entry);
  return { entry, ...renderScreen('JournalEntry', { entryId: entry.id }, options) };
}

test('a payment entry opens its payment', async () => {
  const { entry, user } = renderEntry({ kind: 'payment' });

  await user.press(await screen.findByText('Open the payment'));

  expect(getCurrentRoute()).toEqual({ name: 'Payment', params: { paymentId: entry.sourceId } });
});

test('voiding an entry voids the record behind it, with the reason', async () => {
  const { entry, user } = renderEntry({ kind: 'transfer' });

  await user.press(await screen.findByRole('button', { name: 'Void' }));
  await user.type(await screen.findByLabelText('Reason'), 'Twice');
  await user.press(screen.getByRole('button', { name: /Void KES.500/ }));

  await screen.findByText('Record voided');
  expect(server.listRequests('post', '/transfers/{transfer_id}/void')).toMatchObject([
    { path: `/transfers/${entry.sourceId}/void`, body: { reason: 'Twice' } },
  ]);
});

test.each([
  ['that a loan posted', { kind: 'disbursement' }, {}],
  ['that is already canceled', { kind: 'manual', isCanceled: true }, {}],
  ['that a manager opens', { kind: 'manual' }, { currentUser: manager }],
])('an entry %s cannot be voided', async (_, values, options) => {
  renderEntry(values, options);

  await screen.findByText('Thika');

  expect(screen.queryByRole('button', { name: 'Void' })).toBeNull();
});

test('a ledger opened with only an end date starts on the first of that month', async () => {
  renderScreen('AccountLedger', { accountId: 'account-1', to: '2026-02-17' });

  await screen.findByText('No entries in this period');

  const [request] = server.listRequests('get', '/accounts/{account_id}/lines');
  expect(request.query).toMatchObject({ from: '2026-02-01', to: '2026-02-17' });
});

test('the expense form offers only active categories', async () => {
  server.addRecords('/expense-categories', [
    buildRecord('ExpenseCategorySummary', { name: 'Rent', active: true }),
    buildRecord('ExpenseCategorySummary', { name: 'Postage', active: false }),
  ]);
  renderScreen('ExpenseForm');

  await screen.findByText('Rent');

  expect(screen.queryByText('Postage')).toBeNull();
});

test('a transfer goes to the sending branch unless another is chosen', async () => {
  server.addRecords('/branches', [
    buildRecord('BranchSummary', { name: 'Thika' }),
    buildRecord('BranchSummary', { name: 'Nakuru' }),
  ]);
  const { user } = renderScreen('TransferForm');
  const [sendingBranch, receivingBranch] = await screen.findAllByRole('radio', { name: 'Nakuru' });

  await user.press(sendingBranch);

  expect(receivingBranch).toBeChecked();
});

test('a failed check names the record that differs', async () => {
  const difference = buildRecord('BookDifference', {
    label: 'LN10017',
    expected: '15600.00',
    actual: '15000.00',
  });
  const check = buildRecord('BookCheck', { differenceCount: 1, differences: [difference] });
  server.respond('get', '/books/check', buildRecord('BookCheckReport', { checks: [check] }));
  const { user } = renderScreen('BookCheck');

  await user.press(await screen.findByRole('button', { name: 'Run the check' }));

  expect(await screen.findByText('LN10017')).toBeOnTheScreen();
  expect(screen.getByText(/Expected KES.15,600, found KES.15,000/)).toBeOnTheScreen();
});

test('a check that cannot run shows the error', async () => {
  server.respond('get', '/books/check', createErrorResponse(503, 'service_unavailable'));
  const { user } = renderScreen('BookCheck');

  await user.press(await screen.findByRole('button', { name: 'Run the check' }));

  expect(await screen.findByText(/The server is having trouble/)).toBeOnTheScreen();
});
