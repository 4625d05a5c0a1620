import { screen } from '@testing-library/react-native';
import { buildRecord } from '@test/records';
import { renderScreen } from '@test/render';
import { createErrorResponse, server } from '@test/server';

function addOverdueLoan() {
  const loan = buildRecord('WorklistLoan', {
    state: 'overdue',
    clientName: 'Amina Otieno',
    clientPhone: '+254712345678',
    arrears: '5564.00',
    daysLate: 10,
    nextDueDate: '2099-04-10',
    nextDueAmount: '5200.00',
  });
  server.addRecords('/collections/loans', [loan]);
  return loan;
}

async function openFollowUpSheet() {
  const loan = addOverdueLoan();
  const { user } = renderScreen('Overdue');
  await user.press(await screen.findByRole('button', { name: 'Add follow-up for Amina Otieno' }));
  return { loan, user };
}

async function saveLateDays(text: string) {
  server.respond('get', '/settings/reminders', { daysBefore: 2, daysAfter: [1, 7] });
  const { user } = renderScreen('ReminderSettings');
  await user.press(await screen.findByText('On late days 1, 7'));
  await user.paste(await screen.findByLabelText('Late days'), text);
  await user.press(screen.getByRole('button', { name: 'Save' }));
}

test('the call button dials the client', async () => {
  addOverdueLoan();
  const { user, device } = renderScreen('Overdue');

  await user.press(await screen.findByRole('button', { name: 'Call Amina Otieno' }));

  expect(device.dialPhone).toHaveBeenCalledWith('+254712345678');
});

test('a days-late chip narrows the overdue list', async () => {
  const { user } = renderScreen('Overdue');
  await screen.findByText('No overdue loans');

  await user.press(screen.getByText('8–30 days'));

  await screen.findByText('Nothing found');
  expect(server.listRequests('get', '/collections/loans').at(-1).query.band).toBe('8_to_30');
});

test('a due list shows the arrears beside the next installment', async () => {
  addOverdueLoan();

  renderScreen('Collect', { worklist: 'due_this_week' });

  expect(await screen.findByText('KES 5,200')).toBeOnTheScreen();
  expect(screen.getByText('Plus KES 5,564 in arrears')).toBeOnTheScreen();
});

test('common notes make a follow-up without typing', async () => {
  const { loan, user } = await openFollowUpSheet();

  await user.press(await screen.findByText('Called'));
  await user.press(screen.getByText('No answer'));
  await user.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText('Follow-up saved');
  const [request] = server.listRequests('post', '/follow-ups');
  expect(request.body).toMatchObject({ loanId: loan.id, note: 'Called. No answer.' });
});

test('a follow-up that the server refuses keeps its note', async () => {
  server.respond('post', '/follow-ups', createErrorResponse(403, 'forbidden'));
  const { user } = await openFollowUpSheet();

  await user.paste(await screen.findByLabelText('Note'), 'Shop closed');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText("Your role doesn't allow this.")).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Shop closed');
});

test('late days are sent as a list of numbers', async () => {
  await saveLateDays('1, 3 14,');

  await screen.findByText('Saved');
  const [request] = server.listRequests('put', '/settings/reminders');
  expect(request.body).toEqual({ daysBefore: 2, daysAfter: [1, 3, 14] });
});

test('a late day that is not a number is a field error', async () => {
  await saveLateDays('1, x');

  expect(await screen.findByText(/Enter up to 10 days/)).toBeOnTheScreen();
});

test('a run in which loans failed says how many', async () => {
  const overdueCheck = buildRecord('JobRunSummary', { failedCount: 2 });
  server.respond('get', '/jobs/daily', { overdueCheck, reminders: null });

  renderScreen('ReminderSettings');

  expect(await screen.findByText(/2 loans couldn't be processed/)).toBeOnTheScreen();
});
