import type {RouteTable} from './routeTable';

export type SettingsParams = {
  Airframes: undefined;
  AddAirframe: undefined;
  Minimums: {airframeId?: string} | undefined;
};

export const settingsRoutes: Partial<RouteTable<SettingsParams>> = {};
