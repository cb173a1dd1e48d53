import type {DateRange} from '../calendar';
import {compareStrings} from '../collections';
import {
  computeRuleItem,
  type CurrencyContext,
  type ReadinessItem,
} from '../currency';
import {
  compareFlightsNewestFirst,
  computeCareerDuration,
  filterFlights,
  getTotalTenths,
  sumDurations,
  TIME_CATEGORIES,
  type AirframeNames,
  type DurationTenths,
  type Flight,
  type FlightFilter,
  type MinimumRule,
  type OpeningTotal,
} from '../records';
import {
  computeDutyConditionTable,
  type DutyConditionTable,
} from './dutyConditions';
import {computePeriodMinimum, type PeriodMinimum} from './periodMinimums';
import {
  computeTotals,
  groupByAirframe,
  groupByDutyPosition,
  groupByTag,
  type ReportGroup,
  type ReportTotals,
} from './reportGroups';
import {
  computeTimeline,
  groupByMonth,
  type Interval,
  type Timeline,
} from './timeline';

export type ReportFilter = Pick<FlightFilter, 'dateRange' | 'airframeId'>;

interface BaseReport {
  filter: ReportFilter;
  /** Oldest first. */
  flights: Flight[];
  totals: ReportTotals;
  byAirframe: ReportGroup[];
}

export interface CareerReport {
  openingTotals: OpeningTotal[];
  /** The logged hours that no opening total already includes. */
  addedDuration: DurationTenths;
  /** The logged total time that an opening total already includes. */
  coveredTenths: number;
  careerDuration: DurationTenths;
}

export interface SummaryReport extends BaseReport {
  kind: 'summary';
  byDutyPosition: ReportGroup[];
  byTag: ReportGroup[];
  byMonth: Interval[];
  timeline: Timeline;
  /** null unless the report covers all dates. */
  career: CareerReport | null;
}

export interface SemiannualReport extends BaseReport {
  kind: 'semiannual';
  period: DateRange;
  isPeriodOpen: boolean;
  minimums: PeriodMinimum[];
  /** Today's status of each rolling rule. Empty once the period has ended. */
  currencyItems: ReadinessItem[];
  dutyConditions: DutyConditionTable;
}

export type Report = SummaryReport | SemiannualReport;

function computeBaseReport(
  allFlights: readonly Flight[],
  filter: ReportFilter,
): BaseReport {
  const flights = filterFlights(allFlights, filter)
    .sort(compareFlightsNewestFirst)
    .reverse();
  return {
    filter,
    flights,
    totals: computeTotals(flights),
    byAirframe: groupByAirframe(flights),
  };
}

function computeCareerReport(
  {flights, totals, filter: {airframeId}}: BaseReport,
  allOpeningTotals: readonly OpeningTotal[],
): CareerReport {
  const openingTotals = allOpeningTotals.filter(
    total => airframeId === undefined || total.airframeId === airframeId,
  );
  const openingDuration = sumDurations(openingTotals);
  const careerDuration = computeCareerDuration(flights, openingTotals);
  const addedDuration = {...careerDuration};
  for (const category of TIME_CATEGORIES) {
    addedDuration[category] -= openingDuration[category];
  }
  const coveredTenths =
    getTotalTenths(totals.durationTenths) - getTotalTenths(addedDuration);
  return {openingTotals, addedDuration, coveredTenths, careerDuration};
}

/** `records` must hold live records only. */
export function computeSummaryReport(
  records: {flights: readonly Flight[]; openingTotals: readonly OpeningTotal[]},
  filter: ReportFilter,
): SummaryReport {
  const base = computeBaseReport(records.flights, filter);
  return {
    ...base,
    kind: 'summary',
    byDutyPosition: groupByDutyPosition(base.flights),
    byTag: groupByTag(base.flights),
    byMonth: groupByMonth(base.flights),
    timeline: computeTimeline(base.flights, filter.dateRange),
    career: filter.dateRange
      ? null
      : computeCareerReport(base, records.openingTotals),
  };
}

/** `records` must hold live records only, and `period` must have started. */
export function computeSemiannualReport(
  records: {
    flights: readonly Flight[];
    rules: readonly MinimumRule[];
    airframeNames: AirframeNames;
  },
  period: DateRange,
  context: CurrencyContext,
): SemiannualReport {
  const base = computeBaseReport(records.flights, {dateRange: period});
  const isPeriodOpen = context.today <= period.end;
  const asOfDate = isPeriodOpen ? context.today : period.end;
  const rules = [...records.rules].sort((left, right) =>
    compareStrings(left.airframeId, right.airframeId),
  );
  const rollingRules = rules.filter(rule => rule.kind === 'currency');
  return {
    ...base,
    kind: 'semiannual',
    period,
    isPeriodOpen,
    minimums: rules
      .filter(rule => rule.kind !== 'currency')
      .map(rule => computePeriodMinimum(rule, records, {...context, asOfDate})),
    currencyItems: (isPeriodOpen ? rollingRules : []).map(rule =>
      computeRuleItem(rule, records, context),
    ),
    dutyConditions: computeDutyConditionTable(base.flights),
  };
}
