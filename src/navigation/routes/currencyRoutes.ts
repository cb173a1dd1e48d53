import type {RouteTable} from './routeTable';

export type CurrencyParams = {
  CurrencyDetail: {ruleId: string};
};

export const currencyRoutes: Partial<RouteTable<CurrencyParams>> = {};
