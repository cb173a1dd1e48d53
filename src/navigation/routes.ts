import {AboutScreen} from '@screens/AboutScreen/AboutScreen';
import {AccountScreen} from '@screens/AccountScreen/AccountScreen';
import {AddAirframeScreen} from '@screens/AddAirframeScreen/AddAirframeScreen';
import {AirframesScreen} from '@screens/AirframesScreen/AirframesScreen';
import {ChangePasswordScreen} from '@screens/ChangePasswordScreen/ChangePasswordScreen';
import {CurrencyDetailScreen} from '@screens/CurrencyDetailScreen/CurrencyDetailScreen';
import {DeadlineDetailScreen} from '@screens/DeadlineDetailScreen/DeadlineDetailScreen';
import {DeadlinesScreen} from '@screens/DeadlinesScreen/DeadlinesScreen';
import {DeleteAccountScreen} from '@screens/DeleteAccountScreen/DeleteAccountScreen';
import {ExportAllScreen} from '@screens/ExportAllScreen/ExportAllScreen';
import {FlightEditorScreen} from '@screens/FlightEditorScreen/FlightEditorScreen';
import {ForecastScreen} from '@screens/ForecastScreen/ForecastScreen';
import {ForgotPasswordScreen} from '@screens/ForgotPasswordScreen/ForgotPasswordScreen';
import {ImportScreen} from '@screens/ImportScreen/ImportScreen';
import {ManageUnitScreen} from '@screens/ManageUnitScreen/ManageUnitScreen';
import {MinimumsScreen} from '@screens/MinimumsScreen/MinimumsScreen';
import {NewRecoveryCodeScreen} from '@screens/NewRecoveryCodeScreen/NewRecoveryCodeScreen';
import {OpeningTotalsScreen} from '@screens/OpeningTotalsScreen/OpeningTotalsScreen';
import {ProfileScreen} from '@screens/ProfileScreen/ProfileScreen';
import {RemindersScreen} from '@screens/RemindersScreen/RemindersScreen';
import {SetupScreen} from '@screens/SetupScreen/SetupScreen';
import {SignInScreen} from '@screens/SignInScreen/SignInScreen';
import {StarterRulesScreen} from '@screens/StarterRulesScreen/StarterRulesScreen';
import {UnitBoardScreen} from '@screens/UnitBoardScreen/UnitBoardScreen';
import {UnitScreen} from '@screens/UnitScreen/UnitScreen';
import {UnlockScreen} from '@screens/UnlockScreen/UnlockScreen';
import {WelcomeScreen} from '@screens/WelcomeScreen/WelcomeScreen';
import type {ComponentType} from 'react';
import {MainTabs} from './MainTabs';
import type {LogbookParams, OnboardingParams, SharedParams} from './types';

/** The screen of each route, the initial one first. A screen reads its params with `useRouteParams`. */
export type RouteTable<Params> = Record<keyof Params, ComponentType>;

export const ONBOARDING_ROUTES: RouteTable<OnboardingParams> = {
  Welcome: WelcomeScreen,
  Setup: SetupScreen,
};

export const LOGBOOK_ROUTES: RouteTable<LogbookParams> = {
  Tabs: MainTabs,
  FlightEditor: FlightEditorScreen,
  CurrencyDetail: CurrencyDetailScreen,
  Import: ImportScreen,
  ExportAll: ExportAllScreen,
  Forecast: ForecastScreen,
  Deadlines: DeadlinesScreen,
  DeadlineDetail: DeadlineDetailScreen,
  Reminders: RemindersScreen,
  OpeningTotals: OpeningTotalsScreen,
  Unit: UnitScreen,
  UnitBoard: UnitBoardScreen,
  ManageUnit: ManageUnitScreen,
  Account: AccountScreen,
  ChangePassword: ChangePasswordScreen,
  NewRecoveryCode: NewRecoveryCodeScreen,
  DeleteAccount: DeleteAccountScreen,
  Profile: ProfileScreen,
  Airframes: AirframesScreen,
  AddAirframe: AddAirframeScreen,
  Minimums: MinimumsScreen,
  StarterRules: StarterRulesScreen,
  About: AboutScreen,
};

export const SHARED_ROUTES: RouteTable<SharedParams> = {
  SignIn: SignInScreen,
  ForgotPassword: ForgotPasswordScreen,
  Unlock: UnlockScreen,
};
