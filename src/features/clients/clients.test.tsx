import { screen, waitFor } from '@testing-library/react-native';
import { buildRecord } from '@test/records';
import { getCurrentRoute, renderScreen } from '@test/render';
import { createErrorResponse, server } from '@test/server';
import { findDraft } from '@/offline/drafts';

const OFFICER = { role: 'officer', permissions: ['manage_clients', 'view_loans', 'send_sms'] };

function addClient(values = {}) {
  const client = buildRecord('ClientListItem', {
    fullName: 'Amina Otieno',
    nationalId: '90000011',
    phone: '+254712345678',
    ...values,
  });
  server.addRecords('/clients', [client]);
  return client;
}

const saveForm = user => user.press(screen.getByRole('button', { name: 'Save' }));

test('a loan on a client card opens that loan', async () => {
  const loan = buildRecord('CurrentLoan', { accountNo: 'LN10013', state: 'overdue' });
  addClient({ currentLoans: [loan] });
  const { user } = renderScreen('Clients');

  await user.press(await screen.findByRole('button', { name: /LN10013/ }));

  expect(getCurrentRoute()).toMatchObject({ name: 'Loan', params: { loanId: loan.id } });
});

test('an invalid phone number is reported without a request', async () => {
  const { user } = renderScreen('ClientForm');
  await user.paste(screen.getByLabelText('Phone'), '0712');

  await saveForm(user);

  expect(await screen.findByText(/Enter a phone number such as/)).toBeOnTheScreen();
  expect(server.listRequests('post', '/clients')).toEqual([]);
});

test('a failed save becomes a draft with the id that was sent', async () => {
  server.addRecords('/branches', [{ id: 'branch-1', name: 'Head Office' }]);
  server.respond('post', '/clients', createErrorResponse(503, 'service_unavailable'));
  const { user } = renderScreen('ClientForm');
  await user.paste(screen.getByLabelText('Full name'), 'Amina Otieno');
  await user.paste(screen.getByLabelText('National ID'), '90000011');
  await user.paste(screen.getByLabelText('Phone'), '0712345678');

  await saveForm(user);

  const [{ body }] = server.listRequests('post', '/clients');
  await waitFor(() => expect(findDraft(body.id)).toMatchObject({ title: 'Amina Otieno' }));
});

test('an edit keeps the stored photo', async () => {
  const client = addClient({ photoPath: '/files/1' });
  const { user } = renderScreen('ClientForm', { clientId: client.id });
  await user.paste(await screen.findByLabelText('Occupation'), 'Tailor');

  await saveForm(user);

  const [{ body }] = server.listRequests('put', '/clients/{client_id}');
  expect(body).toMatchObject({ occupation: 'Tailor', photoPath: '/files/1' });
});

test('an officer is offered no credit controls', async () => {
  const { user } = renderScreen('Client', { clientId: addClient().id }, { currentUser: OFFICER });

  await user.press(await screen.findByRole('button', { name: 'More actions' }));

  expect(await screen.findByText('Edit details')).toBeOnTheScreen();
  expect(screen.queryByText(/Adjust limit|Set limit|Blacklist client|Close client/)).toBeNull();
});

test('Call dials the stored number', async () => {
  const { user, device } = renderScreen('Client', { clientId: addClient().id });

  await user.press(await screen.findByRole('button', { name: 'Call' }));

  expect(device.dialPhone).toHaveBeenCalledWith('+254712345678');
});
