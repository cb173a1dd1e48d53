import type {DateRange} from '../../calendar';
import {
  sumDurations,
  type AirframeNames,
  type DurationTenths,
} from '../../records';
import type {ImportCandidate} from '../rows/importCandidate';

export interface ImportTotals {
  /** null when there is no flight. */
  dateRange: DateRange | null;
  durationTenths: DurationTenths;
  airframeNames: AirframeNames;
  addsInstrumentToDay: boolean;
  truncatedRemarksCount: number;
}

export function summarizeCandidates(
  candidates: readonly ImportCandidate[],
): ImportTotals {
  const airframeNames = new Map<string, string>();
  let dateRange: DateRange | null = null;

  for (const {flight, airframeName} of candidates) {
    const {airframeId, date} = flight;
    if (!airframeNames.has(airframeId)) {
      airframeNames.set(airframeId, airframeName);
    }
    dateRange ??= {start: date, end: date};
    if (date < dateRange.start) {
      dateRange.start = date;
    } else if (date > dateRange.end) {
      dateRange.end = date;
    }
  }
  return {
    dateRange,
    durationTenths: sumDurations(candidates.map(({flight}) => flight)),
    airframeNames,
    addsInstrumentToDay: candidates.some(
      candidate => candidate.addsInstrumentToDay,
    ),
    truncatedRemarksCount: candidates.filter(
      candidate => candidate.hasTruncatedRemarks,
    ).length,
  };
}
