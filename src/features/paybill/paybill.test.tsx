import { screen } from '@testing-library/react-native';
import { buildRecord } from '@test/records';
import { renderScreen } from '@test/render';
import { server } from '@test/server';

const TOKEN = 'ab12'.repeat(17);
const confirmationUrl = `https://api.example.com/paybill/confirm/${TOKEN}`;

function openSettings(values = {}) {
  const settings = buildRecord('PaybillSettings', { confirmationUrl, ...values });
  server.respond('get', '/settings/paybill', settings);
  return renderScreen('PaybillSettings');
}

test('the secret in a URL is not shown on screen', async () => {
  openSettings();

  expect(
    await screen.findByText('https://api.example.com/paybill/confirm/••••ab12'),
  ).toBeOnTheScreen();
});

test('sharing a URL passes all of it', async () => {
  const { user, device } = openSettings();

  await user.press(await screen.findByRole('button', { name: 'Share Confirmation URL' }));

  expect(device.shareText).toHaveBeenCalledWith(confirmationUrl);
});

test('a URL that Safaricom would refuse has a warning', async () => {
  openSettings({ urlProblem: 'not_https' });

  expect(await screen.findByText(/Safaricom only accepts https/)).toBeOnTheScreen();
});

test('the URLs are replaced only after a confirmation', async () => {
  const { user } = openSettings();

  await user.press(await screen.findByRole('button', { name: /Replace the addresses/ }));
  expect(server.listRequests('post', '/settings/paybill/rotate')).toHaveLength(0);
  await user.press(await screen.findByRole('button', { name: 'Replace' }));

  expect(server.listRequests('post', '/settings/paybill/rotate')).toHaveLength(1);
});

test('a Paybill number that is too short is explained under its field', async () => {
  const { user } = openSettings();
  await user.press(await screen.findByRole('button', { name: 'Add Paybill number' }));

  await user.type(await screen.findByLabelText('Paybill number'), '123');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Enter the 5 to 7 digits from Safaricom.')).toBeOnTheScreen();
});
