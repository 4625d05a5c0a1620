import { screen } from '@testing-library/react-native';
import { buildRecord } from '@test/records';
import { getCurrentRoute, renderScreen } from '@test/render';
import { createErrorResponse, server } from '@test/server';

function renderLoan(values, currentUser = {}) {
  const loan = buildRecord('LoanDetail', { accountNo: 'LN10013', termCount: 3, ...values });
  server.addRecords('/loans', [loan]);
  return renderScreen('Loan', { loanId: loan.id }, { currentUser });
}

const ACTIVE_LOAN = { state: 'active', disbursedOn: '2026-02-10', balance: '15600.00' };

test('offers to add a user when nobody else can approve', async () => {
  const actions = [{ name: 'approve', unavailableReason: 'no_other_approver' }];
  const { user } = renderLoan({ state: 'pending', actions });

  await user.press(await screen.findByRole('button', { name: 'Add a user' }));

  expect(getCurrentRoute().name).toBe('UserForm');
});

test('makes a follow-up the main action of a user who cannot record payments', async () => {
  const actions = [
    { name: 'record_payment', unavailableReason: 'role' },
    { name: 'add_follow_up', unavailableReason: null },
  ];

  renderLoan({ ...ACTIVE_LOAN, actions });

  expect(await screen.findByRole('button', { name: 'Add follow-up' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Record payment' })).toBeNull();
});

test('says in the menu why credit cannot be moved', async () => {
  const actions = [{ name: 'move_credit', unavailableReason: 'no_other_open_loan' }];
  const { user } = renderLoan({ ...ACTIVE_LOAN, actions });

  await user.press(await screen.findByRole('button', { name: 'More actions' }));

  expect(await screen.findByText('The client has no other open loan.')).toBeOnTheScreen();
});

test('shows an accountant no documents or follow-ups', async () => {
  renderLoan(ACTIVE_LOAN, { permissions: ['view_loans', 'manage_payments'] });

  await screen.findByRole('tab', { name: 'Payments' });

  expect(screen.queryByRole('tab', { name: /Documents|Follow-ups/ })).toBeNull();
});

test('shares the Paybill and account numbers', async () => {
  const { user, device } = renderLoan({ ...ACTIVE_LOAN, paybill: '600123' });

  await user.press(await screen.findByRole('button', { name: 'Share' }));

  expect(device.shareText).toHaveBeenCalledWith(expect.stringMatching(/600123.*LN10013/));
});

test('shows why the server refused a disbursement', async () => {
  const refusal = createErrorResponse(422, 'credit_limit_exceeded', {
    fieldErrors: { principal: 'credit_limit_exceeded' },
    details: { availableLimit: '5000.00' },
  });
  server.respond('post', '/loans/{loan_id}/disburse', refusal);
  const actions = [{ name: 'disburse', unavailableReason: null }];
  const { user } = renderLoan({ state: 'approved', actions });

  await user.press(await screen.findByRole('button', { name: 'Disburse' }));
  await user.press(await screen.findByRole('button', { name: /Disburse KES/ }));

  expect(await screen.findByText(/can borrow up to KES.5,000/)).toBeOnTheScreen();
});
