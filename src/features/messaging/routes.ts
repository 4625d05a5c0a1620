import type { Schemas } from '@/api/types';
import type { ScreenMap } from '@/navigation/types';
import { BulkSmsScreen } from './screens/BulkSmsScreen';
import { CommunicationScreen } from './screens/CommunicationScreen';
import { SmsBatchScreen } from './screens/SmsBatchScreen';
import { SmsTemplateFormScreen } from './screens/SmsTemplateFormScreen';
import { SmsTemplatesScreen } from './screens/SmsTemplatesScreen';

export type MessagingRoutes = {
  /** `isComposing` opens the client picker for a new SMS. */
  Communication: { isComposing?: boolean } | undefined;
  BulkSms: undefined;
  SmsBatch: { batchId: string };
  SmsTemplates: undefined;
  SmsTemplateForm: { template: Schemas['SmsTemplateSummary'] } | undefined;
};

export const messagingScreens: ScreenMap<MessagingRoutes> = {
  Communication: CommunicationScreen,
  BulkSms: BulkSmsScreen,
  SmsBatch: SmsBatchScreen,
  SmsTemplates: SmsTemplatesScreen,
  SmsTemplateForm: SmsTemplateFormScreen,
};
