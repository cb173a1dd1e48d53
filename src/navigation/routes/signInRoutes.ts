import {ForgotPasswordScreen} from '@screens/ForgotPasswordScreen/ForgotPasswordScreen';
import {SignInScreen} from '@screens/SignInScreen/SignInScreen';
import type {RouteTable} from './routeTable';

export type SignInParams = {
  SignIn: undefined;
  /** What was typed on the sign-in screen. */
  ForgotPassword: {email: string; serverUrl: string};
};

export const signInRoutes: RouteTable<SignInParams> = {
  SignIn: SignInScreen,
  ForgotPassword: ForgotPasswordScreen,
};
