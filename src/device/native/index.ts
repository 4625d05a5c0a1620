import { Linking, Share } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import type { Device } from '../Device';
import { biometrics } from './biometrics';
import { DatePicker } from './DatePicker';
import { files, shareFile } from './files';
import { HtmlView } from './HtmlView';
import { PdfView } from './PdfView';
import { picker } from './picker';
import { secureStorage } from './secureStorage';

export const nativeDevice: Device = {
  secureStorage,
  biometrics,
  picker,
  files,
  shareFile,
  shareText: async message => void (await Share.share({ message })),
  dialPhone: async phone => void (await Linking.openURL(`tel:${phone}`)),
  playConfirmationHaptic: () => trigger('notificationSuccess'),
  DatePicker,
  PdfView,
  HtmlView,
};
