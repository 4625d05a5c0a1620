import { fireEvent, screen } from '@testing-library/react-native';
import { buildRecord } from '@test/records';
import { renderComponent, renderScreen } from '@test/render';
import { createErrorResponse, server } from '@test/server';
import { SmsSheet } from './components/SmsSheet';

const client = { id: 'client-1', fullName: 'Amina Otieno', phone: '+254712345678' };

function setGatewayConfigured(isConfigured: boolean) {
  server.respond('get', '/settings/sms', { isConfigured, language: 'en' });
}

async function typeSms(text: string) {
  const { user } = renderComponent(<SmsSheet client={client} onClose={jest.fn()} />);
  const input = await screen.findByLabelText('Message');
  await user.paste(input, text);
  return { user, input };
}

async function reviewBulkSms(preview) {
  server.respond('post', '/sms/batches/preview', buildRecord('BulkSmsPreview', preview));
  const { user } = renderScreen('BulkSms');
  await user.paste(screen.getByLabelText('Message'), 'Hello');
  await user.press(screen.getByRole('button', { name: 'Review' }));
  return user;
}

beforeEach(() => setGatewayConfigured(true));

test('without a gateway the sheet says so and offers no send button', async () => {
  setGatewayConfigured(false);

  renderComponent(<SmsSheet client={client} onClose={jest.fn()} />);

  expect(await screen.findByText("SMS isn't set up")).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
});

test('a placeholder chip inserts at the cursor', async () => {
  const { user, input } = await typeSms('Dear , hello');
  fireEvent(input, 'selectionChange', { nativeEvent: { selection: { start: 5, end: 5 } } });

  await user.press(screen.getByText('Name'));

  expect(input).toHaveDisplayValue('Dear {name}, hello');
});

test('the preview shows the segment count', async () => {
  const preview = buildRecord('SmsPreview', { characterCount: 170, segmentCount: 2 });
  server.respond('post', '/sms/messages/preview', preview);

  await typeSms('Hello');

  expect(await screen.findByText('170 characters · 2 SMS')).toBeOnTheScreen();
});

test('an unknown placeholder is named under the message', async () => {
  const error = createErrorResponse(422, 'unknown_placeholder', {
    fieldErrors: { body: 'unknown_placeholder' },
    details: { placeholder: '{nmae}' },
  });
  server.respond('post', '/sms/messages', error);
  const { user } = await typeSms('Dear {nmae}');

  await user.press(screen.getByRole('button', { name: 'Send' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(/{nmae} can't be filled in/);
});

test('a bulk SMS is limited to the confirmed number of recipients', async () => {
  const user = await reviewBulkSms({ recipientCount: 12, firstMessage: buildRecord('SmsPreview') });

  await user.press(await screen.findByRole('button', { name: 'Send to 12 clients' }));

  await screen.findByText('No messages yet');
  expect(server.listRequests('post', '/sms/batches')[0].body.maxRecipientCount).toBe(12);
});

test('a bulk SMS to an empty group cannot be confirmed', async () => {
  await reviewBulkSms({ recipientCount: 0 });

  expect(await screen.findByText('Nobody to send to')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Send to/ })).toBeNull();
});

test('a failed message can be sent again from the log', async () => {
  const message = buildRecord('SmsMessageSummary', {
    clientName: 'Amina Otieno',
    status: 'failed',
    canResend: true,
  });
  server.addRecords('/sms/messages', [message]);
  const { user } = renderScreen('Communication');

  await user.press(await screen.findByText('Amina Otieno'));
  await user.press(await screen.findByRole('button', { name: 'Send again' }));

  await screen.findByText('SMS queued for sending');
  const [request] = server.listRequests('post', '/sms/messages/{message_id}/resend');
  expect(request.path).toBe(`/sms/messages/${message.id}/resend`);
});

test('an officer is offered no bulk SMS', async () => {
  renderScreen('Communication', undefined, { currentUser: { permissions: ['send_sms'] } });

  await screen.findByText('No messages yet');

  expect(screen.queryByRole('button', { name: 'Bulk SMS' })).toBeNull();
});
