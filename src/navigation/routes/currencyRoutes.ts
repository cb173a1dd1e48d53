import type {RouteTable} from './routeTable';

export type CurrencyParams = {
  CurrencyDetail: {ruleId: string};
  Minimums: {airframeId?: string} | undefined;
};

export const currencyRoutes: Partial<RouteTable<CurrencyParams>> = {};
