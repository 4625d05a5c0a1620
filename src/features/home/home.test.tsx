import { screen } from '@testing-library/react-native';
import { buildRecord } from '@test/records';
import { getCurrentRoute, renderScreen } from '@test/render';
import { createErrorResponse, server } from '@test/server';

const officer = {
  role: 'officer',
  permissions: ['manage_clients', 'view_loans', 'apply_for_loans', 'follow_up_loans', 'send_sms'],
};
const accountant = {
  role: 'accountant',
  permissions: ['view_loans', 'manage_payments', 'manage_finance', 'view_reports'],
};

function renderHome(values = {}, currentUser = {}) {
  server.respond('get', '/dashboard', buildRecord('Dashboard', values));
  return renderScreen('Home', undefined, { currentUser });
}

test('an administrator has the five quick actions', async () => {
  renderHome();

  await screen.findByText('Portfolio outstanding');

  for (const name of ['New client', 'New loan', 'Record expense', 'Mark attendance', 'Send SMS']) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
});

test('quick actions stay available when the figures fail to load', async () => {
  server.respond('get', '/dashboard', createErrorResponse(503, 'service_unavailable'));
  renderScreen('Home');

  await screen.findByText("Couldn't load this");

  expect(screen.getByRole('button', { name: 'New client' })).toBeOnTheScreen();
});

test("an officer's headline is today's due against what is paid", async () => {
  const dueToday = { amount: '10400.00', paid: '5200.00', paidPct: '50', unpaidCount: 1 };

  renderHome({ dueToday }, officer);

  expect(await screen.findByText(/KES.5,200 paid · 1 still to collect/)).toBeOnTheScreen();
});

test("an officer's broken promises open that worklist", async () => {
  const totals = buildRecord('WorklistTotals', { promisesBrokenCount: 2 });
  server.respond('get', '/collections/totals', totals);
  const { user } = renderHome({}, officer);

  await user.press(await screen.findByText('2 broken promises'));

  expect(getCurrentRoute()).toEqual({ name: 'Collect', params: { worklist: 'promises_broken' } });
});

test('the HR role requests no lending figures', async () => {
  renderHome({}, { role: 'hr', permissions: ['manage_hr'] });

  await screen.findByText('Hello, Test');

  expect(server.listRequests('get', '/dashboard')).toEqual([]);
});

test.each([
  ['an officer', officer, 'Overdue'],
  ['an accountant', accountant, 'Loans'],
])('the overdue figure opens a list that %s may see', async (_, currentUser, expectedRoute) => {
  const { user } = renderHome({ overdueCount: 3 }, currentUser);

  await user.press(await screen.findByText('3 overdue'));

  expect(getCurrentRoute().name).toBe(expectedRoute);
});

test('the branch filter is carried into the list that a row opens', async () => {
  const thika = { id: 'branch-2', name: 'Thika' };
  server.addRecords('/branches', [{ id: 'branch-1', name: 'Nakuru' }, thika]);
  const { user } = renderHome({
    attention: [{ kind: 'loans_to_approve', count: 2, amount: '9.00' }],
  });
  await user.press(await screen.findByText('All branches'));
  await user.press(await screen.findByText('Thika'));

  await user.press(await screen.findByText('2 loans to approve'));

  expect(getCurrentRoute()).toEqual({
    name: 'Loans',
    params: { state: 'pending', branchId: thika.id },
  });
});
