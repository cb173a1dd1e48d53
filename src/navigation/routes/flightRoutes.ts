import type {FlightFilter, RuleCategory} from '@bladetime/core';
import {FlightEditorScreen} from '@screens/FlightEditorScreen/FlightEditorScreen';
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

export interface FlightListParams {
  filter: FlightFilter;
  /** The flight to scroll into view. */
  savedFlightId?: string;
}

export const flightRoutes: RouteTable<FlightParams> = {
  FlightEditor: FlightEditorScreen,
};
