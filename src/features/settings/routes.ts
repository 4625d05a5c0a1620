import type { Schemas } from '@/api/types';
import type { ScreenMap } from '@/navigation/types';
import { BranchesScreen } from './screens/BranchesScreen';
import { ChangePasswordScreen } from './screens/ChangePasswordScreen';
import { InstitutionScreen } from './screens/InstitutionScreen';
import { MoreScreen } from './screens/MoreScreen';
import { ProfileScreen } from './screens/ProfileScreen';
import { SettingsScreen } from './screens/SettingsScreen';
import { UserFormScreen } from './screens/UserFormScreen';
import { UserScreen } from './screens/UserScreen';
import { UsersScreen } from './screens/UsersScreen';

export type SettingsRoutes = {
  More: undefined;
  Profile: undefined;
  ChangePassword: undefined;
  Settings: undefined;
  Institution: undefined;
  Branches: undefined;
  Users: undefined;
  User: { userId: string };
  UserForm: { userId?: string; role?: Schemas['Role'] } | undefined;
};

export const settingsScreens: ScreenMap<SettingsRoutes> = {
  More: MoreScreen,
  Profile: ProfileScreen,
  ChangePassword: ChangePasswordScreen,
  Settings: SettingsScreen,
  Institution: InstitutionScreen,
  Branches: BranchesScreen,
  Users: UsersScreen,
  User: UserScreen,
  UserForm: UserFormScreen,
};
