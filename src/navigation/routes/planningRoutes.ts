import type {RouteTable} from './routeTable';

export type PlanningParams = {
  Forecast: undefined;
  Deadlines: undefined;
  Reminders: undefined;
  OpeningTotals: undefined;
};

export const planningRoutes: Partial<RouteTable<PlanningParams>> = {};
