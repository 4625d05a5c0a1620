import type { ScreenMap } from '@/navigation/types';

export type AuthRoutes = {
  SignIn: undefined;
};

export const authScreens: Partial<ScreenMap<AuthRoutes>> = {};
