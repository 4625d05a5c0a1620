import Biometrics from 'react-native-biometrics';
import * as Keychain from 'react-native-keychain';
import { biometrics } from './biometrics';
import { secureStorage } from './secureStorage';

jest.mock('react-native-biometrics', () => {
  class FakeBiometrics {}
  FakeBiometrics.prototype.simplePrompt = jest.fn();
  return FakeBiometrics;
});
jest.mock('react-native-keychain', () => ({ getGenericPassword: jest.fn() }));

const { simplePrompt } = Biometrics.prototype;
const LABELS = { prompt: 'Unlock', cancel: 'Cancel' };

test('a recognized user is authenticated', async () => {
  simplePrompt.mockResolvedValue({ success: true });

  expect(await biometrics.authenticate(LABELS)).toBe(true);
});

test('a canceled prompt is not authenticated', async () => {
  simplePrompt.mockResolvedValue({ success: false, error: 'User cancellation' });

  expect(await biometrics.authenticate(LABELS)).toBe(false);
});

test('a locked-out sensor is not authenticated', async () => {
  simplePrompt.mockRejectedValue(new Error('Too many attempts'));

  expect(await biometrics.authenticate(LABELS)).toBe(false);
});

test('a key that the keychain lacks reads as null', async () => {
  Keychain.getGenericPassword.mockResolvedValue(false);

  expect(await secureStorage.getItem('session')).toBeNull();
});
