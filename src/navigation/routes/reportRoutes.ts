import {ExportAllScreen} from '@screens/ExportAllScreen/ExportAllScreen';
import type {RouteTable} from './routeTable';

export type ReportParams = {
  ExportAll: undefined;
};

export const reportRoutes: RouteTable<ReportParams> = {
  ExportAll: ExportAllScreen,
};
