import type { ScreenMap } from '@/navigation/types';

export type ClientsRoutes = {
  Clients: undefined;
  Client: { clientId: string };
  ClientForm: { clientId?: string } | undefined;
};

export const clientsScreens: Partial<ScreenMap<ClientsRoutes>> = {};
