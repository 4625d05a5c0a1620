import * as Keychain from 'react-native-keychain';
import type { Device } from '../Device';

/** Each key is its own keychain service, and is never restored to another phone. */
export const secureStorage: Device['secureStorage'] = {
  async getItem(service) {
    const credentials = await Keychain.getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },
  async setItem(service, value) {
    await Keychain.setGenericPassword(service, value, {
      service,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async removeItem(service) {
    await Keychain.resetGenericPassword({ service });
  },
};
