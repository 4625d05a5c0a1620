import type { Schemas } from '@/api/types';
import type { ScreenMap } from '@/navigation/types';
import { CollectScreen } from './screens/CollectScreen';
import { OverdueScreen } from './screens/OverdueScreen';
import { ReminderSettingsScreen } from './screens/ReminderSettingsScreen';

export type CollectionsRoutes = {
  Collect: { worklist?: Schemas['Worklist']; branchId?: string } | undefined;
  Overdue: { band?: Schemas['DaysLateBand']; branchId?: string } | undefined;
  ReminderSettings: undefined;
};

export const collectionsScreens: ScreenMap<CollectionsRoutes> = {
  Collect: CollectScreen,
  Overdue: OverdueScreen,
  ReminderSettings: ReminderSettingsScreen,
};
