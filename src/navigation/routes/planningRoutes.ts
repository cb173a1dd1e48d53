import {DeadlineDetailScreen} from '@screens/DeadlineDetailScreen/DeadlineDetailScreen';
import {DeadlinesScreen} from '@screens/DeadlinesScreen/DeadlinesScreen';
import {ForecastScreen} from '@screens/ForecastScreen/ForecastScreen';
import {OpeningTotalsScreen} from '@screens/OpeningTotalsScreen/OpeningTotalsScreen';
import {RemindersScreen} from '@screens/RemindersScreen/RemindersScreen';
import type {RouteTable} from './routeTable';

export type PlanningParams = {
  Forecast: undefined;
  Deadlines: undefined;
  DeadlineDetail: {deadlineId: string};
  Reminders: undefined;
  OpeningTotals: undefined;
};

export const planningRoutes: RouteTable<PlanningParams> = {
  Forecast: ForecastScreen,
  Deadlines: DeadlinesScreen,
  DeadlineDetail: DeadlineDetailScreen,
  Reminders: RemindersScreen,
  OpeningTotals: OpeningTotalsScreen,
};
