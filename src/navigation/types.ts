import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {AccountParams} from './routes/accountRoutes';
import type {CurrencyParams} from './routes/currencyRoutes';
import type {FlightListParams, FlightParams} from './routes/flightRoutes';
import type {ImportParams} from './routes/importRoutes';
import type {OnboardingParams} from './routes/onboardingRoutes';
import type {PlanningParams} from './routes/planningRoutes';
import type {ReportParams} from './routes/reportRoutes';
import type {SettingsParams} from './routes/settingsRoutes';
import type {SignInParams} from './routes/signInRoutes';
import type {UnitParams} from './routes/unitRoutes';
import type {UnlockParams} from './routes/unlockRoutes';

export type TabParams = {
  Dashboard: undefined;
  /** Each new `filter` object replaces the list's filter and search; `{}` clears them. */
  Flights: FlightListParams | undefined;
  Reports: undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & AccountParams &
  CurrencyParams &
  FlightParams &
  ImportParams &
  OnboardingParams &
  PlanningParams &
  ReportParams &
  SettingsParams &
  SignInParams &
  UnitParams &
  UnlockParams;

export type StackNavigation = NativeStackNavigationProp<StackParams>;
