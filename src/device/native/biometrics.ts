import Biometrics from 'react-native-biometrics';
import type { Device } from '../Device';

const sensor = new Biometrics();

export const biometrics: Device['biometrics'] = {
  async isAvailable() {
    return (await sensor.isSensorAvailable()).available;
  },
  async authenticate({ prompt, cancel }) {
    try {
      const result = await sensor.simplePrompt({ promptMessage: prompt, cancelButtonText: cancel });
      return result.success;
    } catch {
      // The library rejects on a lockout or a missing enrollment. The password is the fallback.
      return false;
    }
  },
};
