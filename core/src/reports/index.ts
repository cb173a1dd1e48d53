export * from './computeReport';
export type {DutyConditionRow, DutyConditionTable} from './dutyConditions';
export type {MinimumOutcome, PeriodMinimum} from './periodMinimums';
export type {ReportGroup, ReportTotals} from './reportGroups';
export * from './reportPeriods';
export type {Interval, Timeline} from './timeline';
