import type { ScreenMap } from '@/navigation/types';
import { CreateInstitutionScreen } from './screens/CreateInstitutionScreen';
import { ForgotPasswordScreen } from './screens/ForgotPasswordScreen';
import { ResetPasswordScreen } from './screens/ResetPasswordScreen';
import { SignInScreen } from './screens/SignInScreen';

export type AuthRoutes = {
  SignIn: undefined;
  ForgotPassword: { email: string };
  ResetPassword: { email: string };
  CreateInstitution: undefined;
};

export const authScreens: ScreenMap<AuthRoutes> = {
  SignIn: SignInScreen,
  ForgotPassword: ForgotPasswordScreen,
  ResetPassword: ResetPasswordScreen,
  CreateInstitution: CreateInstitutionScreen,
};
