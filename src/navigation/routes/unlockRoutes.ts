import {UnlockScreen} from '@screens/UnlockScreen/UnlockScreen';
import type {RouteTable} from './routeTable';

export type UnlockParams = {
  Unlock: undefined;
};

export const unlockRoutes: RouteTable<UnlockParams> = {Unlock: UnlockScreen};
