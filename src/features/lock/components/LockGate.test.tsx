import { act, screen, waitFor } from '@testing-library/react-native';
import { t } from 'i18next';
import { AppState, Text } from 'react-native';
import { createFakeDevice } from '@test/fakeDevice';
import { buildCurrentUser, renderComponent } from '@test/render';
import { createErrorResponse, server } from '@test/server';
import { updatePreferences } from '@/lib/preferences';
import { LockGate } from './LockGate';

function renderGate({ isEnabled = true, isRecognized = false } = {}) {
  updatePreferences({ isBiometricUnlockEnabled: isEnabled });
  const device = createFakeDevice();
  device.biometrics.authenticate.mockResolvedValue(isRecognized);
  return renderComponent(
    <LockGate>
      <Text>Client records</Text>
    </LockGate>,
    { device },
  );
}

async function leaveApp(minutes) {
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  await act(async () => {
    listeners.forEach(listener => listener('background'));
    jest.setSystemTime(Date.now() + minutes * 60_000);
    listeners.forEach(listener => listener('active'));
  });
}

async function enterPassword(user) {
  await user.press(screen.getByRole('button', { name: 'Use password instead' }));
  await user.paste(screen.getByLabelText('Password'), 'a password');
  await user.press(screen.getByRole('button', { name: 'Unlock' }));
}

beforeEach(() => AppState.addEventListener.mockClear());

test('hides the app after two minutes in the background', async () => {
  renderGate();

  await leaveApp(2);

  expect(screen.queryByText('Client records')).toBeNull();
});

test('stays open after a short time in the background', async () => {
  renderGate();

  await leaveApp(1);

  expect(screen.getByText('Client records')).toBeOnTheScreen();
});

test('stays open while the setting is off', async () => {
  renderGate({ isEnabled: false });

  await leaveApp(60);

  expect(screen.getByText('Client records')).toBeOnTheScreen();
});

test('opens for a recognized fingerprint', async () => {
  const { device } = renderGate({ isRecognized: true });

  await leaveApp(2);

  await waitFor(() => expect(device.biometrics.authenticate).toHaveBeenCalled());
  expect(await screen.findByText('Client records')).toBeOnTheScreen();
});

test('opens for the right password', async () => {
  server.respond('post', '/auth/login', { accessToken: 'a', user: buildCurrentUser() });
  const { user } = renderGate();
  await leaveApp(2);

  await enterPassword(user);

  expect(await screen.findByText('Client records')).toBeOnTheScreen();
});

test('stays locked for a wrong password', async () => {
  server.respond('post', '/auth/login', createErrorResponse(401, 'invalid_credentials'));
  const { user } = renderGate();
  await leaveApp(2);

  await enterPassword(user);

  expect(await screen.findByText(t('errors.invalid_credentials'))).toBeOnTheScreen();
  expect(screen.queryByText('Client records')).toBeNull();
});
