import {useNavigation, useRoute} from '@react-navigation/native';
import type {StackNavigation, StackParams, TabParams} from './types';

type RouteParams = StackParams & TabParams;

export function useStackNavigation(): StackNavigation {
  return useNavigation<StackNavigation>();
}

/** Returns the params of the enclosing screen, whose route name is `Name`. */
export function useRouteParams<
  Name extends keyof RouteParams,
>(): RouteParams[Name] {
  return useRoute().params as RouteParams[Name];
}
