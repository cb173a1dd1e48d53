import type {RouteTable} from './routeTable';

export type ReportParams = {
  ExportAll: undefined;
};

export const reportRoutes: Partial<RouteTable<ReportParams>> = {};
