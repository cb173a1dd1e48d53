import type {FlightFilter, RuleCategory} from '@bladetime/core';
import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';

export interface FlightListParams {
  /** Each new object replaces the list's filter and search; `{}` clears them. */
  filter: FlightFilter;
  /** The flight to scroll into view. */
  savedFlightId?: string;
}

export type TabParams = {
  Dashboard: undefined;
  Flights: FlightListParams | undefined;
  Reports: undefined;
  Settings: undefined;
};

/** The routes of a logbook with no profile. */
export type OnboardingParams = {
  Welcome: undefined;
  Setup: undefined;
};

/** The routes of a logbook with a profile. */
export type LogbookParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** Edits `flightId`, or starts a new flight with the other values preselected. */
  FlightEditor:
    | {
        flightId?: string;
        airframeId?: string;
        category?: RuleCategory;
        tag?: string;
      }
    | undefined;
  CurrencyDetail: {ruleId: string};
  Import: undefined;
  ExportAll: undefined;
  Forecast: undefined;
  Deadlines: undefined;
  DeadlineDetail: {deadlineId: string};
  Reminders: undefined;
  OpeningTotals: undefined;
  Unit: undefined;
  UnitBoard: undefined;
  ManageUnit: undefined;
  Account: undefined;
  ChangePassword: undefined;
  NewRecoveryCode: undefined;
  /** The initial value of the screen's switch. */
  DeleteAccount: {shouldKeepLogbook: boolean};
  Profile: undefined;
  Airframes: undefined;
  AddAirframe: undefined;
  Minimums: {airframeId?: string} | undefined;
  StarterRules: {airframeId: string};
  About: undefined;
};

/** The routes that are available with or without a profile. */
export type SharedParams = {
  SignIn: undefined;
  /** The values of the sign-in form. */
  ForgotPassword: {email: string; serverUrl: string};
  Unlock: undefined;
};

export type StackParams = OnboardingParams & LogbookParams & SharedParams;

export type StackNavigation = NativeStackNavigationProp<StackParams>;
