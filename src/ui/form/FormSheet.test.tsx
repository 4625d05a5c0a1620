import { screen } from '@testing-library/react-native';
import { z } from 'zod';
import { renderComponent, setNetwork } from '@test/render';
import { ApiError } from '@/api/ApiError';
import { formatMoney } from '@/lib/money';
import { amountSchema } from '@/lib/validation';
import { AmountField, FormSheet, useZodForm } from '@/ui';

function AmountSheet({ onSubmit = jest.fn(), onClose = jest.fn() }) {
  const form = useZodForm(z.object({ amount: amountSchema }), { amount: '' });
  return (
    <FormSheet
      title="Pay"
      form={form}
      submitLabel={({ amount }) => (amount ? `Confirm ${formatMoney(amount)}` : 'Confirm')}
      onSubmit={onSubmit}
      onClose={onClose}
    >
      <AmountField control={form.control} name="amount" label="Amount" />
    </FormSheet>
  );
}

async function submitAmount(onSubmit) {
  const { user } = renderComponent(<AmountSheet onSubmit={onSubmit} />);
  await user.type(await screen.findByLabelText('Amount'), '5200');
  await user.press(screen.getByRole('button', { name: /Confirm KES.5,200/ }));
}

test('submits the amount without separators', async () => {
  const onSubmit = jest.fn();

  await submitAmount(onSubmit);

  expect(onSubmit).toHaveBeenCalledWith({ amount: '5200' });
});

test('shows a field error from the server under its field', async () => {
  const error = new ApiError(422, 'invalid_input', { fieldErrors: { amount: 'less_than_equal' } });

  await submitAmount(() => Promise.reject(error));

  expect(await screen.findByText('This is too high.')).toBeOnTheScreen();
});

test('keeps the typed text when the server does not answer', async () => {
  await submitAmount(() => Promise.reject(new ApiError(0, 'server_unreachable')));

  expect(await screen.findByText(/The server didn't answer/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('5,200');
});

test('is disabled offline and says why', async () => {
  renderComponent(<AmountSheet />);

  setNetwork(false);

  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});

test('asks before discarding typed text', async () => {
  const onClose = jest.fn();
  const { user } = renderComponent(<AmountSheet onClose={onClose} />);
  await user.type(await screen.findByLabelText('Amount'), '5');

  await user.press(screen.getByRole('button', { name: 'Close' }));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});
