import type { ScreenMap } from '@/navigation/types';

export type SettingsRoutes = {
  More: undefined;
  Settings: undefined;
  Users: undefined;
  UserForm: { userId?: string } | undefined;
};

export const settingsScreens: Partial<ScreenMap<SettingsRoutes>> = {};
