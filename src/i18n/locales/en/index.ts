import accountStrings from './account.json';
import commonStrings from './common.json';
import currencyStrings from './currency.json';
import flightsStrings from './flights.json';
import importStrings from './import.json';
import minimumsStrings from './minimums.json';
import onboardingStrings from './onboarding.json';
import planningStrings from './planning.json';
import reportsStrings from './reports.json';
import settingsStrings from './settings.json';
import unitStrings from './unit.json';
import unlockStrings from './unlock.json';

export const en = {
  common: commonStrings,
  onboarding: onboardingStrings,
  settings: settingsStrings,
  minimums: minimumsStrings,
  currency: currencyStrings,
  flights: flightsStrings,
  import: importStrings,
  reports: reportsStrings,
  account: accountStrings,
  unit: unitStrings,
  planning: planningStrings,
  unlock: unlockStrings,
};
