import type {RouteTable} from './routeTable';

export type SignInParams = {
  SignIn: undefined;
};

export const signInRoutes: Partial<RouteTable<SignInParams>> = {};
