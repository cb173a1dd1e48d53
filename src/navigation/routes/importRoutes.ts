import type {RouteTable} from './routeTable';

export type ImportParams = {
  Import: undefined;
};

export const importRoutes: Partial<RouteTable<ImportParams>> = {};
