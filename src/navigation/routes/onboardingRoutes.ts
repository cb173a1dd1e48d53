import {WelcomeScreen} from '@screens/WelcomeScreen/WelcomeScreen';
import type {RouteTable} from './routeTable';

export type OnboardingParams = {
  Welcome: undefined;
  Setup: undefined;
};

export const onboardingRoutes: Partial<RouteTable<OnboardingParams>> = {
  Welcome: WelcomeScreen,
};
