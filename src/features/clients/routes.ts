import type { ScreenMap } from '@/navigation/types';
import { ClientFormScreen } from './screens/ClientFormScreen';
import { ClientScreen } from './screens/ClientScreen';
import { ClientsScreen } from './screens/ClientsScreen';

export type ClientsRoutes = {
  Clients: undefined;
  Client: { clientId: string };
  /** Edits a client, corrects a rejected draft, or adds a client. */
  ClientForm: { clientId?: string; draftId?: string } | undefined;
};

export const clientsScreens: ScreenMap<ClientsRoutes> = {
  Clients: ClientsScreen,
  Client: ClientScreen,
  ClientForm: ClientFormScreen,
};
