import type {RuleCategory} from '@bladetime/core';
import type {RouteTable} from './routeTable';

export type FlightParams = {
  /** Edits `flightId`, or starts a new flight with the other values preselected. */
  FlightEditor:
    | {
        flightId?: string;
        airframeId?: string;
        category?: RuleCategory;
        tag?: string;
      }
    | undefined;
};

export const flightRoutes: Partial<RouteTable<FlightParams>> = {};
