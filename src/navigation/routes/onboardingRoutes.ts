import {SetupScreen} from '@screens/SetupScreen/SetupScreen';
import {WelcomeScreen} from '@screens/WelcomeScreen/WelcomeScreen';
import type {RouteTable} from './routeTable';

export type OnboardingParams = {
  Welcome: undefined;
  Setup: undefined;
};

export const onboardingRoutes: RouteTable<OnboardingParams> = {
  Welcome: WelcomeScreen,
  Setup: SetupScreen,
};
