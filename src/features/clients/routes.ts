import type { ScreenMap } from '@/navigation/types';
import { ClientFormScreen } from './screens/ClientFormScreen';
import { ClientScreen } from './screens/ClientScreen';
import { ClientsScreen } from './screens/ClientsScreen';

export type ClientsRoutes = {
  Clients: undefined;
  Client: { clientId: string };
  ClientForm: { clientId?: string } | undefined;
};

export const clientsScreens: ScreenMap<ClientsRoutes> = {
  Clients: ClientsScreen,
  Client: ClientScreen,
  ClientForm: ClientFormScreen,
};
