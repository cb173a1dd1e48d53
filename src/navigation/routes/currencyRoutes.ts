import {CurrencyDetailScreen} from '@screens/CurrencyDetailScreen/CurrencyDetailScreen';
import type {RouteTable} from './routeTable';

export type CurrencyParams = {
  CurrencyDetail: {ruleId: string};
};

export const currencyRoutes: RouteTable<CurrencyParams> = {
  CurrencyDetail: CurrencyDetailScreen,
};
