import type { ScreenMap } from '@/navigation/types';

export type MessagingRoutes = {
  Communication: undefined;
  BulkSms: undefined;
  SmsTemplates: undefined;
};

export const messagingScreens: Partial<ScreenMap<MessagingRoutes>> = {};
