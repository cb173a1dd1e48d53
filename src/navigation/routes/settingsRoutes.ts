import type {RouteTable} from './routeTable';

export type SettingsParams = {
  Airframes: undefined;
  AddAirframe: undefined;
};

export const settingsRoutes: Partial<RouteTable<SettingsParams>> = {};
