import {ImportScreen} from '@screens/ImportScreen/ImportScreen';
import type {RouteTable} from './routeTable';

export type ImportParams = {
  Import: undefined;
};

export const importRoutes: RouteTable<ImportParams> = {Import: ImportScreen};
