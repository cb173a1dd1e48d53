export * from './computeCurrencyStatus';
export * from './flightEffects';
export * from './periodPace';
export {
  computePeriodResult,
  computePreviousPeriodResult,
  type PeriodResult,
} from './periodStatus';
export * from './readinessItems';
export * from './status';
export * from './types';
