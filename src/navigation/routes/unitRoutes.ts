import type {RouteTable} from './routeTable';

export type UnitParams = {
  Unit: undefined;
};

export const unitRoutes: Partial<RouteTable<UnitParams>> = {};
