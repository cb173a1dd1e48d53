import {AboutScreen} from '@screens/AboutScreen/AboutScreen';
import {AddAirframeScreen} from '@screens/AddAirframeScreen/AddAirframeScreen';
import {AirframesScreen} from '@screens/AirframesScreen/AirframesScreen';
import {MinimumsScreen} from '@screens/MinimumsScreen/MinimumsScreen';
import {ProfileScreen} from '@screens/ProfileScreen/ProfileScreen';
import {StarterRulesScreen} from '@screens/StarterRulesScreen/StarterRulesScreen';
import type {RouteTable} from './routeTable';

export type SettingsParams = {
  Profile: undefined;
  Airframes: undefined;
  AddAirframe: undefined;
  Minimums: {airframeId?: string} | undefined;
  StarterRules: {airframeId: string};
  About: undefined;
};

export const settingsRoutes: RouteTable<SettingsParams> = {
  Profile: ProfileScreen,
  Airframes: AirframesScreen,
  AddAirframe: AddAirframeScreen,
  Minimums: MinimumsScreen,
  StarterRules: StarterRulesScreen,
  About: AboutScreen,
};
