import { screen } from '@testing-library/react-native';
import { buildRecord } from '@test/records';
import { renderComponent, renderScreen } from '@test/render';
import { server } from '@test/server';
import { RecordPaymentSheet } from './components/RecordPaymentSheet';

const loan = buildRecord('LoanSummary', { balance: '15600.00', nextDueAmount: '5200.00' });

async function openRecordSheet(amount: string) {
  const { user } = renderComponent(<RecordPaymentSheet loan={loan} onClose={jest.fn()} />);
  await user.type(await screen.findByLabelText('Amount'), amount);
  return { user, confirm: () => user.press(screen.getByRole('button', { name: /^Confirm/ })) };
}

function openPayment(values) {
  const payment = buildRecord('PaymentDetail', values);
  server.addRecords('/payments', [payment]);
  return renderScreen('Payment', { paymentId: payment.id });
}

test('an M-PESA payment is not sent without its code', async () => {
  const { user, confirm } = await openRecordSheet('5200');
  await user.press(screen.getByRole('radio', { name: 'M-PESA' }));

  await confirm();

  expect(await screen.findByText(/Enter the M-PESA code/)).toBeOnTheScreen();
  expect(server.listRequests('post', '/payments')).toHaveLength(0);
});

test('an amount above the balance warns that the rest becomes credit', async () => {
  await openRecordSheet('16000');

  expect(screen.getByText(/The rest stays on the loan as credit/)).toBeOnTheScreen();
});

test('a retry after a lost response repeats the body and the idempotency key', async () => {
  server.respond('post', '/payments', () => Promise.reject(new TypeError('Network failure')));
  const { confirm } = await openRecordSheet('5200');
  await confirm();
  await screen.findByText(/It's safe to try again/);

  await confirm();

  const [first, second] = server.listRequests('post', '/payments');
  expect(second.body).toEqual(first.body);
  expect(second.headers.get('Idempotency-Key')).toBe(first.headers.get('Idempotency-Key'));
});

test('payments of one day share one heading with the total from the server', async () => {
  const values = { paidOn: '2026-03-10', amount: '100.00', dayTotal: '750.00' };
  server.addRecords('/payments', [
    buildRecord('PaymentListItem', values),
    buildRecord('PaymentListItem', values),
  ]);

  renderScreen('Payments');

  expect(await screen.findAllByText(/KES.750/)).toHaveLength(1);
});

test('a hashed phone number is described and not shown', async () => {
  openPayment({ payerPhone: 'a'.repeat(64) });

  expect(await screen.findByText('Hidden by M-PESA')).toBeOnTheScreen();
});

test('a payment with no allowed action has no menu', async () => {
  openPayment({ receiptNo: 'UCF7K2M9QD', allowedActions: [] });

  await screen.findByText('UCF7K2M9QD');

  expect(screen.queryByRole('button', { name: 'More actions' })).toBeNull();
});
