import type { ScreenMap } from '@/navigation/types';
import type { GuideId } from './guides';
import { GuideScreen } from './screens/GuideScreen';
import { GuidesScreen } from './screens/GuidesScreen';
import { SupportScreen } from './screens/SupportScreen';
import { TicketFormScreen } from './screens/TicketFormScreen';
import { TicketScreen } from './screens/TicketScreen';

export type SupportRoutes = {
  Support: undefined;
  Ticket: { ticketId: string };
  TicketForm: undefined;
  Guides: undefined;
  Guide: { guideId: GuideId };
};

export const supportScreens: ScreenMap<SupportRoutes> = {
  Support: SupportScreen,
  Ticket: TicketScreen,
  TicketForm: TicketFormScreen,
  Guides: GuidesScreen,
  Guide: GuideScreen,
};
